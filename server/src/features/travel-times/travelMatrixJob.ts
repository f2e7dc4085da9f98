import {hash} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {chunk} from 'es-toolkit';
import {fromDrizzle, type PgBoss} from 'pg-boss';
import {RoutingError, type RoutingOptions} from '../../adapters/routing/RoutingEngine.ts';
import type {Queryable} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Coordinates} from '../../lib/geo.ts';
import type {StopFunction} from '../Feature.ts';
import {getLegResults, listPointPairs} from './getLegs.ts';
import {getTravelMatrix} from './getTravelMatrix.ts';
import {toPointKey} from './pointKey.ts';

const QUEUE_NAME = 'travel-matrix';
/** The legs that replace one removed stop, or two in a row. */
const BYPASS_STEPS = [2, 3];
/** Other background routing waits for at most this many legs. */
const LEG_CHUNK_SIZE = 10;

interface TravelMatrixJob extends RoutingOptions {
  points: Coordinates[];
  /** True if `points` are a route's path. The job then stores its bypass legs too. */
  isPath?: boolean;
}

/** A matrix does not depend on the order of its points, but a path does. */
function getJobKey({points, avoidTolls, isPath}: TravelMatrixJob): string {
  const pointKeys = points.map(toPointKey);
  return hash(
    'sha256',
    JSON.stringify([avoidTolls, isPath, isPath ? pointKeys : pointKeys.toSorted()]),
  );
}

/**
 * Queues the computation of the missing cells between the points of each of `jobs`, unless the same
 * job is already waiting. A higher `priority` runs first.
 */
export async function enqueueTravelMatrices(
  database: Queryable,
  jobQueue: PgBoss,
  jobs: (TravelMatrixJob & {priority: number})[],
): Promise<void> {
  if (jobs.length === 0) {
    return;
  }
  await jobQueue.insert(
    QUEUE_NAME,
    jobs.map(({points, avoidTolls, isPath, priority}) => ({
      data: {points: points.map(({lat, lng}) => ({lat, lng})), avoidTolls, isPath},
      priority,
      singletonKey: getJobKey({points, avoidTolls, isPath}),
    })),
    {db: fromDrizzle(database, sql)},
  );
}

async function runJob(
  {database, backgroundRoutingEngine, clock, logger}: Dependencies,
  {points, avoidTolls, isPath}: TravelMatrixJob,
  signal: AbortSignal,
): Promise<void> {
  if (backgroundRoutingEngine.hasFastMatrix) {
    return;
  }
  const dependencies = {database, routingEngine: backgroundRoutingEngine, clock};
  try {
    await getTravelMatrix(dependencies, points, {avoidTolls, signal});
    if (isPath) {
      const pairs = BYPASS_STEPS.flatMap(step => listPointPairs(points, step));
      for (const pairChunk of chunk(pairs, LEG_CHUNK_SIZE)) {
        signal.throwIfAborted();
        await getLegResults(dependencies, pairChunk, {avoidTolls});
      }
    }
  } catch (error) {
    const isPermanent = error instanceof RoutingError && error.code !== 'routing_unavailable';
    if (!isPermanent) {
      throw error;
    }
    logger.info({code: error.code}, 'Travel matrix skipped: a point is unreachable');
  }
}

export async function startTravelMatrixWorker(dependencies: Dependencies): Promise<StopFunction> {
  const {jobQueue} = dependencies;
  const shutdown = new AbortController();
  await jobQueue.createQueue(QUEUE_NAME, {
    policy: 'short',
    retryLimit: 3,
    retryDelay: 30,
    retryBackoff: true,
    deleteAfterSeconds: 3600,
  });
  await jobQueue.work<TravelMatrixJob>(
    QUEUE_NAME,
    {batchSize: 4, burstWhenBatchFull: true, pollingIntervalSeconds: 1},
    async jobs => {
      for (const job of jobs) {
        await runJob(dependencies, job.data, shutdown.signal);
      }
    },
  );
  return () => shutdown.abort();
}
