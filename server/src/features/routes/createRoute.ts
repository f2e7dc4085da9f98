import {randomUUID} from 'node:crypto';
import {clamp} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessDate, toBusinessTime, toInstant} from '../../lib/businessTime.ts';
import {getCompany} from '../company/getCompany.ts';
import type {LegDependencies} from '../travel-times/getLegs.ts';
import {getSharedDriverId} from './applyBookingChanges.ts';
import {assignRouteBookings} from './assignRouteBookings.ts';
import {commitRoutePlan} from './editRoute.ts';
import {toRoute} from './getRoute.ts';
import type {RouteInput} from './inputSchemas.ts';
import {loadRoutes} from './loadRoutes.ts';
import {getRouteLegsOrEstimates} from './routeLegs.ts';
import type {RoutePlan} from './routePlan.ts';
import {assertValidCrew, loadRoutableBookings} from './routeRules.ts';
import type {Route} from './schemas.ts';
import {insertInWindowOrder} from './stopOrder.ts';

const EMPTY_ROUTE_START_TIME = '08:00';
const START_STEP_MS = 5 * 60_000;

/** Returns the latest five-minute mark that reaches the first window as it opens. Today, it is not before now. */
async function getDefaultStartTime(
  dependencies: LegDependencies,
  plan: Omit<RoutePlan, 'startTime'>,
): Promise<string> {
  const {date, stops} = plan;
  const [leg] = await getRouteLegsOrEstimates(dependencies, {...plan, stops: stops.slice(0, 1)});
  const arrival = toInstant(date, stops[0]?.windowStart ?? EMPTY_ROUTE_START_TIME);
  const departureMs = arrival.getTime() - (leg?.durationSeconds ?? 0) * 1000;

  const now = dependencies.clock.now();
  const earliest = date === toBusinessDate(now) ? now : toInstant(date, '00:00');
  const stepIndex = clamp(
    Math.floor(departureMs / START_STEP_MS),
    Math.ceil(earliest.getTime() / START_STEP_MS),
    toInstant(date, '23:55').getTime() / START_STEP_MS,
  );
  return toBusinessTime(new Date(stepIndex * START_STEP_MS));
}

async function buildNewPlan(
  dependencies: LegDependencies,
  id: string,
  {date, bookingIds, driverId, jockeyId, startTime}: RouteInput,
): Promise<RoutePlan> {
  const {database} = dependencies;
  const bookings = await loadRoutableBookings(database, bookingIds, date);
  const plan = {
    id,
    date,
    driverId: driverId ?? getSharedDriverId(bookings),
    jockeyId: jockeyId ?? null,
    avoidTolls: false,
    depotAddress: (await getCompany(database)).depotAddress,
    stops: insertInWindowOrder([], bookings),
  };
  await assertValidCrew(database, plan);
  return {...plan, startTime: startTime ?? (await getDefaultStartTime(dependencies, plan))};
}

export async function createRoute(
  dependencies: Dependencies,
  actorId: string,
  input: RouteInput,
): Promise<Route> {
  const id = input.id ?? randomUUID();
  const [existingRoute] = await loadRoutes(dependencies.database, [id]);
  if (existingRoute) {
    return toRoute(existingRoute);
  }

  async function buildPlan(database: Queryable): Promise<RoutePlan> {
    // A concurrent retry may have created the route while this request waited for the lock.
    const [createdRoute] = await loadRoutes(database, [id]);
    return createdRoute ?? buildNewPlan({...dependencies, database}, id, input);
  }
  const context = {actorId, at: dependencies.clock.now()};
  return commitRoutePlan(dependencies, buildPlan, {
    afterSave: (transaction, plan) => assignRouteBookings(transaction, context, plan, input),
  });
}
