import {describe, expect, it} from 'vitest';
import {buildProblem} from '../../test/solver/buildProblem.ts';
import {validateProblem} from './validateProblem.ts';

const problem = buildProblem('lateness_then_duration', [{from: 1, to: 2}]);

describe('validateProblem', () => {
  it('refuses a stop that belongs to no job', () => {
    expect(() => validateProblem({...problem, jobs: []})).toThrow('stopIndex 0 belongs to 0 jobs');
  });

  it('refuses a stop that belongs to two jobs', () => {
    const jobs = [...problem.jobs, {pickupStopIndex: null, dropoffStopIndex: 1}];

    expect(() => validateProblem({...problem, jobs})).toThrow('stopIndex 1 belongs to 2 jobs');
  });

  it('refuses a current order with a drop-off before its pickup', () => {
    const jobs = [{pickupStopIndex: 1, dropoffStopIndex: 0}];

    expect(() => validateProblem({...problem, jobs})).toThrow('pickupStopIndex 1 is after');
  });

  it('refuses to reorder a route without a vehicle', () => {
    expect(() => validateProblem({...problem, vehicles: []})).toThrow('requires 1 vehicle, not 0');
  });
});
