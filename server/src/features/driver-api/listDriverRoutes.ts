import {and, eq, or} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import {toRoute} from '../routes/getRoute.ts';
import {loadRoutes} from '../routes/loadRoutes.ts';
import type {Route} from '../routes/schemas.ts';
import {routes} from '../routes/tables.ts';

/** Returns the routes of `date` on which `driverId` is the driver or the jockey. */
export async function listDriverRoutes(
  database: Database,
  driverId: string,
  date: string,
): Promise<Route[]> {
  const rows = await database
    .select({id: routes.id})
    .from(routes)
    .where(
      and(eq(routes.date, date), or(eq(routes.driverId, driverId), eq(routes.jockeyId, driverId))),
    );
  const routeIds = rows.map(row => row.id);
  return (await loadRoutes(database, routeIds)).map(toRoute);
}
