import {RoutingError} from '../../adapters/routing/RoutingEngine.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Address} from '../../http/schemas.ts';
import type {PlannedStop, StopBooking} from '../routes/routePlan.ts';
import {getLegs} from '../travel-times/getLegs.ts';
import {getTravelMatrix, type TravelMatrix} from '../travel-times/getTravelMatrix.ts';
import {listBookingStops} from './planInputs.ts';

export interface ProgressOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface MeasuredStops {
  stops: PlannedStop[];
  /** Covers the depot, then each stop. */
  matrix: TravelMatrix;
}

/** Resolves to null if `request` fails because a point cannot be reached by road. */
export async function skipUnreachable<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof RoutingError && error.code !== 'routing_unavailable') {
      return null;
    }
    throw error;
  }
}

/** Returns the stops of the bookings that can be reached from the depot, with their travel times. */
export async function measureStops(
  dependencies: Dependencies,
  depot: Address,
  bookings: StopBooking[],
  options: ProgressOptions,
): Promise<MeasuredStops> {
  function listPoints(stops: PlannedStop[]): Address[] {
    return [depot, ...stops.map(stop => stop.address)];
  }
  async function addMatrix(stops: PlannedStop[]): Promise<MeasuredStops> {
    return {
      stops,
      matrix: await getTravelMatrix(dependencies, listPoints(stops), {
        ...options,
        avoidTolls: false,
      }),
    };
  }

  const measuredStops = await skipUnreachable(addMatrix(bookings.flatMap(listBookingStops)));
  if (measuredStops) {
    return measuredStops;
  }
  // One unreachable point fails a whole matrix, so each booking is tried on its own.
  const reachableStops: PlannedStop[] = [];
  for (const stops of bookings.map(listBookingStops)) {
    if (await skipUnreachable(getLegs(dependencies, listPoints(stops), {avoidTolls: false}))) {
      reachableStops.push(...stops);
    }
  }
  return addMatrix(reachableStops);
}
