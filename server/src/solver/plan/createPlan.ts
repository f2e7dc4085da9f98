import type {Job, Load, Problem, Vehicle} from '../problem.ts';
import {createVisitFactory, type VisitFactory} from './createVisitFactory.ts';
import {getItem} from './getItem.ts';
import type {Plan} from './plan.ts';
import type {Route} from './route.ts';
import type {Visit} from './Visit.ts';

/** Loads are whole millionths, so that adding and subtracting them is exact. */
const LOAD_SCALE = 1_000_000;
const UNLIMITED_CAPACITY: Load = {volume: Infinity, weight: Infinity};

function scaleLoad({volume, weight}: Load): Load {
  return {volume: Math.round(volume * LOAD_SCALE), weight: Math.round(weight * LOAD_SCALE)};
}

function createRoute(
  vehicle: Vehicle,
  vehicleIndex: number,
  maxStopCount: number,
  createVisit: VisitFactory,
): Route {
  const window = {start: vehicle.startTime, end: vehicle.endTime ?? Infinity};
  const start = createVisit({locationIndex: vehicle.startLocationIndex, window});
  const end = createVisit({locationIndex: vehicle.endLocationIndex, window});
  start.next = end;
  end.previous = start;
  start.departure = start.windowStart;
  start.segment.freeSlotCount = maxStopCount;
  return {
    vehicleIndex,
    start,
    end,
    capacity: scaleLoad(vehicle.capacity ?? UNLIMITED_CAPACITY),
    shipmentCount: 0,
    stopCount: 0,
    duration: 0,
    lateness: 0,
    isStale: true,
  };
}

/** Adds nothing if every stop of `job` is fixed. */
function addShipment(plan: Plan, job: Job, jobIndex: number, fixedVisits: Set<Visit | null>): void {
  const pickup = job.pickupStopIndex === null ? null : getItem(plan.visits, job.pickupStopIndex);
  const dropoff = job.dropoffStopIndex === null ? null : getItem(plan.visits, job.dropoffStopIndex);
  const [first, second = null] = [pickup, dropoff].filter(
    visit => visit && !fixedVisits.has(visit),
  );
  if (!first) {
    return;
  }
  plan.shipments.push({
    jobIndex,
    first,
    second,
    fixedPredecessor: fixedVisits.has(pickup) ? pickup : null,
    fixedSuccessor: fixedVisits.has(dropoff) ? dropoff : null,
    load: job.load ? scaleLoad(job.load) : null,
    isLoadedAtStart: !pickup,
    requiredRoute: job.vehicleIndex === undefined ? null : getItem(plan.routes, job.vehicleIndex),
    route: null,
    penalty: Infinity,
  });
}

/** Creates a plan in which every route is empty. */
export function createPlan(problem: Problem, fixedStopIndexes: number[] = []): Plan {
  const {stops, jobs, vehicles} = problem;
  const createVisit = createVisitFactory(problem);
  const plan: Plan = {
    visits: stops.map(createVisit),
    routes: vehicles.map((vehicle, index) =>
      createRoute(vehicle, index, vehicle.maxStopCount ?? stops.length, createVisit),
    ),
    shipments: [],
    removals: [],
    insertions: [],
  };
  const fixedVisits = new Set(fixedStopIndexes.map(index => getItem(plan.visits, index)));
  jobs.forEach((job, jobIndex) => addShipment(plan, job, jobIndex, fixedVisits));
  return plan;
}
