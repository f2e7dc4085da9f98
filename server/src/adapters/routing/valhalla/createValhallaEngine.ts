import type {Coordinates} from '../../../lib/geo.ts';
import {closeProcessPool, createProcessPool, runProcessTask} from '../../../lib/processPool.ts';
import {
  createNoRoadNearbyError,
  isUnroutable,
  RoutingError,
  type RoutingEngine,
  type RoutingPriority,
} from '../RoutingEngine.ts';
import {
  toCosting,
  toLeg,
  toLocation,
  type ValhallaAction,
  type ValhallaResponses,
} from './valhallaProtocol.ts';
import type {ValhallaTask} from './valhallaWorker.ts';

const PROCESS_COUNT = 2;
const TIMEOUTS_MS: Record<ValhallaAction, number> = {
  route: 15_000,
  locate: 15_000,
  traceRoute: 30_000,
  matrix: 120_000,
};
const TRACE_BREAKAGE_DISTANCE_METRES = 5000;
/** Valhalla's messages for locations that cannot be joined by road. The addon reports no error code. */
const UNROUTABLE_MESSAGE =
  /No suitable edges|No path could be found|unconnected regions|exceeds the max distance|failed to find|failed to snap|Cannot reach|No data found/i;

export function createValhallaEngine(
  tilesDirectory: string,
  priority: RoutingPriority,
): RoutingEngine {
  const pool = createProcessPool({
    parentUrl: import.meta.url,
    workerName: 'valhallaWorker',
    maxProcessCount: PROCESS_COUNT,
  });

  async function runAction<Action extends ValhallaAction>(
    action: Action,
    request: object,
  ): Promise<ValhallaResponses[Action]> {
    const input: ValhallaTask = {tilesDirectory, priority, action, request};
    const task = {method: 'runTask', input, timeoutMs: TIMEOUTS_MS[action]};
    try {
      return (await runProcessTask(pool, task)) as ValhallaResponses[Action];
    } catch (cause) {
      if (cause instanceof Error && UNROUTABLE_MESSAGE.test(cause.message)) {
        throw new RoutingError('no_road_path', 'No road joins the locations', {cause});
      }
      throw new RoutingError('routing_unavailable', `The routing engine failed on ${action}`, {
        cause,
      });
    }
  }

  /** Rethrows `error`, as `no_road_nearby` if one of `points` is off the road network. */
  async function diagnoseFailure(error: unknown, points: Coordinates[]): Promise<never> {
    if (!isUnroutable(error)) {
      throw error;
    }
    const locations = await runAction('locate', {
      costing: 'auto',
      locations: points.map(toLocation),
    });
    const point = points.find((_point, index) => !locations[index]?.edges?.length);
    throw point ? createNoRoadNearbyError(point) : error;
  }

  return {
    async getLeg(from, to, options) {
      const request = {
        ...toCosting(options),
        locations: [from, to].map(toLocation),
        directions_type: 'none',
      };
      const {trip} = await runAction('route', request).catch((error: unknown) =>
        diagnoseFailure(error, [from, to]),
      );
      // Valhalla's exclusion still permits a toll road at either end of the path.
      if (options.avoidTolls && trip.summary.has_toll) {
        throw new RoutingError('no_road_path', 'Only a toll road joins the locations');
      }
      return toLeg(trip);
    },

    async getMatrix(sources, targets, options) {
      const request = {
        ...toCosting(options),
        sources: sources.map(toLocation),
        targets: targets.map(toLocation),
      };
      const response = await runAction('matrix', request).catch((error: unknown) =>
        diagnoseFailure(error, [...sources, ...targets]),
      );
      return response.sources_to_targets.map(row =>
        row.map(({distance, time}) =>
          distance === null || time === null
            ? null
            : {distanceMetres: Math.round(distance * 1000), durationSeconds: time},
        ),
      );
    },

    async matchTrace(points) {
      try {
        const {trip, alternates = []} = await runAction('traceRoute', {
          costing: 'auto',
          shape: points.map(({lat, lng}) => ({lat, lon: lng})),
          shape_match: 'map_snap',
          directions_type: 'none',
          trace_options: {breakage_distance: TRACE_BREAKAGE_DISTANCE_METRES},
        });
        return [trip, ...alternates.map(alternate => alternate.trip)].map(toLeg);
      } catch (error) {
        if (isUnroutable(error)) {
          return [];
        }
        throw error;
      }
    },

    close: () => closeProcessPool(pool),
  };
}
