import {and, eq} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {insertBookingEvents, type NewBookingEvent} from '../bookings/insertBookingEvents.ts';
import {bookings} from '../bookings/tables.ts';
import type {SmsFailureReason} from './schemas.ts';
import {smsLogs, type SmsLogRow} from './tables.ts';

export type SmsOutcome =
  {status: 'sent'; providerId: string} | {status: 'failed'; failureReason: SmsFailureReason};

export function toSmsEvent({bookingId, status, to, body}: SmsLogRow): NewBookingEvent {
  return {
    bookingId,
    type: 'sms',
    detail: {smsStatus: status === 'sent' ? 'sent' : 'failed', to, body},
  };
}

/** Stores `outcome` with its timeline event, unless `smsLog` is no longer queued. */
export async function recordSmsOutcome(
  {database, clock}: Dependencies,
  smsLog: SmsLogRow,
  outcome: SmsOutcome,
): Promise<void> {
  await database.transaction(async transaction => {
    // Deleting a booking locks it before its logs. The same order here prevents a deadlock.
    await transaction
      .select({id: bookings.id})
      .from(bookings)
      .where(eq(bookings.id, smsLog.bookingId))
      .for('share');
    const updatedLogs = await transaction
      .update(smsLogs)
      .set(outcome)
      .where(and(eq(smsLogs.id, smsLog.id), eq(smsLogs.status, 'queued')))
      .returning();
    await insertBookingEvents(
      transaction,
      {actorId: smsLog.createdBy, at: clock.now()},
      updatedLogs.map(toSmsEvent),
    );
  });
}
