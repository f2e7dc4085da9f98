import {i18n} from '@/shared/i18n/i18n';
import {getToday, toBusinessDate, toBusinessTime} from '@/shared/lib/businessTime';
import {formatDate} from '@/shared/lib/formatDate';

export function describeLastPing(lastPingAt: string | null): string {
  if (!lastPingAt) {
    return i18n.t('vehicles:neverSeen');
  }
  const date = toBusinessDate(lastPingAt);
  return i18n.t('vehicles:lastSeen', {
    time: date === getToday() ? toBusinessTime(lastPingAt) : formatDate(date, 'short'),
  });
}
