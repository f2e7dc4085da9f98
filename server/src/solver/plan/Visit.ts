/** Stands for an absent deadline. Unlike Infinity, it keeps the search in 32-bit integers. */
export const MAX_TIME = 2 ** 29;
/** Exceeds MAX_TIME, so a route with an unreachable leg is late even if it has no windows. */
export const UNREACHABLE_DURATION = 2 * MAX_TIME;

/**
 * The visits from a route's start, or from a fixed visit, up to the next fixed visit. Limiting its
 * size keeps each fixed visit at its index, and a route without one within `maxStopCount`.
 */
export interface Segment {
  freeSlotCount: number;
}

export interface VisitOptions {
  /** -1 at the start and the end of a route. */
  stopIndex: number;
  locationIndex: number;
  /** The matrix row of `locationIndex`. */
  durations: Int32Array;
  serviceDuration: number;
  windowStart: number;
  windowEnd: number;
}

/** A node of a route's doubly linked list: a stop, or the start or the end of the route. */
export class Visit {
  // A field that starts as undefined loses V8's faster integer representation.
  readonly stopIndex: number = 0;
  readonly locationIndex: number = 0;
  readonly serviceDuration: number = 0;
  readonly windowStart: number = 0;
  readonly windowEnd: number = 0;
  private readonly durations: Int32Array;

  previous: Visit = this;
  next: Visit = this;
  segment: Segment = {freeSlotCount: 0};
  /** The load on departure. */
  volume = 0;
  weight = 0;

  // The schedule, which `updateSchedule` maintains.
  durationToNext = 0;
  departure = 0;
  lateness = 0;
  /** The latest arrival that adds no lateness to this visit or a later one. */
  latestArrival = 0;
  /** The number of visits that gain lateness from any arrival after `latestArrival`. */
  criticalVisitCount = 0;

  constructor(options: VisitOptions) {
    this.stopIndex = options.stopIndex;
    this.locationIndex = options.locationIndex;
    this.serviceDuration = options.serviceDuration;
    this.windowStart = options.windowStart;
    this.windowEnd = options.windowEnd;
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

  /**
   * Returns a lower bound on the lateness that `arrival` adds to this visit and all later ones.
   * It is 0 only if none is added, so it is an exact test of hard windows.
   */
  estimateAddedLateness(arrival: number): number {
    return Math.max(arrival - this.latestArrival, 0) * this.criticalVisitCount;
  }
}
