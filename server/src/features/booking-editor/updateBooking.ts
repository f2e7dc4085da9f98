import {eq} from 'drizzle-orm';
import {isEqual} from 'es-toolkit';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {assertUnchanged} from '../../http/commonErrors.ts';
import {getBooking} from '../bookings/getBooking.ts';
import {insertBookingEvents} from '../bookings/insertBookingEvents.ts';
import {isFinalStatus} from '../bookings/statusTransitions.ts';
import {bookings, type BookingRow} from '../bookings/tables.ts';
import {syncRoutesWithBookings} from '../routes/syncRoutesWithBookings.ts';
import {buildBookingValues, type BookingValues} from './buildBookingValues.ts';
import {bookingEditorErrors} from './errors.ts';
import {getBookingRow} from './getBookingRow.ts';
import {listFieldChanges} from './listFieldChanges.ts';
import type {BookingChanges, EditedBooking} from './schemas.ts';

const FINAL_BOOKING_FIELDS = ['notes', 'amount'];

function listChangedFields(booking: BookingRow, values: BookingValues): string[] {
  const fields = Object.keys(values) as (keyof BookingValues)[];
  return fields.filter(field => !isEqual(booking[field], values[field]));
}

function assertEditable({status}: BookingRow, changedFields: string[]): void {
  const field = changedFields.find(name => !FINAL_BOOKING_FIELDS.includes(name));
  if (field && isFinalStatus(status)) {
    const detail = `${field} cannot change on a ${status} booking`;
    throw bookingEditorErrors.create('booking_final', detail, {field});
  }
  if (status === 'in_transit' && changedFields.includes('deliveryDate')) {
    const detail = 'deliveryDate cannot change on an in_transit booking';
    throw bookingEditorErrors.create('booking_in_transit', detail, {field: 'deliveryDate'});
  }
}

/** Applies an edit, reprices the booking and updates its route. An edit that changes nothing writes nothing. */
export async function updateBooking(
  dependencies: Dependencies,
  id: string,
  {updatedAt, ...fields}: BookingChanges,
  actorId: string,
): Promise<EditedBooking> {
  const {database, clock} = dependencies;
  const booking = await getBookingRow(database, id);
  assertUnchanged(booking, updatedAt);
  // Routing runs before the lock is taken, so the transaction checks the version again.
  const values = await buildBookingValues(dependencies, {...booking, ...fields}, booking);
  const changedFields = listChangedFields(booking, values);
  assertEditable(booking, changedFields);
  if (changedFields.length === 0) {
    return {...(await getBooking(database, id)), wasRemovedFromRoute: false};
  }
  const changes = await listFieldChanges(database, booking, values);

  return database.transaction(async transaction => {
    await lockAssignments(transaction);
    assertUnchanged(await getBookingRow(transaction, id, {isLocked: true}), updatedAt);
    await transaction.update(bookings).set(values).where(eq(bookings.id, id));

    const context = {actorId, at: clock.now()};
    if (changes.length > 0) {
      await insertBookingEvents(transaction, context, [
        {bookingId: id, type: 'edited', detail: {changes}},
      ]);
    }
    if (changedFields.includes('deliveryDate')) {
      const detail = {fromDate: booking.deliveryDate, toDate: values.deliveryDate};
      await insertBookingEvents(transaction, context, [
        {bookingId: id, type: 'rescheduled', detail},
      ]);
    }
    const {removedBookingIds} = await syncRoutesWithBookings(transaction, dependencies, [id]);
    const wasRemovedFromRoute = removedBookingIds.includes(id);
    return {...(await getBooking(transaction, id)), wasRemovedFromRoute};
  });
}
