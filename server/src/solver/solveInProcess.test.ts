import childProcess from 'node:child_process';
import {afterEach, describe, expect, it, vi} from 'vitest';
import {buildProblem} from '../../test/solver/buildProblem.ts';
import {solveProblem} from './solveProblem.ts';
import {closeSolverProcesses, solveInProcess, SolverError} from './solveInProcess.ts';

const smallProblem = buildProblem('vehicles_then_duration', [{to: 2}, {to: 1}]);
const largeProblem = buildProblem('vehicles_then_duration', Array(200).fill({from: 1, to: 2}));

afterEach(async () => {
  vi.restoreAllMocks();
  await closeSolverProcesses();
});

describe('solveInProcess', () => {
  it('returns the same solution as solveProblem', async () => {
    expect(await solveInProcess(smallProblem)).toEqual(solveProblem(smallProblem));
  });

  it('reports rising progress that ends at 1', async () => {
    const fractions: number[] = [];

    await solveInProcess(smallProblem, {onProgress: fraction => fractions.push(fraction)});

    expect(fractions[0]).toBeLessThan(0.1);
    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  it('rejects with the reason of an abort', async () => {
    const controller = new AbortController();
    const reason = new Error('Cancelled');

    const result = solveInProcess(largeProblem, {
      signal: controller.signal,
      onProgress: () => controller.abort(reason),
    });

    await expect(result).rejects.toBe(reason);
  });

  it('reports a timeout, and then solves the next problem', async () => {
    await expect(solveInProcess(largeProblem, {timeoutMs: 1})).rejects.toThrow(
      /400 stops.*timed out/,
    );

    expect(await solveInProcess(smallProblem)).toEqual(solveProblem(smallProblem));
  });

  it('reports a crash, and then solves the next problem', async () => {
    const fork = vi.spyOn(childProcess, 'fork');

    const result = solveInProcess(largeProblem, {
      onProgress: () => fork.mock.results[0]!.value.kill('SIGKILL'),
    });

    await expect(result).rejects.toThrow(SolverError);
    expect(await solveInProcess(smallProblem)).toEqual(solveProblem(smallProblem));
  });

  it('reports why a problem is invalid', async () => {
    await expect(solveInProcess({...smallProblem, jobs: []})).rejects.toThrow(
      'stopIndex 0 belongs to 0 jobs',
    );
  });
});
