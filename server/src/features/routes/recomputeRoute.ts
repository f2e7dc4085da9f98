import {zipWith} from 'es-toolkit';
import type {Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {LegDependencies} from '../travel-times/getLegs.ts';
import {enqueueRouteMatrices} from './enqueueRouteMatrices.ts';
import {listRouteLegsOrEstimates} from './routeLegs.ts';
import type {RoutePlan} from './routePlan.ts';
import {writeRouteRows} from './saveRoute.ts';

export type RouteDependencies = Pick<Dependencies, 'clock' | 'jobQueue'> &
  Pick<LegDependencies, 'routingEngine'>;

/**
 * Saves `plans` even if routing fails. `repairRoutes` later replaces each estimated leg. The query
 * count does not depend on the number of plans.
 */
export async function recomputeRoutePaths(
  transaction: Transaction,
  dependencies: RouteDependencies,
  plans: RoutePlan[],
): Promise<void> {
  const legDependencies = {...dependencies, database: transaction};
  for (const avoidTolls of new Set(plans.map(plan => plan.avoidTolls))) {
    const group = plans.filter(plan => plan.avoidTolls === avoidTolls);
    const legLists = await listRouteLegsOrEstimates(legDependencies, group, {avoidTolls});
    await writeRouteRows(
      transaction,
      zipWith(group, legLists, (plan, legs) => ({plan, legs})),
    );
  }
}

/** Also queues the travel times that Optimise needs. */
export async function recomputeRoute(
  transaction: Transaction,
  dependencies: RouteDependencies,
  plan: RoutePlan,
): Promise<void> {
  await recomputeRoutePaths(transaction, dependencies, [plan]);
  await enqueueRouteMatrices(transaction, dependencies, [plan]);
}
