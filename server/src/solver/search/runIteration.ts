import {sumBy} from 'es-toolkit';
import {rollBackChanges} from '../plan/plan.ts';
import {countIteration} from './budget.ts';
import {shuffleItems} from './random.ts';
import {recreatePlan} from './recreate.ts';
import {ruinPlan} from './ruin.ts';
import {acceptChanges, getCost, type Search} from './search.ts';

/**
 * Removes some shipments and inserts them again, with up to `retryCount` from the backlog. The
 * result is kept if it costs less than the current plan plus a random tolerance, whose mean is
 * `temperature` times the duration scale.
 */
export function runIteration(search: Search, temperature: number, retryCount: number): void {
  const {plan, random, backlog} = search;
  shuffleItems(random, backlog);
  const shipments = backlog.slice(0, retryCount);
  const currentCost = getCost(search, search.totals) + sumBy(shipments, ({penalty}) => penalty);
  const tolerance = -Math.log(1 - random()) * temperature * search.neighbourhood.durationScale;

  ruinPlan(search);
  plan.removals.forEach(({shipment}) => shipments.push(shipment));
  const unplannedShipments = recreatePlan(search, shipments, currentCost + tolerance);
  if (unplannedShipments) {
    acceptChanges(search, [...unplannedShipments, ...backlog.slice(retryCount)]);
  } else {
    rollBackChanges(plan);
  }
  countIteration(search.budget);
}
