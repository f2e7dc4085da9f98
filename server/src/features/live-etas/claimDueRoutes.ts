import {and, eq, gte, inArray, isNotNull, notInArray, sql} from 'drizzle-orm';
import type {Database, Transaction} from '../../db/database.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import type {Coordinates} from '../../lib/geo.ts';
import {getOnlineThreshold} from '../../lib/presence.ts';
import {routes, routeStops} from '../routes/tables.ts';
import {vehicleStates} from '../vehicles/tables.ts';
import {liveEtaRefreshes} from './tables.ts';

/** A vehicle that stands still is getting later, so unchanged inputs are predicted again after this. */
const MAX_PREDICTION_AGE_MS = 60_000;
/** Bounds the routing work of one run. */
const MAX_CLAIMED_ROUTE_COUNT = 100;

export interface TrackedRoute {
  routeId: string;
  routeUpdatedAt: Date;
  position: Coordinates;
  positionAt: Date;
  isDue: boolean;
}

/** Returns today's routes whose vehicle has a recent position, least recently predicted first. */
function listTrackedRoutes(transaction: Transaction, now: Date): Promise<TrackedRoute[]> {
  return transaction
    .select({
      routeId: routes.id,
      routeUpdatedAt: routes.updatedAt,
      position: {lat: sql<number>`${vehicleStates.lat}`, lng: sql<number>`${vehicleStates.lng}`},
      positionAt: sql`${vehicleStates.positionAt}`.mapWith(vehicleStates.positionAt),
      isDue: sql<boolean>`(
        ${liveEtaRefreshes.routeUpdatedAt} = ${routes.updatedAt}
        and ${liveEtaRefreshes.positionAt} = ${vehicleStates.positionAt}
        and ${liveEtaRefreshes.refreshedAt} > ${new Date(now.getTime() - MAX_PREDICTION_AGE_MS)}
      ) is not true`,
    })
    .from(routes)
    .innerJoin(vehicleStates, eq(vehicleStates.vehicleId, routes.vehicleId))
    .leftJoin(liveEtaRefreshes, eq(liveEtaRefreshes.routeId, routes.id))
    .where(
      and(
        eq(routes.date, toBusinessDate(now)),
        gte(vehicleStates.positionAt, getOnlineThreshold(now)),
      ),
    )
    .orderBy(sql`${liveEtaRefreshes.refreshedAt} nulls first`);
}

async function clearStaleEtas(transaction: Transaction, trackedRouteIds: string[]): Promise<void> {
  const isStale = notInArray(liveEtaRefreshes.routeId, trackedRouteIds);
  const staleRouteIds = transaction
    .select({id: liveEtaRefreshes.routeId})
    .from(liveEtaRefreshes)
    .where(isStale);
  await transaction
    .update(routeStops)
    .set({liveEta: null})
    .where(and(inArray(routeStops.routeId, staleRouteIds), isNotNull(routeStops.liveEta)));
  await transaction.delete(liveEtaRefreshes).where(isStale);
}

/** Drops the live ETAs of untracked routes, and claims the routes that this process is to predict. */
export function claimDueRoutes(database: Database, now: Date): Promise<TrackedRoute[]> {
  return database.transaction(async transaction => {
    await lockAssignments(transaction);
    const trackedRoutes = await listTrackedRoutes(transaction, now);
    await clearStaleEtas(
      transaction,
      trackedRoutes.map(route => route.routeId),
    );

    const dueRoutes = trackedRoutes.filter(route => route.isDue).slice(0, MAX_CLAIMED_ROUTE_COUNT);
    if (dueRoutes.length > 0) {
      await transaction
        .insert(liveEtaRefreshes)
        .values(dueRoutes.map(route => ({...route, refreshedAt: now})))
        .onConflictDoUpdate({
          target: liveEtaRefreshes.routeId,
          set: {
            routeUpdatedAt: sql`excluded.route_updated_at`,
            positionAt: sql`excluded.position_at`,
            refreshedAt: now,
          },
        });
    }
    return dueRoutes;
  });
}
