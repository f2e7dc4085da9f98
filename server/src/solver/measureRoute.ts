import {getItem} from './plan/getItem.ts';
import {MAX_TIME, UNREACHABLE_DURATION} from './plan/Visit.ts';
import type {Problem, SolvedRoute} from './problem.ts';

export function measureRoute(
  problem: Problem,
  vehicleIndex: number,
  stopIndexes: number[],
): SolvedRoute {
  const vehicle = getItem(problem.vehicles, vehicleIndex);
  let row = getItem(problem.durations, vehicle.startLocationIndex);
  let time = vehicle.startTime;
  let duration = 0;
  let lateness = 0;
  for (const stopIndex of stopIndexes) {
    const {locationIndex, window, serviceDuration} = getItem(problem.stops, stopIndex);
    const legDuration = row[locationIndex] ?? UNREACHABLE_DURATION;
    duration += legDuration;
    time = Math.max(time + legDuration, window?.start ?? -Infinity);
    lateness += Math.max(0, time - (window?.end ?? Infinity));
    time += serviceDuration;
    row = getItem(problem.durations, locationIndex);
  }
  const lastDuration =
    vehicle.endLocationIndex === undefined
      ? 0
      : (row[vehicle.endLocationIndex] ?? UNREACHABLE_DURATION);
  lateness += Math.max(0, time + lastDuration - (vehicle.endTime ?? vehicle.startTime + MAX_TIME));
  return {vehicleIndex, stopIndexes, duration: duration + lastDuration, lateness};
}
