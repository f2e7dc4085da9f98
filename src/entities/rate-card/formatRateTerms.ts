import type {RateCard} from '@/shared/api/generated/api.schemas';
import {i18n} from '@/shared/i18n/i18n';
import {formatCompactMoney} from '@/shared/lib/money';
import {joinParts} from '@/shared/lib/text';

/** Formats as $20 + $1.50/km + $5/item · minimum $35. */
export function formatRateTerms({baseFee, perKm, perItem, minCharge}: RateCard): string {
  return joinParts(
    i18n.t('rateCards:terms', {
      baseFee: formatCompactMoney(baseFee),
      perKm: formatCompactMoney(perKm),
      perItem: formatCompactMoney(perItem),
    }),
    minCharge > 0 && i18n.t('rateCards:minimumTerm', {minCharge: formatCompactMoney(minCharge)}),
  );
}
