import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {buildProblem} from '../../test/solver/buildProblem.ts';
import {generateRouteProblem} from '../../test/solver/problemArbitraries.ts';
import {compareCosts, isValidOrder, simulateRoute} from '../../test/solver/simulateRoute.ts';
import type {Problem} from './problem.ts';
import {solveProblem} from './solveProblem.ts';

const OBJECTIVE = 'lateness_then_duration';

function listPermutations(items: number[]): number[][] {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map(rest => [item, ...rest]),
  );
}

function findOptimalCost(problem: Problem) {
  return listPermutations([...problem.stops.keys()])
    .filter(order => isValidOrder(problem, order))
    .map(order => simulateRoute(problem, order))
    .reduce((best, cost) => (compareCosts(cost, best) < 0 ? cost : best));
}

function solveOrder(problem: Problem) {
  return solveProblem(problem).routes[0]!.stopIndexes;
}

async function checkLongRoutes(assertResult: (problem: Problem) => void) {
  await fc.assert(fc.property(generateRouteProblem(12, 30), assertResult), {seed: 1, numRuns: 20});
}

describe('reordering a route', () => {
  it('equals brute force up to 8 stops', async () => {
    const property = fc.property(generateRouteProblem(1, 8), problem => {
      const order = solveOrder(problem);

      expect(isValidOrder(problem, order)).toBe(true);
      expect(simulateRoute(problem, order)).toEqual(findOptimalCost(problem));
    });

    await fc.assert(property, {seed: 1, numRuns: 200});
  });

  it('keeps every stop, fixed stops at their index and pickups before drop-offs', async () => {
    await checkLongRoutes(problem => {
      expect(isValidOrder(problem, solveOrder(problem))).toBe(true);
    });
  });

  it('never returns a worse order than the current one', async () => {
    await checkLongRoutes(problem => {
      const currentCost = simulateRoute(problem, [...problem.stops.keys()]);

      const cost = simulateRoute(problem, solveOrder(problem));

      expect(compareCosts(cost, currentCost)).toBeLessThanOrEqual(0);
    });
  });

  it('returns the same order for the same problem', async () => {
    await checkLongRoutes(problem => {
      expect(solveOrder(problem)).toEqual(solveOrder(problem));
    });
  });

  it.each([4, 15])('keeps the current order of %i stops if no order is better', stopCount => {
    const problem = buildProblem(OBJECTIVE, Array(stopCount).fill({to: 3}));

    expect(solveOrder(problem)).toEqual([...problem.stops.keys()]);
  });

  it('finds the shortest order of a long route', () => {
    const jobs = Array.from({length: 20}, (_value, index) => ({to: 1 + ((index * 7) % 20)}));

    expect(solveProblem(buildProblem(OBJECTIVE, jobs)).routes).toMatchObject([{duration: 1200}]);
  });

  it('drives further to avoid one second of lateness', () => {
    const problem = buildProblem(OBJECTIVE, [
      {to: 1, stop: {serviceDuration: 1}},
      {to: 10, stop: {window: {start: 0, end: 600}}},
    ]);

    expect(solveProblem(problem).routes).toMatchObject([
      {stopIndexes: [1, 0], duration: 1140, lateness: 0},
    ]);
  });

  it('keeps a stop that cannot be on time, and reports its lateness', () => {
    const startTime = Date.UTC(2050, 0, 1) / 1000;
    const window = {start: startTime, end: startTime + 500};
    const problem = buildProblem(OBJECTIVE, [{to: 10, stop: {window}}], [{startTime}]);

    expect(solveProblem(problem).routes).toMatchObject([{stopIndexes: [0], lateness: 100}]);
  });

  it('avoids a leg that has no path', () => {
    const problem = buildProblem(OBJECTIVE, [{to: 1}, {to: 2}]);
    problem.durations[1]![2] = null;

    expect(solveOrder(problem)).toEqual([1, 0]);
  });
});
