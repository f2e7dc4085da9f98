import {formatShortAddress} from '@/entities/address/formatAddress';
import type {RouteStop} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {toBusinessTime} from '@/shared/lib/businessTime';
import {formatWindow} from '@/shared/lib/formatDate';
import {formatDuration} from '@/shared/lib/formatDuration';
import {joinParts} from '@/shared/lib/text';
import type {Tone} from '@/shared/theme/palettes';

interface StopTiming {
  /** The delivery time if the stop is finished, otherwise its live or planned ETA. */
  time: string | null;
  /** The outcome, the lateness or the window. */
  note: string;
}

export function formatLateness({lateMinutes}: Pick<RouteStop, 'lateMinutes'>): string {
  return i18n.t('routes:stop.late', {duration: formatDuration(lateMinutes)});
}

export function formatStopWindow({windowStart, windowEnd}: RouteStop): string {
  return windowStart && windowEnd
    ? formatWindow(windowStart, windowEnd)
    : i18n.t('routes:stop.anyTime');
}

export function getStopTitle({booking, isWarehouse}: RouteStop): string {
  return (
    booking?.customerName ??
    i18n.t(isWarehouse ? 'bookingTerms:warehouse' : 'routes:stop.extraPickup')
  );
}

/** Names the kind of every stop except a delivery's drop-off, which is the usual one. */
export function getStopSubtitle({kind, isPrimary, address}: RouteStop): string {
  const isUsualKind = kind === 'dropoff' && isPrimary;
  return joinParts(
    !isUsualKind && i18n.t(`bookingTerms:stopKind.${kind}`),
    formatShortAddress(address),
  );
}

export function getStopLabel(stop: RouteStop): string {
  return i18n.t('routes:stop.label', {seq: stop.seq, name: getStopTitle(stop)});
}

export function getStopTone({isFinished, isPrimary, booking, lateMinutes}: RouteStop): Tone {
  if (isFinished) {
    return isPrimary && booking?.status === 'failed' ? 'neutral' : 'success';
  }
  return lateMinutes > 0 ? 'danger' : 'primary';
}

export function getStopTiming(stop: RouteStop): StopTiming {
  if (!stop.isFinished) {
    const eta = stop.liveEta ?? stop.eta;
    return {
      time: eta && toBusinessTime(eta),
      note: stop.lateMinutes > 0 ? formatLateness(stop) : formatStopWindow(stop),
    };
  }
  if (!stop.booking || !stop.isPrimary) {
    return {time: null, note: i18n.t('routes:stop.done')};
  }
  const {deliveredAt, status} = stop.booking;
  return {
    time: deliveredAt && toBusinessTime(deliveredAt),
    note: i18n.t(`bookingTerms:status.${status}`),
  };
}
