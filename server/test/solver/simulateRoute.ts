// A direct reading of the problem format that shares no code with the solver.
import {sumBy} from 'es-toolkit';
import type {Job, Problem} from '../../src/solver/problem.ts';

/** An unreachable leg makes `duration` and `lateness` infinite. */
export function simulateRoute(problem: Problem, stopIndexes: number[], vehicleIndex = 0) {
  const vehicle = problem.vehicles[vehicleIndex]!;
  const stops = stopIndexes.map(index => problem.stops[index]!);
  const locations = [vehicle.startLocationIndex, ...stops.map(stop => stop.locationIndex)];
  const legs = locations.map((from, index) => {
    const to = locations[index + 1] ?? vehicle.endLocationIndex;
    return to === undefined ? 0 : (problem.durations[from]![to] ?? Infinity);
  });
  if (legs.includes(Infinity)) {
    return {duration: Infinity, lateness: Infinity};
  }

  let time = vehicle.startTime;
  let lateness = 0;
  for (const [index, {window, serviceDuration}] of stops.entries()) {
    time = Math.max(time + legs[index]!, window?.start ?? -Infinity);
    lateness += Math.max(time - (window?.end ?? Infinity), 0);
    time += serviceDuration;
  }
  lateness += Math.max(time + legs.at(-1)! - (vehicle.endTime ?? Infinity), 0);
  return {duration: sumBy(legs, leg => leg), lateness};
}

type RouteCost = ReturnType<typeof simulateRoute>;

export function compareCosts(left: RouteCost, right: RouteCost) {
  return left.lateness - right.lateness || left.duration - right.duration || 0;
}

export function getJobStopIndexes(job: Job) {
  return [job.pickupStopIndex, job.dropoffStopIndex].filter(index => index !== null);
}

export function isPickupFirst(job: Job, stopIndexes: number[]) {
  const [pickup, dropoff] = getJobStopIndexes(job).map(index => stopIndexes.indexOf(index));
  return dropoff === undefined || pickup! < dropoff;
}

/** Returns true if `stopIndexes` has every stop, fixed stops at their index and pickups first. */
export function isValidOrder({stops, jobs}: Problem, stopIndexes: number[]) {
  return (
    stopIndexes.length === stops.length &&
    stops.every((stop, index) =>
      stop.isFixed ? stopIndexes[index] === index : stopIndexes.includes(index),
    ) &&
    jobs.every(job => isPickupFirst(job, stopIndexes))
  );
}
