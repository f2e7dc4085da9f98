import {and, inArray, sql} from 'drizzle-orm';
import type {PgInsertValue} from 'drizzle-orm/pg-core';
import {round, sumBy} from 'es-toolkit';
import type {Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {decodePolyline, encodePolyline} from '../../lib/geo.ts';
import {enqueueTravelMatrices} from '../travel-times/travelMatrixJob.ts';
import {vehicles} from '../vehicles/tables.ts';
import type {RouteLeg} from './routeLegs.ts';
import {getPathPoints, getStopBookings, type RoutePlan} from './routePlan.ts';
import {scheduleStops} from './scheduleStops.ts';
import {routes, routeStops} from './tables.ts';

/** Optimise fixes the first and last stop, so a shorter route has only one order. */
export const MIN_OPTIMISABLE_STOP_COUNT = 4;

interface RoutedPlan {
  plan: RoutePlan;
  legs: RouteLeg[];
}

function toRouteValues({plan, legs}: RoutedPlan): PgInsertValue<typeof routes> {
  return {
    id: plan.id,
    date: plan.date,
    startTime: plan.startTime,
    driverId: plan.driverId,
    jockeyId: plan.jockeyId,
    vehicleId: sql`(select id from ${vehicles} where driver_id = ${plan.driverId} and active)`,
    avoidTolls: plan.avoidTolls,
    depotAddress: plan.depotAddress,
    distanceKm: round(sumBy(legs, leg => leg.distanceMetres) / 1000, 1),
    polyline: encodePolyline(legs.flatMap(leg => decodePolyline(leg.polyline))),
    isPathEstimated: legs.some(leg => leg.isEstimated),
    totalAmount: sumBy(getStopBookings(plan.stops), booking => booking.amount),
  };
}

async function upsertRoutes(transaction: Transaction, routedPlans: RoutedPlan[]): Promise<void> {
  await transaction
    .insert(routes)
    .values(routedPlans.map(toRouteValues))
    .onConflictDoUpdate({
      target: routes.id,
      set: {
        startTime: sql`excluded.start_time`,
        driverId: sql`excluded.driver_id`,
        jockeyId: sql`excluded.jockey_id`,
        // A past route keeps the vehicle that ran it, even if its driver has another one now.
        vehicleId: sql`coalesce(case when ${routes.driverId} = excluded.driver_id then ${routes.vehicleId} end, excluded.vehicle_id)`,
        avoidTolls: sql`excluded.avoid_tolls`,
        depotAddress: sql`excluded.depot_address`,
        distanceKm: sql`excluded.distance_km`,
        polyline: sql`excluded.polyline`,
        isPathEstimated: sql`excluded.is_path_estimated`,
        totalAmount: sql`excluded.total_amount`,
      },
    });
}

async function replaceStops(transaction: Transaction, routedPlans: RoutedPlan[]): Promise<void> {
  const rows = routedPlans.flatMap(({plan, legs}) =>
    scheduleStops(plan, legs).map((stop, index) => ({
      id: stop.id,
      route_id: plan.id,
      seq: index + 1,
      booking_id: stop.booking?.id,
      kind: stop.kind,
      address: stop.address,
      window_start: stop.windowStart,
      window_end: stop.windowEnd,
      travel_seconds: stop.travelSeconds,
      eta: stop.eta,
    })),
  );
  const routeIds = routedPlans.map(({plan}) => plan.id);
  const stopIds = sql.param(rows.map(row => row.id));
  await transaction
    .delete(routeStops)
    .where(and(inArray(routeStops.routeId, routeIds), sql`${routeStops.id} <> all(${stopIds})`));
  // One JSON parameter, because the stops of many routes can exceed the limit of 65,535 parameters.
  await transaction.execute(sql`
    insert into ${routeStops}
    select * from jsonb_populate_recordset(null::${routeStops}, ${JSON.stringify(rows)})
    on conflict (id) do update set
      seq = excluded.seq,
      kind = excluded.kind,
      address = excluded.address,
      window_start = excluded.window_start,
      window_end = excluded.window_end,
      travel_seconds = excluded.travel_seconds,
      eta = excluded.eta,
      live_eta = null`);
}

/** Writes each plan with everything derived from its legs, and queues the travel times that Optimise needs. */
export async function saveRoutes(
  transaction: Transaction,
  {clock, jobQueue}: Pick<Dependencies, 'clock' | 'jobQueue'>,
  routedPlans: RoutedPlan[],
): Promise<void> {
  await upsertRoutes(transaction, routedPlans);
  await replaceStops(transaction, routedPlans);

  const today = toBusinessDate(clock.now());
  const matrixJobs = routedPlans
    .filter(({plan}) => plan.date >= today && plan.stops.length >= MIN_OPTIMISABLE_STOP_COUNT)
    .flatMap(({plan}) =>
      [false, true].map(avoidTolls => ({
        points: getPathPoints(plan),
        avoidTolls,
        priority: avoidTolls === plan.avoidTolls ? 1 : -1,
      })),
    );
  await enqueueTravelMatrices(transaction, jobQueue, matrixJobs);
}
