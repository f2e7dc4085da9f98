import type {LucideIcon} from 'lucide-react-native';
import Timer from 'lucide-react-native/icons/timer';
import type {Booking, BookingRoute} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toInstant} from '@/shared/lib/businessTime';
import {formatDuration} from '@/shared/lib/formatDuration';
import {joinParts} from '@/shared/lib/text';
import type {Tone} from '@/shared/theme/palettes';
import {formatInstant} from './formatInstant';

interface Progress {
  tone: Tone;
  icon?: LucideIcon;
  message: string;
}

function getLateMinutes(booking: Booking, arrival: string): number {
  const windowEnd = Date.parse(toInstant(booking.deliveryDate, booking.windowEnd));
  return Math.max(0, Math.floor((Date.parse(arrival) - windowEnd) / 60_000));
}

function describeEta(booking: Booking, {eta, liveEta}: BookingRoute): Progress | null {
  const arrival = liveEta ?? eta;
  if (!arrival) {
    return null;
  }
  const key = liveEta ? 'eta' : 'plannedEta';
  const time = formatInstant(arrival, booking.deliveryDate);
  const lateMinutes = getLateMinutes(booking, arrival);
  if (lateMinutes === 0) {
    return {tone: 'primary', icon: Timer, message: i18n.t(`bookings:detail.${key}`, {time})};
  }
  return {
    tone: 'danger',
    icon: Timer,
    message: i18n.t(`bookings:detail.${key}Late`, {time, duration: formatDuration(lateMinutes)}),
  };
}

/** Returns the outcome of a finished booking, or the expected arrival of a routed one. */
export function describeProgress(booking: Booking): Progress | null {
  const {status, deliveredAt, timeliness, failedReason, failedNote, route} = booking;
  if (deliveredAt && timeliness) {
    return {
      tone: timeliness === 'late' ? 'warning' : 'success',
      message: i18n.t(`bookings:detail.delivered.${timeliness}`, {
        time: formatInstant(deliveredAt, booking.deliveryDate),
        duration: formatDuration(Math.max(1, getLateMinutes(booking, deliveredAt))),
      }),
    };
  }
  if (status === 'failed' && failedReason) {
    const reason = i18n.t(`bookingTerms:failedReason.${failedReason}`);
    return {tone: 'danger', message: joinParts(reason, failedNote)};
  }
  return route && describeEta(booking, route);
}
