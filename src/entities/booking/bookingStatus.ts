import type {BookingStatus} from '@/shared/api/generated/api.schemas';
import type {Tone} from '@/shared/theme/palettes';

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: 'warning',
  assigned: 'information',
  in_transit: 'transit',
  delivered: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

export function isFinalStatus(status: BookingStatus): boolean {
  return status === 'delivered' || status === 'failed' || status === 'cancelled';
}
