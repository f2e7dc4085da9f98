import {inArray, sql} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import {toInstant} from '../../lib/businessTime.ts';
import {publishEvent} from '../../realtime/publishEvent.ts';
import {getLateSeconds} from '../routes/etas.ts';
import type {Prediction} from './predictArrivals.ts';
import type {BookingLateEvent} from './schemas.ts';
import {lateAnnouncements} from './tables.ts';

/** An ETA must return this far inside the window before its lateness counts as new again. */
const RECOVERY_MARGIN_MS = 5 * 60_000;

interface BookingArrival {
  bookingId: string;
  dueAt: Date;
  isLate: boolean;
  event: BookingLateEvent;
}

/** Lateness is counted in whole minutes. */
export function isPredictedLate({date, stop, eta}: Prediction): boolean {
  return getLateSeconds(date, stop.windowEnd, eta) >= 60;
}

function toBookingArrivals(predictions: Prediction[]): BookingArrival[] {
  return predictions.flatMap(prediction => {
    const {
      date,
      eta,
      stop: {booking, windowEnd},
    } = prediction;
    if (!booking || !windowEnd || !eta) {
      return [];
    }
    const {id: bookingId, ref, customerName} = booking;
    return {
      bookingId,
      dueAt: toInstant(date, windowEnd),
      isLate: isPredictedLate(prediction),
      event: {type: 'booking.late', bookingId, ref, customerName, eta, windowEnd},
    };
  });
}

/** Publishes `booking.late` for each late arrival in `predictions` that has not been announced. */
export async function announceLateArrivals(
  transaction: Transaction,
  predictions: Prediction[],
): Promise<void> {
  const arrivals = toBookingArrivals(predictions);
  const recoveredBookingIds = arrivals
    .filter(({dueAt, event}) => dueAt.getTime() - event.eta.getTime() >= RECOVERY_MARGIN_MS)
    .map(arrival => arrival.bookingId);
  await transaction
    .delete(lateAnnouncements)
    .where(inArray(lateAnnouncements.bookingId, recoveredBookingIds));

  const lateArrivals = arrivals.filter(arrival => arrival.isLate);
  if (lateArrivals.length === 0) {
    return;
  }
  const newAnnouncements = await transaction
    .insert(lateAnnouncements)
    .values(lateArrivals)
    .onConflictDoUpdate({
      target: lateAnnouncements.bookingId,
      set: {dueAt: sql`excluded.due_at`},
      setWhere: sql`${lateAnnouncements.dueAt} <> excluded.due_at`,
    })
    .returning();
  const newBookingIds = new Set(newAnnouncements.map(announcement => announcement.bookingId));
  for (const {event} of lateArrivals.filter(arrival => newBookingIds.has(arrival.bookingId))) {
    await publishEvent(transaction, ['staff'], event);
  }
}
