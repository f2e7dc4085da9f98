import {difference, isEqual, sumBy} from 'es-toolkit';
import type {Transaction} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {isSamePoint} from '../travel-times/pointKey.ts';
import {applyBookingChanges} from './applyBookingChanges.ts';
import {enqueueRouteMatrices} from './enqueueRouteMatrices.ts';
import {loadRoutes} from './loadRoutes.ts';
import {recomputeRoutePaths, type RouteDependencies} from './recomputeRoute.ts';
import {limitRoutingTime} from './routeLegs.ts';
import {getStopBookings, type RoutePlan} from './routePlan.ts';
import {hasOutdatedEtas} from './scheduleStops.ts';
import {routeStops} from './tables.ts';

interface SyncResult {
  /** The bookings that are no longer on a route. */
  removedBookingIds: string[];
}

/** Only a stop at a new position needs new travel times. */
function hasMovedStop(plan: RoutePlan, previousPlan: RoutePlan): boolean {
  const previousAddresses = new Map(previousPlan.stops.map(stop => [stop.id, stop.address]));
  return plan.stops.some(({id, address}) => {
    const previousAddress = previousAddresses.get(id);
    return !previousAddress || !isSamePoint(address, previousAddress);
  });
}

async function updateRoutesOfBookings(
  transaction: Transaction,
  dependencies: RouteDependencies,
  bookingIds: string[],
  updatePlan: (plan: RoutePlan) => RoutePlan,
): Promise<SyncResult> {
  const rows = await transaction
    .selectDistinct({routeId: routeStops.routeId})
    .from(routeStops)
    .where(isAnyOf(routeStops.bookingId, bookingIds));
  const routeIds = rows.map(row => row.routeId);
  const changedPlans: RoutePlan[] = [];
  const movedPlans: RoutePlan[] = [];
  const removedBookingIds: string[] = [];

  for (const route of await loadRoutes(transaction, routeIds)) {
    const plan = updatePlan(route);
    const keptBookings = getStopBookings(plan.stops);
    const totalAmount = sumBy(keptBookings, booking => booking.amount);
    // An unaffected route keeps its updatedAt, so a completed stop is no conflict for an open editor.
    if (!isEqual(plan, route) || totalAmount !== route.totalAmount || hasOutdatedEtas(route)) {
      changedPlans.push(plan);
    }
    if (hasMovedStop(plan, route)) {
      movedPlans.push(plan);
    }
    const removedBookings = difference(getStopBookings(route.stops), keptBookings);
    removedBookingIds.push(...removedBookings.map(booking => booking.id));
  }
  const routingEngine = limitRoutingTime(dependencies.routingEngine);
  await recomputeRoutePaths(transaction, {...dependencies, routingEngine}, changedPlans);
  await enqueueRouteMatrices(transaction, dependencies, movedPlans);
  return {removedBookingIds};
}

/** Updates the routes of `bookingIds` after a change to those bookings, under the assignment lock. */
export function syncRoutesWithBookings(
  transaction: Transaction,
  dependencies: RouteDependencies,
  bookingIds: string[],
  {isAssignment = false}: {isAssignment?: boolean} = {},
): Promise<SyncResult> {
  const change = {bookingIds: new Set(bookingIds), isAssignment};
  return updateRoutesOfBookings(transaction, dependencies, bookingIds, plan =>
    applyBookingChanges(plan, change),
  );
}

/** Removes the stops of `bookingIds` before those bookings are deleted, under the assignment lock. */
export function removeBookingsFromRoutes(
  transaction: Transaction,
  dependencies: RouteDependencies,
  bookingIds: string[],
): Promise<SyncResult> {
  return updateRoutesOfBookings(transaction, dependencies, bookingIds, plan => ({
    ...plan,
    stops: plan.stops.filter(({booking}) => !booking || !bookingIds.includes(booking.id)),
  }));
}
