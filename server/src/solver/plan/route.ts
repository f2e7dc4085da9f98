import type {Load} from '../problem.ts';
import type {Visit} from './Visit.ts';

export interface Route {
  readonly vehicleIndex: number;
  readonly start: Visit;
  readonly end: Visit;
  readonly capacity: Load;
  shipmentCount: number;
  stopCount: number;
  duration: number;
  lateness: number;
  /** True if the visits changed after the last update of the schedule. */
  isStale: boolean;
}

export function linkVisit(route: Route, visit: Visit, previous: Visit): void {
  visit.previous = previous;
  visit.next = previous.next;
  previous.next.previous = visit;
  previous.next = visit;
  visit.volume = previous.volume;
  visit.weight = previous.weight;
  visit.segment = previous.segment;
  visit.segment.freeSlotCount--;
  route.stopCount++;
  route.isStale = true;
}

export function unlinkVisit(route: Route, visit: Visit): void {
  visit.previous.next = visit.next;
  visit.next.previous = visit.previous;
  visit.segment.freeSlotCount++;
  route.stopCount--;
  route.isStale = true;
  route.duration -= visit.durationToNext;
  route.lateness -= visit.lateness;
  visit.durationToNext = 0;
  visit.lateness = 0;
}

export function getStopIndexes(route: Route): number[] {
  const stopIndexes = [];
  for (let visit = route.start.next; visit !== route.end; visit = visit.next) {
    stopIndexes.push(visit.stopIndex);
  }
  return stopIndexes;
}
