import type {AttentionBooking} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {formatWindow} from '@/shared/lib/formatDate';
import {formatDuration} from '@/shared/lib/formatDuration';
import type {BookingGroupName} from './attentionRows';

export function describeProblem(
  groupName: BookingGroupName,
  {windowStart, windowEnd, eta, lateMinutes, failedReason}: AttentionBooking,
): {status: string; detail: string} {
  if (groupName === 'late') {
    return {
      status: i18n.t('attention:lateBy', {duration: formatDuration(lateMinutes)}),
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
