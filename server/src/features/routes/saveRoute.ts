import {and, eq, notInArray, sql} from 'drizzle-orm';
import {round, sumBy} from 'es-toolkit';
import type {Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {decodePolyline, encodePolyline} from '../../lib/geo.ts';
import {enqueueTravelMatrix} from '../travel-times/travelMatrixJob.ts';
import {vehicles} from '../vehicles/tables.ts';
import type {RouteLeg} from './routeLegs.ts';
import {getPathPoints, getStopBookings, type RoutePlan} from './routePlan.ts';
import {scheduleStops} from './scheduleStops.ts';
import {routes, routeStops} from './tables.ts';

/** Optimise fixes the first and last stop, so a shorter route has only one order. */
export const MIN_OPTIMISABLE_STOP_COUNT = 4;

async function upsertRoute(
  transaction: Transaction,
  plan: RoutePlan,
  legs: RouteLeg[],
): Promise<void> {
  const values = {
    startTime: plan.startTime,
    driverId: plan.driverId,
    jockeyId: plan.jockeyId,
    avoidTolls: plan.avoidTolls,
    depotAddress: plan.depotAddress,
    distanceKm: round(sumBy(legs, leg => leg.distanceMetres) / 1000, 1),
    polyline: encodePolyline(legs.flatMap(leg => decodePolyline(leg.polyline))),
    isPathEstimated: legs.some(leg => leg.isEstimated),
    totalAmount: sumBy(getStopBookings(plan.stops), booking => booking.amount),
  };
  const driverVehicleId = sql`(select id from ${vehicles} where driver_id = ${plan.driverId} and active)`;
  await transaction
    .insert(routes)
    .values({...values, id: plan.id, date: plan.date, vehicleId: driverVehicleId})
    .onConflictDoUpdate({
      target: routes.id,
      set: {
        ...values,
        // A past route keeps the vehicle that ran it, even if its driver has another one now.
        vehicleId: sql`coalesce(case when ${routes.driverId} = excluded.driver_id then ${routes.vehicleId} end, excluded.vehicle_id)`,
      },
    });
}

async function replaceStops(
  transaction: Transaction,
  plan: RoutePlan,
  legs: RouteLeg[],
): Promise<void> {
  const rows = scheduleStops(plan, legs).map((stop, index) => ({
    ...stop,
    routeId: plan.id,
    seq: index + 1,
    bookingId: stop.booking?.id ?? null,
  }));
  const stopIds = rows.map(row => row.id);
  await transaction
    .delete(routeStops)
    .where(and(eq(routeStops.routeId, plan.id), notInArray(routeStops.id, stopIds)));
  if (rows.length === 0) {
    return;
  }
  await transaction
    .insert(routeStops)
    .values(rows)
    .onConflictDoUpdate({
      target: routeStops.id,
      set: {
        seq: sql`excluded.seq`,
        kind: sql`excluded.kind`,
        address: sql`excluded.address`,
        windowStart: sql`excluded.window_start`,
        windowEnd: sql`excluded.window_end`,
        travelSeconds: sql`excluded.travel_seconds`,
        eta: sql`excluded.eta`,
        liveEta: null,
      },
    });
}

/** Writes `plan` with everything derived from `legs`, and queues the travel times that Optimise needs. */
export async function saveRoute(
  transaction: Transaction,
  {clock, jobQueue}: Pick<Dependencies, 'clock' | 'jobQueue'>,
  plan: RoutePlan,
  legs: RouteLeg[],
): Promise<void> {
  await upsertRoute(transaction, plan, legs);
  await replaceStops(transaction, plan, legs);

  if (plan.date >= toBusinessDate(clock.now()) && plan.stops.length >= MIN_OPTIMISABLE_STOP_COUNT) {
    for (const avoidTolls of [false, true]) {
      await enqueueTravelMatrix(transaction, jobQueue, getPathPoints(plan), {
        avoidTolls,
        priority: avoidTolls === plan.avoidTolls ? 1 : -1,
      });
    }
  }
}
