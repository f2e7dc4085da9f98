import {chunk, range, windowed} from 'es-toolkit';
import type {Coordinates} from '../../../lib/geo.ts';
import {
  createNoRoadNearbyError,
  isUnroutable,
  MAX_ROAD_DISTANCE_METRES,
  type Leg,
  type RoutingEngine,
  type RoutingOptions,
  type TracePoint,
  type TravelCost,
} from '../RoutingEngine.ts';
import {
  createOsrmClient,
  type OsrmClient,
  type OsrmRoute,
  type OsrmWaypoint,
} from './osrmClient.ts';

const DEFAULT_TIMEOUT_MS = 15_000;
/** The defaults of osrm-routed's --max-table-size and --max-matching-size. */
const MAX_TABLE_SIZE = 100;
const MAX_MATCHING_SIZE = 100;
const GPS_ERROR_METRES = 15;

type Matrix = (TravelCost | null)[][];

function toExclusion({avoidTolls}: RoutingOptions): Record<string, string> {
  return avoidTolls ? {exclude: 'toll'} : {};
}

function toLeg({distance, duration, geometry}: OsrmRoute): Leg {
  return {
    distanceMetres: Math.round(distance),
    durationSeconds: Math.round(duration),
    polyline: geometry,
  };
}

/** OSRM snaps a point to the nearest road however far away it is. */
function assertPointsAreOnRoads(points: Coordinates[], waypoints: OsrmWaypoint[]): void {
  const point =
    points[waypoints.findIndex(waypoint => waypoint.distance > MAX_ROAD_DISTANCE_METRES)];
  if (point) {
    throw createNoRoadNearbyError(point);
  }
}

async function getTable(
  requestOsrm: OsrmClient,
  sources: Coordinates[],
  targets: Coordinates[],
  options: RoutingOptions,
): Promise<Matrix> {
  const points = [...sources, ...targets];
  const table = await requestOsrm('table', points, {
    ...toExclusion(options),
    sources: range(sources.length).join(';'),
    destinations: range(sources.length, points.length).join(';'),
    annotations: 'duration,distance',
  });
  assertPointsAreOnRoads(points, [...table.sources, ...table.destinations]);
  return table.durations.map((row, rowIndex) =>
    row.map((duration, columnIndex) => {
      const distance = table.distances[rowIndex]?.[columnIndex] ?? null;
      return duration === null || distance === null
        ? null
        : {distanceMetres: Math.round(distance), durationSeconds: Math.round(duration)};
    }),
  );
}

async function matchSection(requestOsrm: OsrmClient, points: TracePoint[]): Promise<Leg[]> {
  try {
    const {matchings} = await requestOsrm('match', points, {
      overview: 'full',
      radiuses: points.map(() => GPS_ERROR_METRES).join(';'),
    });
    return matchings.map(toLeg);
  } catch (error) {
    if (isUnroutable(error)) {
      return [];
    }
    throw error;
  }
}

export function createOsrmEngine(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): RoutingEngine {
  const requestOsrm = createOsrmClient(baseUrl, timeoutMs);
  return {
    hasFastMatrix: true,

    async getLeg(from, to, options) {
      const {routes, waypoints} = await requestOsrm('route', [from, to], {
        ...toExclusion(options),
        overview: 'full',
      });
      assertPointsAreOnRoads([from, to], waypoints);
      return toLeg(routes[0]);
    },

    async getMatrix(sources, targets, options) {
      const matrix: Matrix = [];
      for (const sourceBlock of chunk(sources, MAX_TABLE_SIZE)) {
        const tables = await Promise.all(
          chunk(targets, MAX_TABLE_SIZE).map(targetBlock =>
            getTable(requestOsrm, sourceBlock, targetBlock, options),
          ),
        );
        matrix.push(
          ...sourceBlock.map((_source, rowIndex) => tables.flatMap(table => table[rowIndex] ?? [])),
        );
      }
      return matrix;
    },

    async matchTrace(points) {
      // Consecutive sections share a point, so that their paths meet.
      const sections = windowed(points, MAX_MATCHING_SIZE, MAX_MATCHING_SIZE - 1, {
        partialWindows: true,
      });
      const legs: Leg[] = [];
      for (const section of sections.filter(({length}) => length > 1)) {
        legs.push(...(await matchSection(requestOsrm, section)));
      }
      return legs;
    },

    close: () => Promise.resolve(),
  };
}
