import {countBy} from 'es-toolkit';
import type {Job, Problem} from './problem.ts';

function getJobStopIndexes({pickupStopIndex, dropoffStopIndex}: Job): number[] {
  return [pickupStopIndex, dropoffStopIndex].filter(stopIndex => stopIndex !== null);
}

function validateCurrentOrder({jobs, vehicles}: Problem): void {
  if (vehicles.length !== 1) {
    throw new RangeError(`lateness_then_duration requires 1 vehicle, not ${vehicles.length}`);
  }
  for (const {pickupStopIndex, dropoffStopIndex} of jobs) {
    if (
      pickupStopIndex !== null &&
      dropoffStopIndex !== null &&
      pickupStopIndex > dropoffStopIndex
    ) {
      throw new RangeError(
        `pickupStopIndex ${pickupStopIndex} is after dropoffStopIndex ${dropoffStopIndex}`,
      );
    }
  }
}

/** Throws a RangeError for a problem whose solution would lose, repeat or misorder a stop. */
export function validateProblem(problem: Problem): void {
  const jobCounts = countBy(problem.jobs.flatMap(getJobStopIndexes), stopIndex => stopIndex);
  for (const stopIndex of problem.stops.keys()) {
    const jobCount = jobCounts[stopIndex] ?? 0;
    if (jobCount !== 1) {
      throw new RangeError(`stopIndex ${stopIndex} belongs to ${jobCount} jobs, expected 1`);
    }
  }
  if (problem.objective === 'lateness_then_duration') {
    validateCurrentOrder(problem);
  }
}
