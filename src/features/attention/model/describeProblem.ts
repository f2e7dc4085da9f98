import type {AttentionBooking} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {formatWindow} from '@/shared/lib/formatDate';
import type {BookingGroupName} from './attentionRows';

function formatLateness(lateMinutes: number): string {
  const duration = {hours: Math.floor(lateMinutes / 60), minutes: lateMinutes % 60};
  return i18n.t(duration.hours > 0 ? 'attention:lateHours' : 'attention:lateMinutes', duration);
}

export function describeProblem(
  groupName: BookingGroupName,
  {windowStart, windowEnd, eta, lateMinutes, failedReason}: AttentionBooking,
): {status: string; detail: string} {
  if (groupName === 'late') {
    return {
      status: formatLateness(lateMinutes),
      detail: eta
        ? i18n.t('attention:dueWithEta', {windowEnd, eta: toBusinessTime(eta)})
        : i18n.t('attention:overdue', {windowEnd}),
    };
  }
  return {
    status: i18n.t(`attention:groups.${groupName}`),
    detail: failedReason
      ? i18n.t(`bookingTerms:failedReason.${failedReason}`)
      : formatWindow(windowStart, windowEnd),
  };
}
