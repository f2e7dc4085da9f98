import {calculateRate} from './calculateRate.ts';
import type {RateExample, RateExampleQuery} from './schemas.ts';

const SAMPLE_JOBS = [
  {distanceKm: 2, itemCount: 1},
  {distanceKm: 10, itemCount: 2},
  {distanceKm: 35, itemCount: 8},
];

/** Prices a short, a typical and a long job on `terms`. */
export function listRateExamples(terms: RateExampleQuery): RateExample[] {
  return SAMPLE_JOBS.map(({distanceKm, itemCount}) => {
    const amount = calculateRate(terms, distanceKm, itemCount);
    const amountWithoutMinimum = calculateRate({...terms, minCharge: 0}, distanceKm, itemCount);
    return {distanceKm, itemCount, amount, isMinimumApplied: amount > amountWithoutMinimum};
  });
}
