import {describeLastPing} from '@/entities/vehicle/describeLastPing';
import type {Vehicle, VehicleSchedule} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {getToday, getWeekDates} from '@/shared/lib/businessTime';
import {formatDate, formatWindow} from '@/shared/lib/formatDate';
import {joinParts} from '@/shared/lib/text';

export const LOW_BATTERY_PERCENT = 20;
/** A stationary receiver reports up to this speed. */
const MAX_STATIONARY_SPEED_KMH = 3;
const JUST_NOW_SECONDS = 5;

/** Monday first, so that an ISO weekday's name is at `weekday - 1`. */
export const WEEKDAY_NAMES = getWeekDates(getToday()).map(date => formatDate(date, 'weekday'));

export function formatSpeed(speedKmh: number): string {
  return i18n.t('vehicles:speedValue', {speedKmh: Math.round(speedKmh)});
}

export function describeMovement({online, lastPingAt, speedKmh}: Vehicle): string | null {
  if (!online) {
    return describeLastPing(lastPingAt);
  }
  if (speedKmh === null) {
    return null;
  }
  return speedKmh > MAX_STATIONARY_SPEED_KMH ? formatSpeed(speedKmh) : i18n.t('vehicles:stopped');
}

export function describePresence({online, lastPingAt}: Vehicle, now: number): string {
  if (!online || !lastPingAt) {
    return joinParts(i18n.t('offline'), describeLastPing(lastPingAt));
  }
  const ageSeconds = Math.round((now - Date.parse(lastPingAt)) / 1000);
  if (ageSeconds <= JUST_NOW_SECONDS) {
    return joinParts(i18n.t('online'), i18n.t('vehicles:updatedNow'));
  }
  const age =
    ageSeconds < 60
      ? i18n.t('vehicles:updatedSeconds', {ageSeconds})
      : i18n.t('vehicles:updatedMinutes', {count: Math.floor(ageSeconds / 60)});
  return joinParts(i18n.t('online'), age);
}

function formatDays(days: number[]): string {
  const names = WEEKDAY_NAMES.filter((_name, index) => days.includes(index + 1));
  if (names.length === WEEKDAY_NAMES.length) {
    return i18n.t('vehicles:everyDay');
  }
  const isRange = days.length > 2 && Math.max(...days) - Math.min(...days) === days.length - 1;
  return isRange
    ? i18n.t('vehicles:dayRange', {first: names[0] ?? '', last: names.at(-1) ?? ''})
    : names.join(', ');
}

/** Mon to Sat, 07:00–17:00 */
export function formatSchedule({days, start, end}: VehicleSchedule): string {
  return `${formatDays(days)}, ${formatWindow(start, end)}`;
}
