import {and, eq, inArray, notExists, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../db/database.ts';
import {decodeCursor, pageQuerySchema, toPage} from '../../http/pagination.ts';
import {dateSchema, idSchema, timeSchema} from '../../http/schemas.ts';
import {UNFINISHED_STATUSES} from '../bookings/fieldSchemas.ts';
import {bookings} from '../bookings/tables.ts';
import {vehicles} from '../vehicles/tables.ts';
import {toRoute} from './getRoute.ts';
import {isVehicleFree} from './isVehicleFree.ts';
import {loadRoutes} from './loadRoutes.ts';
import type {RouteList} from './schemas.ts';
import {routes, routeStops} from './tables.ts';

export const routeListQuerySchema = pageQuerySchema.extend({date: dateSchema});

const sortKeySchema = z.object({startTime: timeSchema, id: idSchema});

async function countUnroutedBookings(database: Database, date: string): Promise<number> {
  return database.$count(
    bookings,
    and(
      eq(bookings.deliveryDate, date),
      inArray(bookings.status, UNFINISHED_STATUSES),
      notExists(database.select().from(routeStops).where(eq(routeStops.bookingId, bookings.id))),
    ),
  );
}

export async function listRoutes(
  database: Database,
  {date, cursor, limit}: z.output<typeof routeListQuerySchema>,
): Promise<RouteList> {
  const after = cursor === undefined ? undefined : decodeCursor(cursor, sortKeySchema);
  const sortKeys = await database
    .select({startTime: routes.startTime, id: routes.id})
    .from(routes)
    .where(
      and(
        eq(routes.date, date),
        after && sql`(${routes.startTime}, ${routes.id}) > (${after.startTime}, ${after.id})`,
      ),
    )
    .orderBy(routes.startTime, routes.id)
    .limit(limit + 1);
  const {items, nextCursor} = toPage(sortKeys, limit, sortKey => sortKey);
  const routeIds = items.map(item => item.id);

  const [storedRoutes, unroutedCount, freeVehicleCount] = await Promise.all([
    loadRoutes(database, routeIds),
    countUnroutedBookings(database, date),
    database.$count(vehicles, isVehicleFree(date)),
  ]);
  return {items: storedRoutes.map(toRoute), nextCursor, unroutedCount, freeVehicleCount};
}
