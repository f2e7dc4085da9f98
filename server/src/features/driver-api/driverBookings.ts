import {and, eq} from 'drizzle-orm';
import type {Database, Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {type BulkStatusInput, type ChangeResult} from '../bookings/bulkSchemas.ts';
import {changeBookingStatus} from '../bookings/changeBookingStatus.ts';
import {getBooking, getBookings} from '../bookings/getBooking.ts';
import type {ChangeContext} from '../bookings/insertBookingEvents.ts';
import {runBulkAction} from '../bookings/runBulkAction.ts';
import type {Booking} from '../bookings/schemas.ts';
import {bookings} from '../bookings/tables.ts';
import {driverApiErrors} from './errors.ts';
import type {DriverStatusInput} from './schemas.ts';

export async function listDriverBookings(
  database: Database,
  driverId: string,
  date: string,
): Promise<Booking[]> {
  const rows = await database
    .select({id: bookings.id})
    .from(bookings)
    .where(and(eq(bookings.driverId, driverId), eq(bookings.deliveryDate, date)))
    .orderBy(bookings.windowStart, bookings.ref);
  return getBookings(
    database,
    rows.map(row => row.id),
  );
}

/** Throws 404 for another driver's booking. Repeating a change succeeds and changes nothing. */
export async function changeDriverBookingStatus(
  dependencies: Dependencies,
  driverId: string,
  bookingId: string,
  change: DriverStatusInput,
): Promise<Booking> {
  async function changeOwnBooking(
    transaction: Transaction,
    context: ChangeContext,
    input: BulkStatusInput,
  ): Promise<ChangeResult> {
    const [booking] = await transaction
      .select({id: bookings.id})
      .from(bookings)
      .where(and(eq(bookings.id, bookingId), eq(bookings.driverId, driverId)));
    requireRecord(booking, 'Booking', bookingId);
    return changeBookingStatus(transaction, context, input);
  }

  const {skipped} = await runBulkAction(dependencies, changeOwnBooking, {
    actorId: driverId,
    input: {...change, bookingIds: [bookingId]},
  });
  const skipReason = skipped[0]?.reason;
  if (skipReason && skipReason !== `already_${change.status}`) {
    throw driverApiErrors.create(
      'invalid_transition',
      `Booking ${bookingId} cannot change to status ${change.status}: ${skipReason}`,
    );
  }
  return getBooking(dependencies.database, bookingId);
}
