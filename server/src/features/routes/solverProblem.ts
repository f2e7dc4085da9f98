import {toInstant} from '../../lib/businessTime.ts';
import type {Job, Problem, Stop} from '../../solver/problem.ts';
import type {TravelMatrix} from '../travel-times/getTravelMatrix.ts';
import {getFinishedStopIds} from './getFinishedStopIds.ts';
import {getServiceMinutes, type PlannedStop, type RoutePlan} from './routePlan.ts';

/** Returns the seconds that elapse from midnight to `time` on `date`, across a clock change too. */
export function toSolverTime(date: string, time: string): number {
  return (toInstant(date, time).getTime() - toInstant(date, '00:00').getTime()) / 1000;
}

function toSolverStop(date: string, stop: PlannedStop, stopIndex: number): Stop {
  const {windowStart, windowEnd} = stop;
  return {
    locationIndex: stopIndex + 1,
    serviceDuration: getServiceMinutes(stop) * 60,
    window:
      windowStart && windowEnd
        ? {start: toSolverTime(date, windowStart), end: toSolverTime(date, windowEnd)}
        : null,
  };
}

function toSolverJobs(stops: PlannedStop[]): Job[] {
  const jobs = new Map<string, Job>();
  for (const [stopIndex, {id, kind, booking}] of stops.entries()) {
    const jobId = booking?.id ?? id;
    const job = jobs.get(jobId) ?? {
      pickupStopIndex: null,
      dropoffStopIndex: null,
      load: {volume: booking?.totalVolumeM3 ?? 0, weight: booking?.totalWeightKg ?? 0},
    };
    jobs.set(jobId, {...job, [`${kind}StopIndex`]: stopIndex});
  }
  return [...jobs.values()];
}

/**
 * Converts `stops`, keeping their indexes. Jobs are in the order of their first stop. `matrix` covers
 * the origin and then each stop, as `getPathPoints` lists them.
 */
export function toSolverInput(
  date: string,
  stops: PlannedStop[],
  matrix: TravelMatrix,
): Pick<Problem, 'durations' | 'stops' | 'jobs'> {
  return {
    durations: matrix.map(row => row.map(cost => cost && Math.round(cost.durationSeconds))),
    stops: stops.map((stop, index) => toSolverStop(date, stop, index)),
    jobs: toSolverJobs(stops),
  };
}

/** Returns the problem of reordering `plan` with its first, last and finished stops fixed. */
export function toRouteProblem({date, startTime, stops}: RoutePlan, matrix: TravelMatrix): Problem {
  const input = toSolverInput(date, stops, matrix);
  const finishedStopIds = getFinishedStopIds(stops);
  const fixedFlags = stops.map(
    (stop, index) => index === 0 || index === stops.length - 1 || finishedStopIds.has(stop.id),
  );
  return {
    ...input,
    objective: 'lateness_then_duration',
    stops: input.stops.map((stop, index) => ({...stop, isFixed: fixedFlags[index]})),
    vehicles: [{startLocationIndex: 0, startTime: toSolverTime(date, startTime)}],
  };
}
