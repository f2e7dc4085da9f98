import {and, eq, isNull} from 'drizzle-orm';
import type {Dependencies} from '../../src/dependencies.ts';
import {drivers} from '../../src/features/drivers/tables.ts';
import {insertRoute} from '../../src/features/routes/insertRoute.ts';
import {vehicles} from '../../src/features/vehicles/tables.ts';
import type {Run} from './planRuns.ts';

/** Saves each run as a route. The driver without a vehicle is the jockey on the first removal. */
export async function seedRoutes(
  dependencies: Dependencies,
  date: string,
  runs: Run[],
): Promise<void> {
  const [jockey] = await dependencies.database
    .select({id: drivers.id})
    .from(drivers)
    .leftJoin(vehicles, eq(vehicles.driverId, drivers.id))
    .where(and(drivers.active, isNull(vehicles.id)));
  const removalRun = runs.find(run => run.bookings.some(booking => booking.jobType === 'removal'));

  await dependencies.database.transaction(async transaction => {
    for (const run of runs) {
      await insertRoute(transaction, dependencies, {
        date,
        startTime: run.startTime,
        driverId: run.driverId,
        jockeyId: run === removalRun ? jockey?.id : null,
        stops: run.bookings.map(booking => ({bookingId: booking.id})),
      });
    }
  });
}
