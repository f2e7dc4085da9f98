import {and, eq, gte, inArray, or} from 'drizzle-orm';
import type {Transaction} from '../../db/database.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {requireRecord} from '../../http/commonErrors.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {UNFINISHED_STATUSES} from '../bookings/fieldSchemas.ts';
import {bookings} from '../bookings/tables.ts';
import {routes} from '../routes/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import {driverErrors} from './errors.ts';
import type {DriverWork} from './schemas.ts';
import {drivers} from './tables.ts';

async function getDriverWork(
  transaction: Transaction,
  driverId: string,
  today: string,
): Promise<DriverWork> {
  const unfinishedBookingCount = await transaction.$count(
    bookings,
    and(eq(bookings.driverId, driverId), inArray(bookings.status, UNFINISHED_STATUSES)),
  );
  const routeRows = await transaction
    .select({id: routes.id, date: routes.date, jockeyId: routes.jockeyId})
    .from(routes)
    .where(
      and(
        gte(routes.date, today),
        or(eq(routes.driverId, driverId), eq(routes.jockeyId, driverId)),
      ),
    )
    .orderBy(routes.date, routes.startTime);
  return {
    unfinishedBookingCount,
    routes: routeRows.map(({id, date, jockeyId}) => ({id, date, isJockey: jockeyId === driverId})),
  };
}

/** Deactivates the driver and frees their vehicle. A trigger revokes their token. */
export async function removeDriver({database, clock}: Dependencies, id: string): Promise<void> {
  await database.transaction(async transaction => {
    await lockAssignments(transaction);
    const work = await getDriverWork(transaction, id, toBusinessDate(clock.now()));
    if (work.unfinishedBookingCount > 0 || work.routes.length > 0) {
      throw driverErrors.create(
        'driver_has_work',
        `Driver ${id} has ${work.unfinishedBookingCount} unfinished bookings and ${work.routes.length} routes from today on`,
        {extensions: work},
      );
    }

    const [driver] = await transaction
      .update(drivers)
      .set({active: false})
      .where(eq(drivers.id, id))
      .returning({id: drivers.id});
    requireRecord(driver, 'Driver', id);
    await transaction.update(vehicles).set({driverId: null}).where(eq(vehicles.driverId, id));
  });
}
