import {inArray} from 'drizzle-orm';
import type {Transaction} from '../../src/db/database.ts';
import {bookingEvents, bookings} from '../../src/features/bookings/tables.ts';

export async function seedCancellations(
  transaction: Transaction,
  bookingIds: string[],
): Promise<void> {
  const rows = await transaction
    .update(bookings)
    .set({status: 'cancelled'})
    .where(inArray(bookings.id, bookingIds))
    .returning();
  for (const {id, createdAt, createdBy} of rows) {
    await transaction.insert(bookingEvents).values({
      bookingId: id,
      at: createdAt,
      actorId: createdBy,
      type: 'status',
      detail: {status: 'cancelled'},
    });
  }
}
