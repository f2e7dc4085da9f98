import {and, eq, inArray} from 'drizzle-orm';
import type {Dependencies} from '../../src/dependencies.ts';
import {FAILED_REASONS} from '../../src/features/bookings/fieldSchemas.ts';
import {bookingEvents, bookings, type BookingRow} from '../../src/features/bookings/tables.ts';
import {toBusinessDate, toInstant} from '../../src/lib/businessTime.ts';
import {createRandom, type Random} from './random.ts';
import {updateBookingRows} from './updateBookingRows.ts';

const TRANSIT_MINUTES = 50;
const WEIGHTED_FAILED_REASONS = [
  ...FAILED_REASONS,
  'customer_absent',
  'customer_absent',
  'customer_absent',
  'no_access',
] as const;
const WEIGHTED_RATINGS = [5, 5, 5, 5, 5, 5, 5, 4, 4, 4, 3];

type NewEvent = typeof bookingEvents.$inferInsert;

function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * 60_000);
}

/** Minutes from the start of a two-hour window: mostly inside it, sometimes early or late. */
function pickFinishOffset(random: Random): number {
  if (random.getBoolean(0.05)) {
    return random.getInteger(-25, -1);
  }
  return random.getBoolean(0.08) ? random.getInteger(121, 165) : random.getInteger(10, 70);
}

function finishBooking(booking: BookingRow, finishedAt: Date, random: Random): BookingRow {
  if (random.getBoolean(0.045)) {
    return {...booking, status: 'failed', failedReason: random.pickItem(WEIGHTED_FAILED_REASONS)};
  }
  const isLate = finishedAt > toInstant(booking.deliveryDate, booking.windowEnd);
  const rating = isLate ? random.getInteger(1, 4) : random.pickItem(WEIGHTED_RATINGS);
  return {
    ...booking,
    status: 'delivered',
    deliveredAt: finishedAt,
    feedbackRating: random.getBoolean(0.45) ? rating : null,
  };
}

function buildStatusEvent({id, driverId, status, failedReason}: BookingRow, at: Date): NewEvent {
  return {
    bookingId: id,
    at,
    actorId: driverId,
    type: 'status',
    detail: {status, failedReason: failedReason ?? undefined},
  };
}

/** Moves the assigned bookings among `bookingIds` as far as their drivers would have taken them by now. */
export async function seedOutcomes(
  {database, clock}: Dependencies,
  date: string,
  bookingIds: string[],
): Promise<void> {
  const now = clock.now();
  const isToday = date === toBusinessDate(now);
  const activeBookings = await database
    .select()
    .from(bookings)
    .where(
      and(
        inArray(bookings.id, bookingIds),
        inArray(bookings.status, ['assigned', 'in_transit']),
        eq(bookings.deliveryDate, date),
      ),
    );

  const rows: BookingRow[] = [];
  const events: NewEvent[] = [];
  for (let booking of activeBookings) {
    const random = createRandom(booking.ref);
    // Today's stops finish in route order.
    const finishedAt = addMinutes(
      toInstant(date, booking.windowStart),
      isToday ? random.getInteger(20, 40) : pickFinishOffset(random),
    );
    const departedAt = addMinutes(finishedAt, -TRANSIT_MINUTES);
    if (booking.status === 'assigned' && departedAt <= now) {
      booking = {...booking, status: 'in_transit'};
      events.push(buildStatusEvent(booking, departedAt));
    }
    if (finishedAt <= now) {
      booking = finishBooking(booking, finishedAt, random);
      events.push(buildStatusEvent(booking, finishedAt));
    }
    rows.push(booking);
  }
  if (events.length > 0) {
    await updateBookingRows(database, rows);
    await database.insert(bookingEvents).values(events);
  }
}
