import {isEqual} from 'es-toolkit';
import type {Queryable, Transaction} from '../../db/database.ts';
import {lockAssignments} from '../../db/lockAssignments.ts';
import type {Dependencies} from '../../dependencies.ts';
import {assertUnchanged} from '../../http/commonErrors.ts';
import {getRoute} from './getRoute.ts';
import {loadRoute} from './loadRoutes.ts';
import {recomputeRoute} from './recomputeRoute.ts';
import {getRouteLegsOrEstimates, limitRoutingTime, requireRouteLegs} from './routeLegs.ts';
import {getPathPoints, type RoutePlan} from './routePlan.ts';
import {assertValidStops} from './routeRules.ts';
import {saveRoute} from './saveRoute.ts';
import type {Route} from './schemas.ts';

interface CommitOptions {
  /** Saves the route even if a leg cannot be routed. */
  allowsEstimatedPath?: boolean;
  /** Writes the related bookings in the same transaction. */
  afterSave?: (transaction: Transaction, plan: RoutePlan) => Promise<void>;
}

/**
 * Calls `buildPlan` twice: before the assignment lock, to compute and store the slow road legs, and
 * under it, to save a plan that was validated against current data.
 */
export async function commitRoutePlan(
  dependencies: Dependencies,
  buildPlan: (database: Queryable) => Promise<RoutePlan>,
  {allowsEstimatedPath, afterSave}: CommitOptions,
): Promise<Route> {
  const draftPlan = await buildPlan(dependencies.database);
  assertValidStops(draftPlan.stops);
  const getLegs = allowsEstimatedPath ? getRouteLegsOrEstimates : requireRouteLegs;
  const legs = await getLegs(dependencies, draftPlan);

  return dependencies.database.transaction(async transaction => {
    await lockAssignments(transaction);
    const plan = await buildPlan(transaction);
    if (isEqual(getPathPoints(plan), getPathPoints(draftPlan))) {
      await saveRoute(transaction, dependencies, {plan, legs});
    } else {
      const routingEngine = limitRoutingTime(dependencies.routingEngine);
      await recomputeRoute(transaction, {...dependencies, routingEngine}, plan);
    }
    await afterSave?.(transaction, plan);
    return getRoute(transaction, plan.id);
  });
}

interface RouteEdit extends CommitOptions {
  routeId: string;
  updatedAt: Date;
  getChanges: (
    route: RoutePlan,
    database: Queryable,
  ) => Partial<RoutePlan> | Promise<Partial<RoutePlan>>;
}

/** Applies changes to a route that is still at `updatedAt`. */
export function editRoute(
  dependencies: Dependencies,
  {routeId, updatedAt, getChanges, ...options}: RouteEdit,
): Promise<Route> {
  async function buildPlan(database: Queryable): Promise<RoutePlan> {
    const route = await loadRoute(database, routeId);
    assertUnchanged(route, updatedAt);
    return {...route, ...(await getChanges(route, database))};
  }
  return commitRoutePlan(dependencies, buildPlan, options);
}
