import {parseDate} from './businessTime';

const DATE_FORMATS = {
  /** Tuesday 12 January */
  long: 'dddd D MMMM',
  /** Tue 12 Jan */
  short: 'ddd D MMM',
  /** 12 Jan */
  dayMonth: 'D MMM',
  /** 12 Jan 2027 */
  dayMonthYear: 'D MMM YYYY',
  /** January 2027 */
  monthYear: 'MMMM YYYY',
  /** Jan */
  month: 'MMM',
  /** Tue */
  weekday: 'ddd',
  /** 12 */
  day: 'D',
};

export function formatDate(date: string, style: keyof typeof DATE_FORMATS): string {
  return parseDate(date).format(DATE_FORMATS[style]);
}

export function formatWindow(start: string, end: string): string {
  return `${start}–${end}`;
}
