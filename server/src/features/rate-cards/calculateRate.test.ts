import * as fc from 'fast-check';
import {expect, it} from 'vitest';
import {buildRateBreakdown} from '../booking-editor/buildRateBreakdown.ts';
import {calculateRate} from './calculateRate.ts';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 2000};
const standardTerms = {baseFee: 2000, perKm: 150, perItem: 500, minCharge: 0};

const rateInput = fc.record({
  terms: fc.record({
    name: fc.constant('Standard'),
    baseFee: fc.nat(20_000),
    perKm: fc.nat(1000),
    perItem: fc.nat(2000),
    minCharge: fc.nat(100_000),
  }),
  distanceTenths: fc.nat(5000),
  itemCount: fc.integer({min: 1, max: 50}),
});

it.each([
  [10, 4500],
  [20, 6000],
])('charges %i km and two items %i cents', (distanceKm, expectedRate) => {
  expect(calculateRate(standardTerms, distanceKm, 2)).toBe(expectedRate);
});

it('charges at least the minimum', () => {
  expect(calculateRate({...standardTerms, minCharge: 5000}, 10, 2)).toBe(5000);
});

it('rounds 5 cents up', () => {
  expect(calculateRate(standardTerms, 0.1, 1)).toBe(2520);
});

it('rounds once, so 4.5 cents rounds down', () => {
  expect(calculateRate({...standardTerms, perKm: 45}, 0.1, 1)).toBe(2500);
});

it('returns the multiple of 10 cents that is nearest to the formula', async () => {
  await fc.assert(
    fc.property(rateInput, ({terms, distanceTenths, itemCount}) => {
      const {baseFee, perKm, perItem, minCharge} = terms;
      const subtotal = baseFee + (perKm * distanceTenths) / 10 + perItem * itemCount;

      const rate = calculateRate(terms, distanceTenths / 10, itemCount);

      const roundingError = rate - Math.max(minCharge, subtotal);
      expect(rate % 10).toBe(0);
      expect(roundingError).toBeGreaterThan(-5);
      expect(roundingError).toBeLessThanOrEqual(5);
    }),
    PROPERTY_OPTIONS,
  );
});

it('has a breakdown that leaves at most 5 cents to rounding', async () => {
  await fc.assert(
    fc.property(rateInput, ({terms, distanceTenths, itemCount}) => {
      const {rounding} = buildRateBreakdown(terms, distanceTenths / 10, itemCount);

      expect(Math.abs(rounding)).toBeLessThanOrEqual(5);
    }),
    PROPERTY_OPTIONS,
  );
});
