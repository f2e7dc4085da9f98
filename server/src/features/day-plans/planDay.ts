import type {Dependencies} from '../../dependencies.ts';
import {getItem} from '../../solver/plan/getItem.ts';
import {solveInProcess} from '../../solver/solveInProcess.ts';
import {getStopBookings, type StopBooking} from '../routes/routePlan.ts';
import {explainUnplannedJob} from './explainUnplannedJob.ts';
import {toFleetProblem} from './fleetProblem.ts';
import {measureStops, type ProgressOptions} from './measureStops.ts';
import type {PlanInputs} from './planInputs.ts';
import {proposeRoute} from './proposeRoute.ts';
import type {DayPlanPreview, UnplannedBooking} from './schemas.ts';

/** Shares of the progress bar. The remainder is for the road paths. */
const MATRIX_SHARE = 0.4;
const SOLVER_SHARE = 0.5;

/** Divides the bookings among the vehicles. It changes no booking or route. */
export async function planDay(
  dependencies: Dependencies,
  inputs: PlanInputs,
  {signal, onProgress}: ProgressOptions,
): Promise<DayPlanPreview> {
  const {bookings, vehicles, depotAddress} = inputs;
  const candidates = bookings.filter(
    ({driverId}) => !driverId || vehicles.some(vehicle => vehicle.driverId === driverId),
  );
  const measured = await measureStops(dependencies, depotAddress, candidates, {
    signal,
    onProgress: fraction => onProgress(fraction * MATRIX_SHARE),
  });
  const problem = toFleetProblem(inputs, measured, dependencies.clock.now());
  const solution = await solveInProcess(problem, {
    signal,
    onProgress: fraction => onProgress(MATRIX_SHARE + fraction * SOLVER_SHARE),
  });

  const routes = await Promise.all(
    solution.routes.map(({vehicleIndex, stopIndexes}) =>
      proposeRoute(dependencies, inputs, {
        vehicle: getItem(vehicles, vehicleIndex),
        earliestStartSeconds: getItem(problem.vehicles, vehicleIndex).startTime,
        stops: stopIndexes.map(stopIndex => getItem(measured.stops, stopIndex)),
      }),
    ),
  );

  const jobBookings = getStopBookings(measured.stops);
  function getReason(booking: StopBooking): UnplannedBooking['reason'] {
    const job = problem.jobs[jobBookings.indexOf(booking)];
    if (job) {
      return explainUnplannedJob(problem, job);
    }
    return candidates.includes(booking) ? 'unreachable' : 'driver_not_chosen';
  }
  const plannedIds = new Set(routes.flatMap(route => route.stops.map(stop => stop.bookingId)));
  const unplanned = bookings
    .filter(booking => !plannedIds.has(booking.id))
    .map(booking => ({
      id: booking.id,
      ref: booking.ref,
      customerName: booking.customerName,
      reason: getReason(booking),
    }));

  return {bookingCount: bookings.length, depot: depotAddress, routes, unplanned};
}
