import type {ChatContact} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {addDays, parseDate, toBusinessDate, toBusinessTime} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';
import {formatNumber} from '@/shared/lib/numbers';
import {formatPhone} from '@/shared/lib/phone';
import {joinParts} from '@/shared/lib/text';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function isSameYear(date: string, today: string): boolean {
  return parseDate(date).year() === parseDate(today).year();
}

/** Returns the time for today, the weekday for the past six days, and otherwise the date. */
export function formatInboxTime(instant: string, today: string): string {
  const date = toBusinessDate(instant);
  if (date >= today) {
    return toBusinessTime(instant);
  }
  if (date >= addDays(today, -6)) {
    return formatDate(date, 'weekday');
  }
  return formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear');
}

export function formatDateSeparator(date: string, today: string): string {
  if (date === today) {
    return i18n.t('today');
  }
  if (date === addDays(today, -1)) {
    return i18n.t('chat:thread.yesterday');
  }
  return formatDate(date, isSameYear(date, today) ? 'long' : 'dayMonthYear');
}

export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? i18n.t('chat:attachment.kilobytes', {size: formatNumber(Math.ceil(byteCount / KILOBYTE))})
    : i18n.t('chat:attachment.megabytes', {size: formatNumber(byteCount / MEGABYTE, 1)});
}

export function describeContact({participantType, rego, phone}: ChatContact): string {
  return joinParts(
    i18n.t(`chat:participantType.${participantType}`),
    rego ?? (phone && formatPhone(phone)),
  );
}
