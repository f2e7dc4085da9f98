import {eq} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';
import type {Transaction} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {drivers} from '../drivers/tables.ts';
import type {ChangeResult, SkipReason} from './bulkSchemas.ts';
import {
  insertBookingEvents,
  type ChangeContext,
  type NewBookingEvent,
} from './insertBookingEvents.ts';
import {bookings, type BookingRow} from './tables.ts';

export interface BookingState extends Pick<
  BookingRow,
  'id' | 'status' | 'deliveryDate' | 'driverId' | 'vehicleId'
> {
  driverName: string | null;
}

interface BookingPartition {
  eligible: BookingState[];
  skipped: ChangeResult['skipped'];
}

interface BookingUpdate {
  values: PgUpdateSetSource<typeof bookings>;
  /** Receives the booking as it was before the update. */
  buildEvent: (booking: BookingState) => Omit<NewBookingEvent, 'bookingId'>;
}

/** Splits `bookingIds` into the bookings that a change applies to and those that it skips. */
export async function partitionBookings(
  transaction: Transaction,
  bookingIds: string[],
  getSkipReason: (booking: BookingState) => SkipReason | null,
): Promise<BookingPartition> {
  const rows = await transaction
    .select({
      id: bookings.id,
      status: bookings.status,
      deliveryDate: bookings.deliveryDate,
      driverId: bookings.driverId,
      vehicleId: bookings.vehicleId,
      driverName: drivers.name,
    })
    .from(bookings)
    .leftJoin(drivers, eq(drivers.id, bookings.driverId))
    .where(isAnyOf(bookings.id, bookingIds))
    // The web portal writes to these rows without taking the assignment lock.
    .for('no key update', {of: bookings});
  const rowsById = new Map(rows.map(row => [row.id, row]));

  const partition: BookingPartition = {eligible: [], skipped: []};
  for (const id of new Set(bookingIds)) {
    const booking = rowsById.get(id);
    const reason = booking ? getSkipReason(booking) : 'not_found';
    if (reason) {
      partition.skipped.push({id, reason});
    } else if (booking) {
      partition.eligible.push(booking);
    }
  }
  return partition;
}

/** Updates the eligible bookings in one statement, and adds an event to each timeline. */
export async function updateEligibleBookings(
  transaction: Transaction,
  context: ChangeContext,
  {eligible, skipped}: BookingPartition,
  {values, buildEvent}: BookingUpdate,
): Promise<ChangeResult> {
  const updatedIds = eligible.map(booking => booking.id);
  await transaction.update(bookings).set(values).where(isAnyOf(bookings.id, updatedIds));
  await insertBookingEvents(
    transaction,
    context,
    eligible.map(booking => ({bookingId: booking.id, ...buildEvent(booking)})),
  );
  return {updatedIds, skipped};
}
