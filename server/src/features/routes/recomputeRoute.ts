import type {Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {LegDependencies} from '../travel-times/getLegs.ts';
import {getRouteLegsOrEstimates} from './routeLegs.ts';
import type {RoutePlan} from './routePlan.ts';
import {saveRoute} from './saveRoute.ts';

export type RouteDependencies = Pick<Dependencies, 'clock' | 'jobQueue'> &
  Pick<LegDependencies, 'routingEngine'>;

/** Saves `plan` even if routing fails. `repairRoutes` later replaces each estimated leg. */
export async function recomputeRoute(
  transaction: Transaction,
  dependencies: RouteDependencies,
  plan: RoutePlan,
): Promise<void> {
  const legs = await getRouteLegsOrEstimates({...dependencies, database: transaction}, plan);
  await saveRoute(transaction, dependencies, plan, legs);
}
