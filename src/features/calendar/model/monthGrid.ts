import {addDays, getWeekDates, parseDate} from '@/shared/lib/businessTime';

// A month is written YYYY-MM.

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return parseDate(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns each Monday-to-Sunday week that has a day in `month`. */
export function listMonthWeeks(month: string): string[][] {
  const weeks = [];
  for (
    let week = getWeekDates(`${month}-01`);
    week.some(date => getMonth(date) === month);
    week = week.map(date => addDays(date, 7))
  ) {
    weeks.push(week);
  }
  return weeks;
}
