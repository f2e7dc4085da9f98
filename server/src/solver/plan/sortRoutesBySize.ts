import {sumBy} from 'es-toolkit';
import type {Plan} from './plan.ts';
import type {Route} from './route.ts';

function getFraction(limit: number, demand: number): number {
  return demand > 0 ? limit / demand : Infinity;
}

/**
 * Returns the routes of an empty plan, largest first. A vehicle's size is the fraction of all
 * work that its tightest limit allows.
 */
export function sortRoutesBySize({routes, visits, shipments}: Plan): Route[] {
  const volume = sumBy(shipments, ({load}) => load?.volume ?? 0);
  const weight = sumBy(shipments, ({load}) => load?.weight ?? 0);
  // Driving and waiting are assumed to take as long as service.
  const workDuration = 2 * sumBy(visits, visit => visit.serviceDuration);

  function getSize({start, end, capacity}: Route): number {
    return Math.min(
      getFraction(start.segment.freeSlotCount, visits.length),
      getFraction(capacity.volume, volume),
      getFraction(capacity.weight, weight),
      getFraction(end.windowEnd - start.departure, workDuration),
    );
  }

  return routes.toSorted((left, right) => getSize(right) - getSize(left));
}
