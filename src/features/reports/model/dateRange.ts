import type {ErrorCode} from '@/shared/api/ApiError';
import {i18n} from '@/shared/i18n/i18n';
import {addDays, isInCurrentYear} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';

const MAX_DAY_COUNT = 366;
const PRESET_DAY_COUNTS = {today: 1, week: 7, month: 30};

export interface DateRange {
  from: string;
  to: string;
}

/** A preset ends today, and follows the date when it turns over. */
export type RangeSelection = keyof typeof PRESET_DAY_COUNTS | DateRange;

export function resolveRange(selection: RangeSelection, today: string): DateRange {
  return typeof selection === 'string'
    ? {from: addDays(today, 1 - PRESET_DAY_COUNTS[selection]), to: today}
    : selection;
}

export function findRangeError({from, to}: DateRange): ErrorCode | null {
  if (to < from) {
    return 'range_reversed';
  }
  return to < addDays(from, MAX_DAY_COUNT) ? null : 'range_too_long';
}

/** Omits the year while the whole range is in the current one. */
export function formatRange({from, to}: DateRange): string {
  if (from === to) {
    return formatDate(from, isInCurrentYear(from) ? 'short' : 'dayMonthYear');
  }
  const style = isInCurrentYear(from) && isInCurrentYear(to) ? 'dayMonth' : 'dayMonthYear';
  return i18n.t('reports:range.span', {from: formatDate(from, style), to: formatDate(to, style)});
}
