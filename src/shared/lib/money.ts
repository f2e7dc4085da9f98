import {formatNumber, parseDecimal} from './numbers';

/** Formats as $1,140.00. */
export function formatMoney(cents: number): string {
  return `$${formatNumber(cents / 100, 2, 2)}`;
}

/** Omits zero cents, for tags and tiles: $180, but $180.50. */
export function formatCompactMoney(cents: number): string {
  return cents % 100 === 0 ? formatWholeDollars(cents) : formatMoney(cents);
}

/** Rounds to the dollar, for a headline: $4,286. */
export function formatWholeDollars(cents: number): string {
  return `$${formatNumber(cents / 100)}`;
}

/** Formats as the text of an input: 1140.00. */
export function formatMoneyInput(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Returns the cents in text such as 45, $45.00 or 1,250.5, or null if it is not an amount. */
export function parseMoney(text: string): number | null {
  const dollars = parseDecimal(text.trim().replace(/^\$/, ''));
  const hasFractionalCents = /\.\d{3}/.test(text);
  return dollars === null || hasFractionalCents ? null : Math.round(dollars * 100);
}
