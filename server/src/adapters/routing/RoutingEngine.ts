import type {Coordinates} from '../../lib/geo.ts';

/** A point further than this from any road is refused. */
export const MAX_ROAD_DISTANCE_METRES = 400;

export type RoutingPriority = 'interactive' | 'background';

export interface RoutingOptions {
  /** A hard exclusion, not a preference. */
  avoidTolls: boolean;
}

export interface TravelCost {
  distanceMetres: number;
  durationSeconds: number;
}

export interface Leg extends TravelCost {
  polyline: string;
}

export interface TracePoint extends Coordinates {
  at: Date;
}

/** Road distances, times and paths. Every failure is a RoutingError. */
export interface RoutingEngine {
  /** True if computing a matrix is faster than reading a stored one. */
  hasFastMatrix?: boolean;
  getLeg(from: Coordinates, to: Coordinates, options: RoutingOptions): Promise<Leg>;
  /** Returns one row per source and one cell per target. A cell is null if there is no path. */
  getMatrix(
    sources: Coordinates[],
    targets: Coordinates[],
    options: RoutingOptions,
  ): Promise<(TravelCost | null)[][]>;
  /** Matches GPS points to roads, and returns one leg per continuous section. */
  matchTrace(points: TracePoint[]): Promise<Leg[]>;
  close(): Promise<void>;
}

type RoutingErrorCode = 'no_road_nearby' | 'no_road_path' | 'routing_unavailable';

export class RoutingError extends Error {
  readonly code: RoutingErrorCode;
  /** For `no_road_nearby`: the caller's own point object. */
  readonly point: Coordinates | undefined;

  constructor(
    code: RoutingErrorCode,
    message: string,
    options: ErrorOptions & {point?: Coordinates} = {},
  ) {
    super(message, options);
    this.name = 'RoutingError';
    this.code = code;
    this.point = options.point;
  }
}

export function createNoRoadNearbyError(point: Coordinates): RoutingError {
  const message = `No road within ${MAX_ROAD_DISTANCE_METRES} m of ${point.lat}, ${point.lng}`;
  return new RoutingError('no_road_nearby', message, {point});
}

export function isUnroutable(error: unknown): boolean {
  return error instanceof RoutingError && error.code === 'no_road_path';
}
