import type {Pool} from 'workerpool';
import {closeProcessPool, createProcessPool, runProcessTask} from '../lib/processPool.ts';
import type {Problem, Solution} from './problem.ts';

const DEFAULT_TIMEOUT_MS = 120_000;

export interface SolveOptions {
  /** Receives the completed fraction of the search, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** The solver refused the problem, timed out or crashed. */
export class SolverError extends Error {
  override name = 'SolverError';
}

function createSolverPool(): Pool {
  return createProcessPool({
    parentUrl: import.meta.url,
    workerName: 'solverWorker',
    maxProcessCount: 2,
  });
}

// Separate pools, so that reordering one route never waits for a fleet plan.
const routePool = createSolverPool();
const fleetPool = createSolverPool();

/** Solves `problem` in a child process. Rejects with `signal.reason` or a SolverError. */
export async function solveInProcess(
  problem: Problem,
  {onProgress, signal, timeoutMs = DEFAULT_TIMEOUT_MS}: SolveOptions = {},
): Promise<Solution> {
  const pool = problem.objective === 'lateness_then_duration' ? routePool : fleetPool;
  const task = {method: 'runTask', input: problem, timeoutMs, signal, onProgress};
  try {
    return (await runProcessTask(pool, task)) as Solution;
  } catch (cause) {
    signal?.throwIfAborted();
    throw new SolverError(`The solver failed on ${problem.stops.length} stops: ${String(cause)}`, {
      cause,
    });
  }
}

/** Ends the child processes, which otherwise keep this process alive. A later solve starts new ones. */
export async function closeSolverProcesses(): Promise<void> {
  await Promise.all([routePool, fleetPool].map(closeProcessPool));
}
