import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {buildProblem} from '../../test/solver/buildProblem.ts';
import {findViolations} from '../../test/solver/findViolations.ts';
import {generateFleetProblem} from '../../test/solver/problemArbitraries.ts';
import {solveProblem} from './solveProblem.ts';

const OBJECTIVE = 'vehicles_then_duration';

function buildLoad(volume: number) {
  return {volume, weight: 0};
}

describe('planning a fleet', () => {
  it('breaks no constraint and loses no job', async () => {
    const property = fc.property(generateFleetProblem(), problem => {
      expect(findViolations(problem, solveProblem(problem))).toEqual([]);
    });

    await fc.assert(property, {seed: 1, numRuns: 100});
  });

  it('returns the same plan for the same problem', async () => {
    const property = fc.property(generateFleetProblem(), problem => {
      expect(solveProblem(problem)).toEqual(solveProblem(problem));
    });

    await fc.assert(property, {seed: 1, numRuns: 10});
  });

  it.each([
    {objective: OBJECTIVE, expectedDurations: [900]},
    {objective: 'duration', expectedDurations: [300, 300]},
  ] as const)(
    'trades vehicles against driving under $objective',
    ({objective, expectedDurations}) => {
      const vehicle = {startLocationIndex: 10};
      const problem = buildProblem(objective, [{to: 5}, {to: 15}], [vehicle, vehicle]);

      expect(solveProblem(problem).routes.map(route => route.duration)).toEqual(expectedDurations);
    },
  );

  it('uses another vehicle rather than leave a job unplanned', () => {
    const problem = buildProblem(OBJECTIVE, [{to: 1}, {to: 20}], Array(2).fill({maxStopCount: 1}));

    expect(solveProblem(problem).unplannedJobIndexes).toEqual([]);
  });

  it('plans two distant small jobs rather than one near large job', () => {
    const jobs = [
      {to: 1, load: buildLoad(2)},
      {to: 19, load: buildLoad(1)},
      {to: 20, load: buildLoad(1)},
    ];

    const solution = solveProblem(buildProblem(OBJECTIVE, jobs, [{capacity: buildLoad(2)}]));

    expect(solution.unplannedJobIndexes).toEqual([0]);
  });

  it('chooses the one vehicle that can carry everything', () => {
    const jobs = Array.from({length: 18}, (_value, to) => ({to, load: buildLoad(1)}));
    const vehicles = [6, 6, 12, 18, 6, 12].map(volume => ({capacity: buildLoad(volume)}));

    expect(solveProblem(buildProblem(OBJECTIVE, jobs, vehicles)).routes).toMatchObject([
      {vehicleIndex: 3},
    ]);
  });

  it('adds other jobs to the vehicle that a pinned job requires', () => {
    const problem = buildProblem(
      OBJECTIVE,
      [{to: 1}, {to: 2}, {to: 3, vehicleIndex: 2}],
      [{}, {}, {}],
    );

    expect(solveProblem(problem).routes).toMatchObject([{vehicleIndex: 2, stopIndexes: [0, 1, 2]}]);
  });

  it('delivers first to make room for a collection', () => {
    const load = buildLoad(1);
    const problem = buildProblem(
      OBJECTIVE,
      [
        {from: 1, load},
        {to: 5, load},
      ],
      [{capacity: load}],
    );

    expect(solveProblem(problem).routes).toMatchObject([{stopIndexes: [1, 0]}]);
  });

  it('fills a vehicle exactly with fractional loads', () => {
    const jobs = [0.1, 0.2].map(volume => ({to: 1, load: buildLoad(volume)}));

    const solution = solveProblem(buildProblem(OBJECTIVE, jobs, [{capacity: buildLoad(0.3)}]));

    expect(solution.unplannedJobIndexes).toEqual([]);
  });

  it('leaves a job unplanned if its service would end after the shift', () => {
    const jobs = [{to: 1}, {to: 2, stop: {serviceDuration: 61}}];

    expect(
      solveProblem(buildProblem(OBJECTIVE, jobs, [{endTime: 180}])).unplannedJobIndexes,
    ).toEqual([1]);
  });

  it('leaves an unreachable job unplanned', () => {
    const problem = buildProblem(OBJECTIVE, [{to: 1}, {from: 2, to: 3}]);
    problem.durations = problem.durations.map(row => row.with(3, null));

    expect(solveProblem(problem).unplannedJobIndexes).toEqual([1]);
  });

  it('leaves every job unplanned if there is no vehicle', () => {
    expect(solveProblem(buildProblem(OBJECTIVE, [{to: 1}], []))).toEqual({
      routes: [],
      unplannedJobIndexes: [0],
    });
  });
});
