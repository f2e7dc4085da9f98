import {and, sql} from 'drizzle-orm';
import {round, sumBy} from 'es-toolkit';
import type {Transaction} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import type {Dependencies} from '../../dependencies.ts';
import {decodePolyline, encodePolyline} from '../../lib/geo.ts';
import {vehicles} from '../vehicles/tables.ts';
import {enqueueRouteMatrices} from './enqueueRouteMatrices.ts';
import type {RouteLeg} from './routeLegs.ts';
import {getStopBookings, type RoutePlan} from './routePlan.ts';
import {scheduleStops} from './scheduleStops.ts';
import {routes, routeStops} from './tables.ts';

interface RoutedPlan {
  plan: RoutePlan;
  legs: RouteLeg[];
}

async function upsertRoutes(transaction: Transaction, routedPlans: RoutedPlan[]): Promise<void> {
  const rows = routedPlans.map(({plan, legs}) => ({
    id: plan.id,
    date: plan.date,
    start_time: plan.startTime,
    driver_id: plan.driverId,
    jockey_id: plan.jockeyId,
    avoid_tolls: plan.avoidTolls,
    depot_address: plan.depotAddress,
    distance_km: round(sumBy(legs, leg => leg.distanceMetres) / 1000, 1),
    polyline: encodePolyline(legs.flatMap(leg => decodePolyline(leg.polyline))),
    is_path_estimated: legs.some(leg => leg.isEstimated),
    total_amount: sumBy(getStopBookings(plan.stops), booking => booking.amount),
  }));
  const columns = sql`id, date, start_time, driver_id, jockey_id, avoid_tolls, depot_address,
    distance_km, polyline, is_path_estimated, total_amount`;
  await transaction.execute(sql`
    insert into ${routes} (${columns}, vehicle_id)
    select ${columns}, (select id from ${vehicles} where driver_id = route.driver_id and active)
    from json_populate_recordset(null::${routes}, ${JSON.stringify(rows)}) as route
    on conflict (id) do update set
      start_time = excluded.start_time,
      driver_id = excluded.driver_id,
      jockey_id = excluded.jockey_id,
      -- A past route keeps the vehicle that ran it, even if its driver has another one now.
      vehicle_id = coalesce(
        case when routes.driver_id = excluded.driver_id then routes.vehicle_id end,
        excluded.vehicle_id
      ),
      avoid_tolls = excluded.avoid_tolls,
      depot_address = excluded.depot_address,
      distance_km = excluded.distance_km,
      polyline = excluded.polyline,
      is_path_estimated = excluded.is_path_estimated,
      total_amount = excluded.total_amount`);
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
    .where(and(isAnyOf(routeStops.routeId, routeIds), sql`${routeStops.id} <> all(${stopIds})`));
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
      live_eta = null
    where route_stops is distinct from excluded`);
}

/** Writes each plan with everything derived from its legs. */
export async function writeRouteRows(
  transaction: Transaction,
  routedPlans: RoutedPlan[],
): Promise<void> {
  await upsertRoutes(transaction, routedPlans);
  await replaceStops(transaction, routedPlans);
}

/** Writes one plan, and queues the travel times that Optimise needs. */
export async function saveRoute(
  transaction: Transaction,
  dependencies: Pick<Dependencies, 'clock' | 'jobQueue'>,
  routedPlan: RoutedPlan,
): Promise<void> {
  await writeRouteRows(transaction, [routedPlan]);
  await enqueueRouteMatrices(transaction, dependencies, [routedPlan.plan]);
}
