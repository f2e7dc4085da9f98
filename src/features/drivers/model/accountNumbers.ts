import {sumBy} from 'es-toolkit';

const TFN_WEIGHTS = [1, 4, 3, 7, 5, 8, 6, 9, 10];
const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
/** The ABN check subtracts 1 from the first digit, whose weight is 10. */
const ABN_SUM_OFFSET = 10;

/** Removes spaces, dots, dashes and the invisible formatting marks that a paste can carry. */
export function stripSeparators(text: string): string {
  return text.replace(/[\s.\u200b-\u2015\u202a-\u202e-]/g, '');
}

export function hasDigitCount(text: string, minCount: number, maxCount = minCount): boolean {
  const digits = stripSeparators(text);
  return /^\d+$/.test(digits) && digits.length >= minCount && digits.length <= maxCount;
}

function sumWeightedDigits(text: string, weights: number[]): number {
  const digits = stripSeparators(text);
  return sumBy(weights, (weight, index) => weight * Number(digits[index]));
}

export function isValidTfn(text: string): boolean {
  return hasDigitCount(text, 9) && sumWeightedDigits(text, TFN_WEIGHTS) % 11 === 0;
}

export function isValidAbn(text: string): boolean {
  return (
    hasDigitCount(text, 11) && (sumWeightedDigits(text, ABN_WEIGHTS) - ABN_SUM_OFFSET) % 89 === 0
  );
}

export function isValidBsb(text: string): boolean {
  return hasDigitCount(text, 6);
}

export function isValidBankAccount(text: string): boolean {
  return hasDigitCount(text, 5, 10);
}

export function formatTfn(tfn: string): string {
  return tfn.replace(/^(.{3})(.{3})(.{3})$/, '$1 $2 $3');
}

export function formatAbn(abn: string): string {
  return abn.replace(/^(.{2})(.{3})(.{3})(.{3})$/, '$1 $2 $3 $4');
}

export function formatBsb(bsb: string): string {
  return bsb.replace(/^(.{3})(.{3})$/, '$1-$2');
}
