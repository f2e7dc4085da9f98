import {ATTENTION_GROUP_NAMES, type AttentionGroupName} from '@/entities/attention/attentionGroups';
import type {
  Attention,
  AttentionBooking,
  AttentionVehicle,
} from '@/shared/api/generated/api.schemas';

export type BookingGroupName = Exclude<AttentionGroupName, 'offline'>;

export type AttentionRow =
  | {id: string; groupName: BookingGroupName; booking: AttentionBooking}
  | {id: string; groupName: 'offline'; vehicle: AttentionVehicle};

function listGroupRows(attention: Attention, groupName: AttentionGroupName): AttentionRow[] {
  return groupName === 'offline'
    ? attention.offline.items.map(vehicle => ({id: vehicle.id, groupName, vehicle}))
    : attention[groupName].items.map(booking => ({id: booking.id, groupName, booking}));
}

/** Returns the rows of `groupName`, or of every group if it is undefined. */
export function listAttentionRows(
  attention: Attention,
  groupName: AttentionGroupName | undefined,
): AttentionRow[] {
  const groupNames = groupName ? [groupName] : ATTENTION_GROUP_NAMES;
  return groupNames.flatMap(name => listGroupRows(attention, name));
}
