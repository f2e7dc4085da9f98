import type {TimeWindow} from '../problem.ts';

/** Stands for an absent deadline. Unlike Infinity, it keeps the search in 32-bit integers. */
export const MAX_TIME = 2 ** 29;
/** Exceeds MAX_TIME, so a route with an unreachable leg is late even if it has no windows. */
export const UNREACHABLE_DURATION = 2 * MAX_TIME;

export interface VisitOptions {
  /** -1 at the start and the end of a route. */
  stopIndex: number;
  locationIndex: number;
  /** The matrix row of `locationIndex`. */
  durations: Int32Array;
  serviceDuration: number;
  window: TimeWindow;
  isFixed: boolean;
}

/** A node of a route's doubly linked list: a stop, or the start or the end of the route. */
export class Visit {
  readonly stopIndex: number = 0;
  readonly locationIndex: number = 0;
  readonly serviceDuration: number = 0;
  readonly windowStart: number = 0;
  readonly windowEnd: number = 0;
  readonly isFixed: boolean;
  private readonly durations: Int32Array;

  // The route maintains the remaining fields.
  previous: Visit = this;
  next: Visit = this;
  durationToNext = 0;
  departure = 0;
  lateness = 0;
  /** The latest arrival that adds no lateness to this visit or a later one. */
  latestArrival = 0;
  /** The load on departure. */
  volume = 0;
  weight = 0;

  constructor(options: VisitOptions) {
    this.stopIndex = options.stopIndex;
    this.locationIndex = options.locationIndex;
    this.serviceDuration = options.serviceDuration;
    this.windowStart = options.window.start;
    this.windowEnd = options.window.end;
    this.isFixed = options.isFixed;
    this.durations = options.durations;
  }

  getDurationTo(other: Visit): number {
    return this.durations[other.locationIndex] ?? UNREACHABLE_DURATION;
  }

  getDeparture(arrival: number): number {
    return Math.max(arrival, this.windowStart) + this.serviceDuration;
  }

  getLateness(arrival: number): number {
    return Math.max(arrival - this.windowEnd, 0);
  }
}
