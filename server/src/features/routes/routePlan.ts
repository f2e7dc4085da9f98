import {randomUUID} from 'node:crypto';
import {uniqBy} from 'es-toolkit';
import type {Address} from '../../http/schemas.ts';
import {getPrimaryStopKind, SERVICE_MINUTES} from '../bookings/bookingStops.ts';
import {isFinalStatus} from '../bookings/statusTransitions.ts';
import type {BookingRow} from '../bookings/tables.ts';
import {isSamePoint} from '../travel-times/pointKey.ts';

export type StopKind = 'pickup' | 'dropoff';

/** The columns that routes use. A bulk action loads thousands of these rows. */
export const STOP_BOOKING_FIELDS = [
  'id',
  'ref',
  'kind',
  'status',
  'pickupAddress',
  'dropoffAddress',
  'useWarehouse',
  'jobType',
  'amount',
  'driverId',
  'deliveryDate',
  'windowStart',
  'windowEnd',
  'deliveredAt',
  'contactName',
  'contactPhone',
  'totalVolumeM3',
  'totalWeightKg',
  'updatedAt',
] as const;

export interface StopBooking extends Pick<BookingRow, (typeof STOP_BOOKING_FIELDS)[number]> {
  customerName: string;
  customerPhone: string;
}

export interface PlannedStop {
  id: string;
  kind: StopKind;
  address: Address;
  windowStart: string | null;
  windowEnd: string | null;
  booking: StopBooking | null;
}

/** The inputs of a route. Its path, distance, ETAs and total are derived from them. */
export interface RoutePlan {
  id: string;
  date: string;
  startTime: string;
  driverId: string | null;
  jockeyId: string | null;
  avoidTolls: boolean;
  depotAddress: Address | null;
  stops: PlannedStop[];
}

export function isBookingFinished({status}: Pick<BookingRow, 'status'>): boolean {
  return isFinalStatus(status);
}

export function isPrimaryStop({booking, kind}: PlannedStop): boolean {
  return booking !== null && getPrimaryStopKind(booking) === kind;
}

export function isWarehousePickup(stop: PlannedStop, depotAddress: Address | null): boolean {
  return (
    stop.kind === 'pickup' &&
    !isPrimaryStop(stop) &&
    depotAddress !== null &&
    isSamePoint(stop.address, depotAddress)
  );
}

export function getOppositeKind(kind: StopKind): StopKind {
  return kind === 'pickup' ? 'dropoff' : 'pickup';
}

/** A stop without a booking takes as long as a parcel. */
export function getServiceMinutes({booking}: PlannedStop): number {
  return SERVICE_MINUTES[booking?.jobType ?? 'parcel'];
}

export function createBookingStop(booking: StopBooking, kind: StopKind): PlannedStop {
  const isPrimary = kind === getPrimaryStopKind(booking);
  return {
    id: randomUUID(),
    kind,
    address: booking[`${kind}Address`],
    windowStart: isPrimary ? booking.windowStart : null,
    windowEnd: isPrimary ? booking.windowEnd : null,
    booking,
  };
}

/** Returns each booking of `stops` once. */
export function getStopBookings(stops: PlannedStop[]): StopBooking[] {
  return uniqBy(
    stops.flatMap(stop => stop.booking ?? []),
    booking => booking.id,
  );
}

export function getUnfinishedBookings(stops: PlannedStop[]): StopBooking[] {
  return getStopBookings(stops).filter(booking => !isBookingFinished(booking));
}

/** Returns the origin and then every stop. Without a depot, the origin is the first stop. */
export function getPathPoints({
  depotAddress,
  stops,
}: Pick<RoutePlan, 'depotAddress' | 'stops'>): Address[] {
  const [firstStop] = stops;
  return firstStop ? [depotAddress ?? firstStop.address, ...stops.map(stop => stop.address)] : [];
}
