// The solver's input and output, as plain JSON. Times and durations are whole seconds, and all
// times of a problem share one origin, such as midnight or the epoch.

/** Inclusive bounds on the start of service. A vehicle that arrives early waits. */
export interface TimeWindow {
  start: number;
  end: number;
}

export interface Load {
  volume: number;
  weight: number;
}

export interface Stop {
  /** Row and column of `Problem.durations`. Stops may share a location. */
  locationIndex: number;
  serviceDuration: number;
  window: TimeWindow | null;
  /** Under `lateness_then_duration`, the stop keeps its index in the route. */
  isFixed?: boolean;
}

/** One or two stops that the same vehicle serves, the pickup first. */
export interface Job {
  /** Null if the goods are loaded at the vehicle's start. */
  pickupStopIndex: number | null;
  /** Null if the goods are carried to the end of the route. */
  dropoffStopIndex: number | null;
  load?: Load;
  /** The only vehicle that may take the job. */
  vehicleIndex?: number;
}

/** An omitted limit does not apply. */
export interface Vehicle {
  startLocationIndex: number;
  /** If omitted, the route ends at its last stop. */
  endLocationIndex?: number;
  startTime: number;
  /** The latest end of the route, including service at its last stop. */
  endTime?: number;
  capacity?: Load;
  maxStopCount?: number;
}

/**
 * - `lateness_then_duration` reorders one route. There is one vehicle, and `stops` is in the
 *   current order. Windows are soft, capacity and `maxStopCount` are ignored, every stop is kept,
 *   and the result is never worse than the current order.
 * - `vehicles_then_duration` plans a fleet. Windows and limits are hard. It plans the most jobs,
 *   then uses the fewest vehicles, then drives the least.
 * - `duration` is the same, with no preference for fewer vehicles.
 */
export type Objective = 'lateness_then_duration' | 'vehicles_then_duration' | 'duration';

export interface Problem {
  objective: Objective;
  /** Driving time as `durations[from][to]`, or null if there is no path. */
  durations: (number | null)[][];
  /** Each stop belongs to exactly one job. */
  stops: Stop[];
  jobs: Job[];
  vehicles: Vehicle[];
  seed?: number;
}

export interface SolvedRoute {
  vehicleIndex: number;
  stopIndexes: number[];
  /** Driving time, without service or waiting. An unavoidable leg with no path adds 2^30. */
  duration: number;
  /** Sum of the times by which each service starts after its window. */
  lateness: number;
}

export interface Solution {
  /** One route for each vehicle that has a stop, in vehicle order. */
  routes: SolvedRoute[];
  unplannedJobIndexes: number[];
}
