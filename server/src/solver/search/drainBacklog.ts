import {runIteration} from './runIteration.ts';
import type {Search} from './search.ts';

const TEMPERATURE = 3;
const RETRY_COUNT = 10;
/** The fraction of the base penalty that a shipment gains in each iteration that it is unplanned. */
const PENALTY_GROWTH = 0.002;

/**
 * Searches until the backlog is empty or the budget reaches `endProgress`. Rising penalties make
 * a shipment that is hard to insert displace ones that are easier.
 */
export function drainBacklog(search: Search, basePenalty: number, endProgress: number): void {
  while (search.backlog.length > 0 && search.budget.progress < endProgress) {
    runIteration(search, TEMPERATURE, RETRY_COUNT);
    for (const shipment of search.backlog) {
      shipment.penalty += PENALTY_GROWTH * basePenalty;
    }
  }
}
