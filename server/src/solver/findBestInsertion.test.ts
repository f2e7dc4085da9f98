import {describe, expect, it} from 'vitest';
import {buildProblem} from '../../test/solver/buildProblem.ts';
import {findBestInsertion} from './findBestInsertion.ts';

const OBJECTIVE = 'lateness_then_duration';
const REQUEST = {jobIndex: 2, vehicleIndex: 0, stopIndexes: [0, 1]};

describe('findBestInsertion', () => {
  it('places a pickup and its drop-off where they add the least driving', () => {
    const problem = buildProblem(OBJECTIVE, [{to: 2}, {to: 6}, {from: 4, to: 8}]);

    expect(findBestInsertion(problem, REQUEST)).toEqual({
      stopIndexes: [0, 2, 1, 3],
      positions: [1, 3],
      addedDuration: 120,
      addedLateness: 0,
    });
  });

  it('adds driving rather than lateness', () => {
    const problem = buildProblem(OBJECTIVE, [
      {to: 2},
      {to: 6, stop: {window: {start: 0, end: 360}}},
      {to: 4, stop: {serviceDuration: 1}},
    ]);

    expect(findBestInsertion(problem, REQUEST)).toMatchObject({positions: [2], addedDuration: 120});
  });

  it('reports only the lateness that the job adds to a late route', () => {
    const stop = {window: {start: 0, end: 60}, serviceDuration: 10};
    const problem = buildProblem(
      OBJECTIVE,
      [2, 6, 1].map(to => ({to, stop})),
    );

    expect(findBestInsertion(problem, REQUEST)).toMatchObject({positions: [0], addedLateness: 20});
  });

  it('inserts nothing before minPosition', () => {
    const problem = buildProblem(OBJECTIVE, [{to: 2}, {to: 6}, {to: 1}]);

    expect(findBestInsertion(problem, {...REQUEST, minPosition: 1})?.positions).toEqual([1]);
  });

  it('inserts into an empty route', () => {
    const problem = buildProblem(OBJECTIVE, [{from: 3, to: 1}]);

    const insertion = findBestInsertion(problem, {jobIndex: 0, vehicleIndex: 0, stopIndexes: []});

    expect(insertion).toMatchObject({stopIndexes: [0, 1], addedDuration: 300});
  });

  it('ignores the limits of the vehicle', () => {
    const jobs = [{to: 2}, {to: 6}, {to: 4, load: {volume: 2, weight: 2}}];
    const vehicle = {maxStopCount: 2, capacity: {volume: 1, weight: 1}};

    const insertion = findBestInsertion(buildProblem(OBJECTIVE, jobs, [vehicle]), REQUEST);

    expect(insertion?.positions).toEqual([1]);
  });

  it('returns null for an unreachable job', () => {
    const problem = buildProblem(OBJECTIVE, [{to: 2}, {to: 6}, {to: 4}]);
    problem.durations = problem.durations.map(row => row.with(4, null));

    expect(findBestInsertion(problem, REQUEST)).toBeNull();
  });
});
