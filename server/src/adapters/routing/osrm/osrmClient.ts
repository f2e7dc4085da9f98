import type {Coordinates} from '../../../lib/geo.ts';
import {RoutingError} from '../RoutingEngine.ts';

export interface OsrmRoute {
  /** Metres. */
  distance: number;
  /** Seconds. */
  duration: number;
  geometry: string;
}

/** `distance` is the metres from the requested location to the road. */
export interface OsrmWaypoint {
  distance: number;
}

interface OsrmResponses {
  route: {routes: [OsrmRoute]; waypoints: OsrmWaypoint[]};
  table: {
    durations: (number | null)[][];
    distances: (number | null)[][];
    sources: OsrmWaypoint[];
    destinations: OsrmWaypoint[];
  };
  match: {matchings: OsrmRoute[]};
}

export type OsrmClient = <Service extends keyof OsrmResponses>(
  service: Service,
  points: Coordinates[],
  options: Record<string, string>,
) => Promise<OsrmResponses[Service]>;

const UNROUTABLE_CODES = ['NoRoute', 'NoTable', 'NoMatch', 'NoSegment'];

async function fetchJson(url: string, timeoutMs: number): Promise<unknown> {
  try {
    const response = await fetch(url, {signal: AbortSignal.timeout(timeoutMs)});
    return await response.json();
  } catch (cause) {
    throw new RoutingError('routing_unavailable', 'The OSRM server did not answer', {cause});
  }
}

export function createOsrmClient(baseUrl: string, timeoutMs: number): OsrmClient {
  return async (service, points, options) => {
    const coordinates = points.map(({lat, lng}) => `${lng.toFixed(6)},${lat.toFixed(6)}`).join(';');
    const query = new URLSearchParams({...options, generate_hints: 'false'}).toString();
    const url = `${baseUrl.replace(/\/+$/, '')}/${service}/v1/driving/${coordinates}?${query}`;
    const body = (await fetchJson(url, timeoutMs)) as OsrmResponses[typeof service] & {
      code: string;
    };
    if (body.code !== 'Ok') {
      const errorCode = UNROUTABLE_CODES.includes(body.code)
        ? 'no_road_path'
        : 'routing_unavailable';
      throw new RoutingError(errorCode, `OSRM's ${service} service answered ${body.code}`);
    }
    return body;
  };
}
