import {and, eq, inArray, notInArray} from 'drizzle-orm';
import {clamp} from 'es-toolkit';
import type {Dependencies} from '../../src/dependencies.ts';
import {bookingEvents, bookings} from '../../src/features/bookings/tables.ts';
import {drivers} from '../../src/features/drivers/tables.ts';
import {routeStops} from '../../src/features/routes/tables.ts';
import {vehicles} from '../../src/features/vehicles/tables.ts';
import {
  addDays,
  toBusinessDate,
  toBusinessTime,
  toInstant,
  toMinuteOfDay,
} from '../../src/lib/businessTime.ts';
import {DEMO_ADDRESSES} from '../demoAddresses.ts';
import {getDemoAddress} from '../demoMap.ts';
import {planRuns, postponeWindows, type Crew, type Run} from './planRuns.ts';
import {ON_CALL_REGOS} from './seedCompany.ts';
import {updateBookingRows} from './updateBookingRows.ts';

const USUAL_START_MINUTE = 7 * 60 + 30;
const ELAPSED_MINUTES_TODAY = 180;
/** Left for the dispatcher to assign or plan. */
const PENDING_COUNT_TODAY = 12;

/** Today's runs start a few hours before `now`, so that the demo shows a working day at any hour. */
function getStartMinuteToday(now: Date): number {
  const startMinute = toMinuteOfDay(toBusinessTime(now)) - ELAPSED_MINUTES_TODAY;
  return clamp(Math.floor(startMinute / 30) * 30, 0, 20 * 60);
}

/** A quiet day leaves the last crews at home, so they take turns. */
function rotateCrews(crews: Crew[], date: string): Crew[] {
  const offset = Number(date.slice(-2)) % crews.length;
  return [...crews.slice(offset), ...crews.slice(0, offset)];
}

/** Assigns the pending bookings among `bookingIds` to drivers, and returns their runs. */
export async function seedRuns(
  {database, clock}: Dependencies,
  date: string,
  bookingIds: string[],
): Promise<Run[]> {
  const routedBookingIds = database
    .select({id: routeStops.bookingId})
    .from(routeStops)
    .where(inArray(routeStops.bookingId, bookingIds));
  const pendingBookings = await database
    .select()
    .from(bookings)
    .where(
      and(
        inArray(bookings.id, bookingIds),
        eq(bookings.status, 'pending'),
        eq(bookings.deliveryDate, date),
        notInArray(bookings.id, routedBookingIds),
      ),
    )
    .orderBy(bookings.ref);
  const crews = await database
    .select({
      driverId: drivers.id,
      driverName: drivers.name,
      vehicleId: vehicles.id,
      rego: vehicles.rego,
    })
    .from(vehicles)
    .innerJoin(drivers, eq(drivers.id, vehicles.driverId))
    .orderBy(vehicles.rego);
  const depot = getDemoAddress(DEMO_ADDRESSES.depot);

  const isToday = date === toBusinessDate(clock.now());
  if (isToday) {
    await updateBookingRows(
      database,
      postponeWindows(pendingBookings.slice(0, PENDING_COUNT_TODAY), toBusinessTime(clock.now())),
    );
  }
  const runs = isToday
    ? planRuns(
        pendingBookings.slice(PENDING_COUNT_TODAY),
        crews.filter(crew => !ON_CALL_REGOS.includes(crew.rego)),
        depot,
        getStartMinuteToday(clock.now()),
      )
    : planRuns(pendingBookings, rotateCrews(crews, date), depot, USUAL_START_MINUTE);

  const assignedAt = toInstant(addDays(date, -1), '16:20');
  const assignments = runs.flatMap(run => run.bookings.map(booking => ({booking, ...run})));
  if (assignments.length > 0) {
    await updateBookingRows(
      database,
      assignments.map(({booking, driverId, vehicleId}) => ({
        ...booking,
        status: 'assigned',
        driverId,
        vehicleId,
      })),
    );
    await database.insert(bookingEvents).values(
      assignments.map(({booking, driverId, driverName}) => ({
        bookingId: booking.id,
        at: booking.createdAt > assignedAt ? booking.createdAt : assignedAt,
        actorId: booking.createdBy,
        type: 'assigned' as const,
        detail: {driverId, driverName},
      })),
    );
  }
  return runs;
}
