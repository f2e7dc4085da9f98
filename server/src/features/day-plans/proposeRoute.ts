import {round, sumBy, zip} from 'es-toolkit';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessTime, toInstant} from '../../lib/businessTime.ts';
import {decodePolyline, encodePolyline} from '../../lib/geo.ts';
import {calculateLoad} from '../bookings/calculateLoad.ts';
import {calculateEtas} from '../routes/etas.ts';
import {
  getPathPoints,
  getServiceMinutes,
  getStopBookings,
  type PlannedStop,
  type StopKind,
} from '../routes/routePlan.ts';
import {toSolverTime} from '../routes/solverProblem.ts';
import {getLegs} from '../travel-times/getLegs.ts';
import {START_TIME_STEP_SECONDS} from './fleetProblem.ts';
import type {PlanInputs} from './planInputs.ts';
import type {FreeVehicle, ProposedRoute} from './schemas.ts';

interface SolvedRun {
  vehicle: FreeVehicle;
  earliestStartSeconds: number;
  stops: PlannedStop[];
}

function calculatePeakLoad(
  stops: PlannedStop[],
): Pick<ProposedRoute, 'peakVolumeM3' | 'peakWeightKg'> {
  const route = {id: 'proposed', stopCount: stops.length};
  function findSeq(bookingId: string, kind: StopKind): number | null {
    const index = stops.findIndex(stop => stop.booking?.id === bookingId && stop.kind === kind);
    return index === -1 ? null : index + 1;
  }
  const cargo = getStopBookings(stops).map(booking => ({
    routeId: route.id,
    volumeM3: booking.totalVolumeM3,
    weightKg: booking.totalWeightKg,
    pickupSeq: findSeq(booking.id, 'pickup'),
    dropoffSeq: findSeq(booking.id, 'dropoff'),
  }));
  return calculateLoad(cargo, [route]);
}

/** The route leaves as late as it can while reaching its first stop as the window opens. */
function getDeparture(
  date: string,
  {earliestStartSeconds, stops}: SolvedRun,
  firstLegSeconds: number,
): Date {
  const latestStartSeconds = toSolverTime(date, stops[0]?.windowStart ?? '00:00') - firstLegSeconds;
  const roundedStartSeconds =
    Math.floor(latestStartSeconds / START_TIME_STEP_SECONDS) * START_TIME_STEP_SECONDS;
  return new Date(
    toInstant(date, '00:00').getTime() + Math.max(earliestStartSeconds, roundedStartSeconds) * 1000,
  );
}

export async function proposeRoute(
  dependencies: Dependencies,
  {date, depotAddress}: PlanInputs,
  run: SolvedRun,
): Promise<ProposedRoute> {
  const {vehicle, stops} = run;
  const legs = await getLegs(dependencies, getPathPoints({depotAddress, stops}), {
    avoidTolls: false,
  });
  const departure = getDeparture(date, run, legs[0]?.durationSeconds ?? 0);
  const timedStops = zip(stops, legs).map(([stop, leg]) => ({
    ...stop,
    travelSeconds: leg.durationSeconds,
    serviceMinutes: getServiceMinutes(stop),
  }));
  return {
    vehicle,
    startTime: toBusinessTime(departure),
    distanceKm: round(sumBy(legs, leg => leg.distanceMetres) / 1000, 1),
    polyline: encodePolyline(legs.flatMap(leg => decodePolyline(leg.polyline))),
    ...calculatePeakLoad(stops),
    stops: zip(stops, calculateEtas(date, departure, timedStops)).flatMap(
      ([{booking, ...stop}, eta]) =>
        booking
          ? {
              ...stop,
              eta: toBusinessTime(eta),
              bookingId: booking.id,
              bookingUpdatedAt: booking.updatedAt.toISOString(),
              ref: booking.ref,
              customerName: booking.customerName,
            }
          : [],
    ),
  };
}
