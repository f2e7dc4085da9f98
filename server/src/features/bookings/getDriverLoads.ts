import {and, count, eq, inArray, isNotNull, or, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {countBy, groupBy, partition, union, uniq} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {routes, routeStops} from '../routes/tables.ts';
import {calculateLoad, getExceededLimits, type Cargo, type RouteSize} from './calculateLoad.ts';
import type {DriverLoad} from './capacitySchemas.ts';
import {UNFINISHED_STATUSES} from './fieldSchemas.ts';
import {listAssignableDrivers} from './listAssignableDrivers.ts';
import {bookings} from './tables.ts';

interface LoadOptions {
  /** Defaults to every active driver. */
  driverId?: string;
  /** Bookings that count as assigned to each driver. */
  addedBookingIds?: string[];
}

interface DayRecord {
  id: string;
  date: string;
  driverId: string | null;
}

type DayCargo = DayRecord & Cargo & {isUnfinished: boolean};
type DayRoute = DayRecord & RouteSize & {unfinishedBookingCount: number};

const isUnfinished = inArray(bookings.status, UNFINISHED_STATUSES);

/** Returns the unfinished bookings, and the collections that a route has already picked up. */
function listCargo(database: Queryable, condition?: SQL): Promise<DayCargo[]> {
  const pickup = alias(routeStops, 'pickup');
  const dropoff = alias(routeStops, 'dropoff');
  const isCollected = and(eq(bookings.kind, 'collection'), eq(bookings.status, 'delivered'));
  return database
    .select({
      id: bookings.id,
      date: bookings.deliveryDate,
      driverId: bookings.driverId,
      isUnfinished: sql<boolean>`${isUnfinished}`,
      volumeM3: bookings.totalVolumeM3,
      weightKg: bookings.totalWeightKg,
      routeId: sql<string | null>`coalesce(${pickup.routeId}, ${dropoff.routeId})`,
      pickupSeq: pickup.seq,
      dropoffSeq: dropoff.seq,
    })
    .from(bookings)
    .leftJoin(pickup, and(eq(pickup.bookingId, bookings.id), eq(pickup.kind, 'pickup')))
    .leftJoin(dropoff, and(eq(dropoff.bookingId, bookings.id), eq(dropoff.kind, 'dropoff')))
    .where(and(or(isUnfinished, and(isCollected, isNotNull(pickup.id))), condition));
}

function listRoutes(database: Queryable, condition?: SQL): Promise<DayRoute[]> {
  return database
    .select({
      id: routes.id,
      date: routes.date,
      driverId: routes.driverId,
      stopCount: count(),
      unfinishedBookingCount:
        sql`count(distinct ${bookings.id}) filter (where ${isUnfinished})`.mapWith(Number),
    })
    .from(routes)
    .innerJoin(routeStops, eq(routeStops.routeId, routes.id))
    .leftJoin(bookings, eq(bookings.id, routeStops.bookingId))
    .where(condition)
    .groupBy(routes.id);
}

/** Returns each driver's load on each of `dates`: their routes plus their unfinished, unrouted bookings. */
export async function getDriverLoads(
  database: Queryable,
  dates: string[],
  {driverId, addedBookingIds = []}: LoadOptions = {},
): Promise<DriverLoad[]> {
  const uniqueDates = uniq(dates);
  const isAssigned = driverId ? eq(bookings.driverId, driverId) : isNotNull(bookings.driverId);
  const drivers = await listAssignableDrivers(database, driverId);
  const dayCargo = await listCargo(
    database,
    and(
      inArray(bookings.deliveryDate, uniqueDates),
      or(isAssigned, isAnyOf(bookings.id, addedBookingIds)),
    ),
  );
  const cargoRouteIds = uniq(dayCargo.flatMap(cargo => cargo.routeId ?? []));
  const dayRoutes = await listRoutes(
    database,
    and(
      inArray(routes.date, uniqueDates),
      driverId ? or(eq(routes.driverId, driverId), isAnyOf(routes.id, cargoRouteIds)) : undefined,
    ),
  );

  const getKey = (record: Omit<DayRecord, 'id'>): string => `${record.date}/${record.driverId}`;
  const [unfinishedCargo, collectedCargo] = partition(dayCargo, cargo => cargo.isUnfinished);
  const cargoByKey = groupBy(unfinishedCargo, getKey);
  const collectedCargoByKey = groupBy(collectedCargo, getKey);
  const routesByKey = groupBy(dayRoutes, getKey);
  const addedIds = new Set(addedBookingIds);

  return uniqueDates.flatMap(date => {
    const addedCargo = unfinishedCargo.filter(
      cargo => cargo.date === date && addedIds.has(cargo.id),
    );
    const addedCounts = countBy(addedCargo, cargo => cargo.routeId ?? '');
    const sourceRoutes = dayRoutes.filter(route => route.id in addedCounts);

    return drivers.map(({id, vehicle}) => {
      const key = getKey({date, driverId: id});
      const ownCargo = (cargoByKey[key] ?? []).filter(cargo => !addedIds.has(cargo.id));
      const ownCounts = countBy(ownCargo, cargo => cargo.routeId ?? '');
      const countCargo = (routeId: string): number =>
        (ownCounts[routeId] ?? 0) + (addedCounts[routeId] ?? 0);
      // A route moves to the driver who gets all of its unfinished bookings.
      const movedRoutes = sourceRoutes.filter(
        route => countCargo(route.id) === route.unfinishedBookingCount,
      );
      // A collection stays aboard until its route is finished.
      const carriedCargo = (collectedCargoByKey[key] ?? []).filter(
        ({routeId}) => routeId !== null && countCargo(routeId) > 0,
      );
      const load = calculateLoad(
        [...ownCargo, ...addedCargo, ...carriedCargo],
        union(routesByKey[key] ?? [], movedRoutes),
      );
      const exceededLimits = vehicle ? getExceededLimits(load, vehicle) : [];
      return {driverId: id, date, vehicle, ...load, exceededLimits};
    });
  });
}
