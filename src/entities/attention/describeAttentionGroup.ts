import type {Attention} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {formatWindow} from '@/shared/lib/formatDate';
import {joinParts} from '@/shared/lib/text';
import type {AttentionGroupName} from './attentionGroups';

/** Describes the first item of a group in one line. */
export function describeAttentionGroup(
  attention: Attention,
  groupName: AttentionGroupName,
): string | undefined {
  if (groupName === 'offline') {
    const [vehicle] = attention.offline.items;
    return (
      vehicle &&
      joinParts(vehicle.rego, i18n.t('attention:stopsLeft', {count: vehicle.bookingCount}))
    );
  }
  const [booking] = attention[groupName].items;
  if (!booking) {
    return undefined;
  }
  const {ref, windowStart, windowEnd, eta, failedReason} = booking;
  if (groupName === 'unassigned') {
    return i18n.t('attention:firstWindow', {window: formatWindow(windowStart, windowEnd)});
  }
  if (groupName === 'failed') {
    return joinParts(ref, failedReason && i18n.t(`bookingTerms:failedReason.${failedReason}`));
  }
  return eta
    ? i18n.t('attention:lateExample', {ref, windowEnd, eta: toBusinessTime(eta)})
    : i18n.t('attention:overdueExample', {ref, windowEnd});
}
