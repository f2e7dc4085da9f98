import {LRUCache} from 'lru-cache';
import {DateTime} from 'luxon';

export const BUSINESS_TIME_ZONE = 'Australia/Sydney';

/** Luxon asks Intl for each offset, which is too slow for every window of a day's stops. */
const epochMsByLocalTime = new LRUCache<string, number>({
  max: 10_000,
  memoMethod: localTime => DateTime.fromISO(localTime, {zone: BUSINESS_TIME_ZONE}).toMillis(),
});

/** Formats `instant` in Sydney time with Luxon's `format` tokens. */
export function formatBusinessInstant(instant: Date, format: string): string {
  return DateTime.fromJSDate(instant, {zone: BUSINESS_TIME_ZONE}).toFormat(format, {
    locale: 'en-AU',
  });
}

/** Returns the Sydney date of `instant` as YYYY-MM-DD. */
export function toBusinessDate(instant: Date): string {
  return formatBusinessInstant(instant, 'yyyy-MM-dd');
}

/** Returns the Sydney time of `instant` as HH:mm. */
export function toBusinessTime(instant: Date): string {
  return formatBusinessInstant(instant, 'HH:mm');
}

/** Returns the instant at which Sydney clocks show `time` (HH:mm) on `date`. */
export function toInstant(date: string, time: string): Date {
  return new Date(epochMsByLocalTime.memo(`${date}T${time}`));
}

export function addDays(date: string, dayCount: number): string {
  return DateTime.fromISO(date, {zone: 'utc'}).plus({days: dayCount}).toFormat('yyyy-MM-dd');
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return DateTime.fromISO(date, {zone: 'utc'}).weekday;
}

/** Returns the minutes from 00:00 to `time` (HH:mm). */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
