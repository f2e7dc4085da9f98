import {decodePolyline, encodePolyline, type Coordinates} from '../../../lib/geo.ts';
import {MAX_ROAD_DISTANCE_METRES, type Leg, type RoutingOptions} from '../RoutingEngine.ts';

interface Trip {
  legs: {shape: string}[];
  /** Kilometres and seconds. */
  summary: {length: number; time: number; has_toll: boolean};
}

/** The parts of each action's response that are read. */
export interface ValhallaResponses {
  route: {trip: Trip};
  traceRoute: {trip: Trip; alternates?: {trip: Trip}[]};
  matrix: {sources_to_targets: {distance: number | null; time: number | null}[][]};
  locate: {edges: unknown[] | null}[];
}

export type ValhallaAction = keyof ValhallaResponses;

/** The filter keeps an address from snapping to a motorway or tunnel that passes it. */
export function toLocation({lat, lng}: Coordinates): object {
  return {
    lat,
    lon: lng,
    search_cutoff: MAX_ROAD_DISTANCE_METRES,
    search_filter: {
      exclude_tunnel: true,
      exclude_bridge: true,
      exclude_ramp: true,
      max_road_class: 'trunk',
    },
  };
}

export function toCosting({avoidTolls}: RoutingOptions): object {
  return {costing: 'auto', costing_options: {auto: {exclude_tolls: avoidTolls}}};
}

export function toLeg({legs, summary}: Trip): Leg {
  return {
    distanceMetres: Math.round(summary.length * 1000),
    durationSeconds: Math.round(summary.time),
    polyline: encodePolyline(legs.flatMap(leg => decodePolyline(leg.shape, 6))),
  };
}
