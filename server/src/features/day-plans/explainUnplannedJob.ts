import {getItem} from '../../solver/plan/getItem.ts';
import type {Job, Problem, Vehicle} from '../../solver/problem.ts';
import type {UnplannedBooking} from './schemas.ts';

function canCarry({capacity}: Vehicle, {load}: Job): boolean {
  return !capacity || !load || (load.volume <= capacity.volume && load.weight <= capacity.weight);
}

/** Returns true if `vehicle`, with no other work, could finish `job` within its window and shift. */
function canServeInTime({stops, durations}: Problem, vehicle: Vehicle, job: Job): boolean {
  let time = vehicle.startTime;
  let locationIndex = vehicle.startLocationIndex;
  for (const stopIndex of [job.pickupStopIndex, job.dropoffStopIndex].filter(
    index => index !== null,
  )) {
    const stop = getItem(stops, stopIndex);
    time = Math.max(
      time + (durations[locationIndex]?.[stop.locationIndex] ?? Infinity),
      stop.window?.start ?? 0,
    );
    if (stop.window && time > stop.window.end) {
      return false;
    }
    time += stop.serviceDuration;
    locationIndex = stop.locationIndex;
  }
  return time <= (vehicle.endTime ?? Infinity);
}

export function explainUnplannedJob(problem: Problem, job: Job): UnplannedBooking['reason'] {
  const carriers = problem.vehicles.filter(
    (vehicle, index) => (job.vehicleIndex ?? index) === index && canCarry(vehicle, job),
  );
  if (carriers.length === 0) {
    return 'too_large';
  }
  return carriers.some(vehicle => canServeInTime(problem, vehicle, job))
    ? 'no_room'
    : 'outside_hours';
}
