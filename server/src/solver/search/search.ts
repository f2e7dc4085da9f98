import {commitChanges, restoreSnapshot, takeSnapshot, type Plan} from '../plan/plan.ts';
import type {Route} from '../plan/route.ts';
import type {Placement, Shipment} from '../plan/shipment.ts';
import {sortRoutesBySize} from '../plan/sortRoutesBySize.ts';
import {getTotals, isBetter, type Totals} from '../plan/totals.ts';
import type {Objective, Problem} from '../problem.ts';
import type {Budget} from './budget.ts';
import {createNeighbourhood, type Neighbourhood} from './neighbourhood.ts';
import {createRandom, type Random} from './random.ts';

const DEFAULT_SEED = 1;

/** The state that all phases of a search share. Costs are in seconds of driving. */
export interface Search {
  readonly objective: Objective;
  readonly plan: Plan;
  readonly neighbourhood: Neighbourhood;
  readonly routesBySize: Route[];
  readonly random: Random;
  readonly budget: Budget;
  /** The cost of one second of lateness. */
  latenessWeight: number;
  /** The cost of using one vehicle. */
  routeCost: number;
  maxRouteCount: number;
  /** The totals of the committed plan. */
  totals: Totals;
  /** The unplanned shipments that the current phase tries to insert. */
  backlog: Shipment[];
  best: {totals: Totals; snapshot: Placement[]};
}

export function createSearch(
  {objective, seed = DEFAULT_SEED}: Problem,
  plan: Plan,
  budget: Budget,
): Search {
  const totals = getTotals(plan.routes);
  return {
    objective,
    plan,
    neighbourhood: createNeighbourhood(plan),
    routesBySize: sortRoutesBySize(plan),
    random: createRandom(seed),
    budget,
    latenessWeight: 1,
    routeCost: 0,
    maxRouteCount: plan.routes.length,
    totals,
    backlog: plan.shipments.filter(shipment => !shipment.route),
    best: {totals, snapshot: takeSnapshot(plan)},
  };
}

/** Returns the cost of `totals`, without the penalties of unplanned shipments. */
export function getCost(search: Search, {duration, lateness, routeCount}: Totals): number {
  return duration + lateness * search.latenessWeight + routeCount * search.routeCost;
}

/** Commits the plan's changes, and records the plan if it is the best so far. */
export function acceptChanges(search: Search, backlog: Shipment[]): void {
  commitChanges(search.plan);
  search.backlog = backlog;
  search.totals = getTotals(search.plan.routes);
  if (isBetter(search.totals, search.best.totals, search.objective)) {
    search.best = {totals: search.totals, snapshot: takeSnapshot(search.plan)};
  }
}

export function restoreBestPlan(search: Search): void {
  restoreSnapshot(search.plan, search.best.snapshot);
  search.backlog = search.plan.shipments.filter(shipment => !shipment.route);
  search.totals = search.best.totals;
}
