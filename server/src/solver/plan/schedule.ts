import type {Route} from './route.ts';
import type {Visit} from './Visit.ts';

/** Updates `first` to `last`, then later visits until one is unaffected. Returns the final one. */
function updateDepartures(route: Route, first: Visit, last: Visit): Visit {
  let isPastLast = false;
  for (let visit = first; ; visit = visit.next) {
    const {previous} = visit;
    const duration = previous.getDurationTo(visit);
    const arrival = previous.departure + duration;
    const lateness = visit.getLateness(arrival);
    route.duration += duration - previous.durationToNext;
    route.lateness += lateness - visit.lateness;
    previous.durationToNext = duration;
    visit.lateness = lateness;

    const departure = visit.getDeparture(arrival);
    if (visit === route.end || (isPastLast && departure === visit.departure)) {
      return visit;
    }
    visit.departure = departure;
    isPastLast ||= visit === last;
  }
}

function updateLatestArrival(route: Route, visit: Visit): void {
  visit.latestArrival = visit.windowEnd + visit.lateness;
  visit.criticalVisitCount = 1;
  if (visit === route.end) {
    return;
  }
  const {next} = visit;
  const limitFromNext = next.latestArrival - visit.durationToNext - visit.serviceDuration;
  if (limitFromNext < visit.latestArrival) {
    visit.latestArrival = limitFromNext;
    visit.criticalVisitCount = next.criticalVisitCount;
  } else if (limitFromNext === visit.latestArrival) {
    visit.criticalVisitCount += next.criticalVisitCount;
  }
}

/** Updates `last` back to `first`, then earlier visits until one is unaffected. */
function updateLatestArrivals(route: Route, first: Visit, last: Visit): void {
  let isPastFirst = false;
  for (let visit = last; visit !== route.start; visit = visit.previous) {
    const {latestArrival, criticalVisitCount} = visit;
    updateLatestArrival(route, visit);
    if (
      isPastFirst &&
      visit.latestArrival === latestArrival &&
      visit.criticalVisitCount === criticalVisitCount
    ) {
      return;
    }
    isPastFirst ||= visit === first;
  }
}

/** Updates the schedule and the totals of `route` after a change between `first` and `last`. */
export function updateSchedule(route: Route, first: Visit, last: Visit): void {
  updateLatestArrivals(route, first, updateDepartures(route, first, last));
  route.isStale = false;
}

export function updateStaleSchedules(routes: Route[]): void {
  for (const route of routes) {
    if (route.isStale) {
      updateSchedule(route, route.start.next, route.end);
    }
  }
}
