import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const HOUR_MS = 60 * 60_000;
const APRIL = 3;
const OCTOBER = 9;

/** Sydney's clocks change at 02:00 standard time (UTC+10) on the first Sunday of `month`. */
function getClockChangeTime(year: number, month: number): number {
  const firstWeekday = new Date(Date.UTC(year, month, 1)).getUTCDay();
  const firstSunday = 1 + ((7 - firstWeekday) % 7);
  return Date.UTC(year, month, firstSunday, 2) - 10 * HOUR_MS;
}

/** The rule is written out because dayjs's timezone plugin returns invalid dates on Hermes. */
function getSydneyOffsetMs(timestamp: number): number {
  const year = new Date(timestamp).getUTCFullYear();
  const isStandardTime =
    timestamp >= getClockChangeTime(year, APRIL) && timestamp < getClockChangeTime(year, OCTOBER);
  return (isStandardTime ? 10 : 11) * HOUR_MS;
}

/** An ISO 8601 string or milliseconds since the epoch. */
export type Instant = string | number;

/** Returns Sydney's date and time in ISO 8601. It runs once per list row, where dayjs's `format` is slow. */
function toSydneyClock(instant: Instant): string {
  const timestamp = new Date(instant).getTime();
  return new Date(timestamp + getSydneyOffsetMs(timestamp)).toISOString();
}

/** Returns the Sydney date of `instant` as YYYY-MM-DD. */
export function toBusinessDate(instant: Instant): string {
  return toSydneyClock(instant).slice(0, 10);
}

/** Returns the Sydney time of `instant` as HH:mm. */
export function toBusinessTime(instant: Instant): string {
  return toSydneyClock(instant).slice(11, 16);
}

/** Returns the first instant at which Sydney clocks show `time` on `date`, in ISO 8601. */
export function toInstant(date: string, time: string): string {
  const clockTime = dayjs.utc(`${date}T${time}`).valueOf();
  return new Date(clockTime - getSydneyOffsetMs(clockTime - 11 * HOUR_MS)).toISOString();
}

export function getToday(): string {
  return toBusinessDate(Date.now());
}

export function isInCurrentYear(date: string): boolean {
  return date.slice(0, 4) === getToday().slice(0, 4);
}

/** Parses a YYYY-MM-DD date for calendar arithmetic that the device's time zone cannot affect. */
export function parseDate(date: string): Dayjs {
  return dayjs.utc(date);
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const daysSinceMonday = (parseDate(date).day() + 6) % 7;
  return Array.from({length: 7}, (_value, index) => addDays(date, index - daysSinceMonday));
}
