import type {Coordinates} from '../../lib/geo.ts';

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
