import {calculateRate} from '../rate-cards/calculateRate.ts';
import type {rateCards} from '../rate-cards/tables.ts';
import type {RateBreakdown} from './schemas.ts';

export type RateCardTerms = Omit<typeof rateCards.$inferSelect, 'id' | 'createdAt' | 'updatedAt'>;

/** Itemises the result of `calculateRate` in whole cents. */
export function buildRateBreakdown(
  rateCard: RateCardTerms,
  distanceKm: number,
  itemCount: number,
): RateBreakdown {
  const {name, baseFee, perKm, perItem, minCharge} = rateCard;
  const distanceCharge = Math.round(perKm * distanceKm);
  const itemCharge = perItem * itemCount;
  const subtotal = baseFee + distanceCharge + itemCharge;
  const minChargeTopUp = Math.max(0, minCharge - subtotal);
  const total = calculateRate(rateCard, distanceKm, itemCount);
  return {
    rateCardName: name,
    baseFee,
    distanceKm,
    perKm,
    distanceCharge,
    itemCount,
    perItem,
    itemCharge,
    minCharge,
    minChargeTopUp,
    rounding: total - subtotal - minChargeTopUp,
    total,
  };
}
