import {object, type InferType} from 'yup';
import type {ListRateExamplesParams, RateCard} from '@/shared/api/generated/api.schemas';
import {createMoneyRule, createTextRule, requireValue} from '@/shared/forms/fieldRules';
import {i18n} from '@/shared/i18n/i18n';
import {formatMoneyInput, parseMoney} from '@/shared/lib/money';

export const AMOUNT_FIELD_NAMES = ['baseFee', 'perKm', 'perItem', 'minCharge'] as const;

const optionalAmountRule = createMoneyRule();
const amountRule = requireValue(optionalAmountRule, i18n.t('rateCards:form.amountRequired'));

export const rateCardFormSchema = object({
  name: requireValue(createTextRule(), i18n.t('rateCards:form.nameRequired')),
  baseFee: amountRule,
  perKm: amountRule,
  perItem: amountRule,
  minCharge: optionalAmountRule,
});

export type RateCardFormValues = InferType<typeof rateCardFormSchema>;
export type RateTerms = ListRateExamplesParams;

export function toRateCardFormValues(rateCard: RateCard | undefined): RateCardFormValues {
  if (!rateCard) {
    return {name: '', baseFee: '', perKm: '', perItem: '', minCharge: ''};
  }
  return {
    name: rateCard.name,
    baseFee: formatMoneyInput(rateCard.baseFee),
    perKm: formatMoneyInput(rateCard.perKm),
    perItem: formatMoneyInput(rateCard.perItem),
    minCharge: rateCard.minCharge > 0 ? formatMoneyInput(rateCard.minCharge) : '',
  };
}

/** An empty amount counts as 0. */
export function toRateTerms(values: RateCardFormValues): RateTerms {
  return {
    baseFee: parseMoney(values.baseFee) ?? 0,
    perKm: parseMoney(values.perKm) ?? 0,
    perItem: parseMoney(values.perItem) ?? 0,
    minCharge: parseMoney(values.minCharge) ?? 0,
  };
}

/** Returns the terms typed so far, or null if an amount is invalid or every amount is empty. */
export function toDraftRateTerms(values: RateCardFormValues): RateTerms | null {
  const amountTexts = AMOUNT_FIELD_NAMES.map(name => values[name]);
  const isUsable =
    amountTexts.some(Boolean) && amountTexts.every(text => optionalAmountRule.isValidSync(text));
  return isUsable ? toRateTerms(values) : null;
}
