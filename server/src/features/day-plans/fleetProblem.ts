import {zip} from 'es-toolkit';
import {toInstant} from '../../lib/businessTime.ts';
import type {Problem, Vehicle} from '../../solver/problem.ts';
import {getStopBookings} from '../routes/routePlan.ts';
import {MAX_BOOKING_COUNT} from '../routes/routeRules.ts';
import {toSolverInput, toSolverTime} from '../routes/solverProblem.ts';
import type {MeasuredStops} from './measureStops.ts';
import type {PlanInputs} from './planInputs.ts';
import type {FreeVehicle} from './schemas.ts';

export const START_TIME_STEP_SECONDS = 5 * 60;

/** Returns `now` on the solver's clock for `date`. It is negative before that day begins. */
export function getElapsedSeconds(date: string, now: Date): number {
  return Math.ceil((now.getTime() - toInstant(date, '00:00').getTime()) / 1000);
}

/** A vehicle leaves when its shift starts, or at the next five minutes if that has passed. */
function toSolverVehicle(
  {schedule, capacityM3, maxWeightKg, maxStops}: FreeVehicle,
  date: string,
  now: Date,
): Vehicle {
  const nextStartTime =
    Math.ceil(getElapsedSeconds(date, now) / START_TIME_STEP_SECONDS) * START_TIME_STEP_SECONDS;
  return {
    startLocationIndex: 0,
    startTime: Math.max(toSolverTime(date, schedule.start), nextStartTime),
    endTime: toSolverTime(date, schedule.end),
    capacity: {volume: capacityM3, weight: maxWeightKg},
    maxStopCount: Math.min(maxStops, MAX_BOOKING_COUNT),
  };
}

/** Job `i` is booking `i` of `getStopBookings(stops)`. A booking that has a driver keeps that driver. */
export function toFleetProblem(
  {date, vehicles}: PlanInputs,
  {stops, matrix}: MeasuredStops,
  now: Date,
): Problem {
  const input = toSolverInput(date, stops, matrix);
  return {
    ...input,
    objective: 'vehicles_then_duration',
    vehicles: vehicles.map(vehicle => toSolverVehicle(vehicle, date, now)),
    jobs: zip(input.jobs, getStopBookings(stops)).map(([job, {driverId}]) => ({
      ...job,
      vehicleIndex: driverId
        ? vehicles.findIndex(vehicle => vehicle.driverId === driverId)
        : undefined,
    })),
  };
}
