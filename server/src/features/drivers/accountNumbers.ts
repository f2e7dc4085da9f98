import {z} from 'zod';

const TFN_WEIGHTS = [1, 4, 3, 7, 5, 8, 6, 9, 10];
const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
/** The ABN check subtracts 1 from the first digit, whose weight is 10. */
const ABN_SUM_OFFSET = 10;
const MAX_VISIBLE_DIGIT_COUNT = 3;

function sumWeightedDigits(digits: string, weights: number[]): number {
  return weights.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0);
}

/** Accepts digits grouped by spaces, dashes or dots, and outputs the digits alone. */
function createDigitsSchema(
  isValid: (digits: string) => boolean,
  code: string,
  rule: string,
): z.ZodString {
  return z
    .string()
    .max(40)
    .overwrite(text => text.replaceAll(/[\s.\p{Pd}\p{Cf}]/gu, ''))
    .refine(isValid, {error: `Expected ${rule}`, params: {code}})
    .meta({description: `${rule}. Spaces, dashes and dots are ignored`});
}

export const tfnSchema = createDigitsSchema(
  digits => /^\d{9}$/.test(digits) && sumWeightedDigits(digits, TFN_WEIGHTS) % 11 === 0,
  'invalid_tfn',
  '9 digits that pass the tax file number checksum',
);

export const abnSchema = createDigitsSchema(
  digits =>
    /^\d{11}$/.test(digits) && (sumWeightedDigits(digits, ABN_WEIGHTS) - ABN_SUM_OFFSET) % 89 === 0,
  'invalid_abn',
  '11 digits that pass the ABN checksum',
);

export const bsbSchema = createDigitsSchema(
  digits => /^\d{6}$/.test(digits),
  'invalid_bsb',
  '6 digits',
);

export const bankAccountSchema = createDigitsSchema(
  digits => /^\d{5,10}$/.test(digits),
  'invalid_bank_account',
  '5 to 10 digits',
);

/** Replaces all but the last digits with bullets. At least half of `digits` is always hidden. */
export function maskDigits(digits: string): string {
  const visibleDigitCount = Math.min(MAX_VISIBLE_DIGIT_COUNT, Math.floor(digits.length / 2));
  return digits.slice(digits.length - visibleDigitCount).padStart(digits.length, '•');
}
