import {groupBy} from 'es-toolkit';
import {getWeekDates} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {formatRange} from './dateRange';

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 182;

type PeriodUnit = 'day' | 'week' | 'month';

interface Period<Day> {
  key: string;
  label: string;
  title: string;
  days: Day[];
}

/** Returns the unit that keeps a chart of `dayCount` days to at most 31 columns. */
export function getPeriodUnit(dayCount: number): PeriodUnit {
  if (dayCount <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

function getPeriodKey(date: string, unit: PeriodUnit): string {
  if (unit === 'week') {
    return getWeekDates(date)[0] ?? date;
  }
  return unit === 'month' ? date.slice(0, 7) : date;
}

function formatPeriodLabel(firstDate: string, dayCount: number): string {
  if (dayCount <= 7) {
    return formatDate(firstDate, 'weekday');
  }
  return formatDate(firstDate, getPeriodUnit(dayCount) === 'month' ? 'month' : 'dayMonth');
}

/** Groups consecutive `days`, each keyed by its date, into the columns of a chart. */
export function groupIntoPeriods<Day extends {key: string}>(days: Day[]): Period<Day>[] {
  const unit = getPeriodUnit(days.length);
  return Object.entries(groupBy(days, day => getPeriodKey(day.key, unit))).map(
    ([key, periodDays]) => {
      const from = periodDays[0]?.key ?? key;
      const to = periodDays.at(-1)?.key ?? key;
      return {
        key,
        label: formatPeriodLabel(from, days.length),
        title: formatRange({from, to}),
        days: periodDays,
      };
    },
  );
}
