import type {Job, Objective, Problem, Stop, Vehicle} from '../../src/solver/problem.ts';

const LOCATION_COUNT = 21;
const SECONDS_BETWEEN_LOCATIONS = 60;

interface JobOptions extends Pick<Job, 'load' | 'vehicleIndex'> {
  /** Location index of the pickup. */
  from?: number;
  /** Location index of the drop-off. */
  to?: number;
  /** Applies to each stop of the job. */
  stop?: Partial<Stop>;
}

/** Builds a problem on a straight road with locations a minute apart. Vehicles start at 0. */
export function buildProblem(
  objective: Objective,
  jobOptions: JobOptions[],
  vehicles: Partial<Vehicle>[] = [{}],
): Problem {
  const stops: Stop[] = [];

  function addStop(locationIndex: number | undefined, overrides?: Partial<Stop>) {
    return locationIndex === undefined
      ? null
      : stops.push({locationIndex, serviceDuration: 0, window: null, ...overrides}) - 1;
  }

  const locations = [...Array(LOCATION_COUNT).keys()];
  return {
    objective,
    durations: locations.map(from =>
      locations.map(to => Math.abs(to - from) * SECONDS_BETWEEN_LOCATIONS),
    ),
    stops,
    jobs: jobOptions.map(({from, to, stop, ...job}) => ({
      pickupStopIndex: addStop(from, stop),
      dropoffStopIndex: addStop(to, stop),
      ...job,
    })),
    vehicles: vehicles.map(vehicle => ({startLocationIndex: 0, startTime: 0, ...vehicle})),
  };
}
