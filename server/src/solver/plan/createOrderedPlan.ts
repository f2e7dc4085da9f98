import type {Problem} from '../problem.ts';
import {createPlan} from './createPlan.ts';
import {getItem} from './getItem.ts';
import type {Plan} from './plan.ts';
import {linkVisit} from './route.ts';

/** Creates a plan without loads, in which the only vehicle visits every stop in the given order. */
export function createOrderedPlan(problem: Problem): Plan {
  const jobs = problem.jobs.map(job => ({...job, load: undefined}));
  const fixedStopIndexes = problem.stops.flatMap((stop, index) => (stop.isFixed ? [index] : []));
  const plan = createPlan({...problem, jobs}, fixedStopIndexes);
  const route = getItem(plan.routes, 0);

  // Each segment gets exactly the slots that it fills now.
  route.start.segment.freeSlotCount = 0;
  for (const visit of plan.visits) {
    route.end.previous.segment.freeSlotCount++;
    linkVisit(route, visit, route.end.previous);
    if (fixedStopIndexes.includes(visit.stopIndex)) {
      visit.segment = {freeSlotCount: 0};
    }
  }
  for (const shipment of plan.shipments) {
    shipment.route = route;
    route.shipmentCount++;
  }
  return plan;
}
