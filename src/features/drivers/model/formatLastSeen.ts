import {i18n} from '@/shared/i18n/i18n';
import {toBusinessDate, toBusinessTime} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';

export function formatLastSeen(lastSeen: string | null, today: string): string {
  if (lastSeen === null) {
    return i18n.t('drivers:neverSeen');
  }
  const date = toBusinessDate(lastSeen);
  return date === today
    ? i18n.t('drivers:lastSeenToday', {time: toBusinessTime(lastSeen)})
    : i18n.t('drivers:lastSeenOnDate', {date: formatDate(date, 'dayMonth')});
}
