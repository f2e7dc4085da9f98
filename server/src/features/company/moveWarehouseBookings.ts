import {and, eq, inArray} from 'drizzle-orm';
import {chunk} from 'es-toolkit';
import type {Transaction} from '../../db/database.ts';
import type {Address} from '../../http/schemas.ts';
import {UNFINISHED_STATUSES} from '../bookings/fieldSchemas.ts';
import {insertBookingEvents, type ChangeContext} from '../bookings/insertBookingEvents.ts';
import {bookings} from '../bookings/tables.ts';

/** Keeps an insert under PostgreSQL's limit of 65,535 parameters. */
const EVENT_BATCH_SIZE = 2000;

const WAREHOUSE_ENDS = [
  {kind: 'delivery', field: 'pickupAddress'},
  {kind: 'collection', field: 'dropoffAddress'},
] as const;

/** Moves the warehouse end of every unfinished booking. Its price stays, and its distance is cleared. */
export async function moveWarehouseBookings(
  transaction: Transaction,
  context: ChangeContext,
  {from, to}: {from: Address; to: Address},
): Promise<void> {
  for (const {kind, field} of WAREHOUSE_ENDS) {
    const rows = await transaction
      .update(bookings)
      .set({[field]: to, distanceKm: null})
      .where(
        and(
          bookings.useWarehouse,
          eq(bookings.kind, kind),
          inArray(bookings.status, UNFINISHED_STATUSES),
        ),
      )
      .returning({id: bookings.id});

    const detail = {changes: [{field, from: from.text, to: to.text}]};
    const events = rows.map(row => ({bookingId: row.id, type: 'edited' as const, detail}));
    for (const batch of chunk(events, EVENT_BATCH_SIZE)) {
      await insertBookingEvents(transaction, context, batch);
    }
  }
}
