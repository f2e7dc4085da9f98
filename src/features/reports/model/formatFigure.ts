import {formatNumber} from '@/shared/lib/numbers';

const UNKNOWN_VALUE = '–';

export function formatPercentage(fraction: number | null): string {
  return fraction === null
    ? UNKNOWN_VALUE
    : `${formatNumber(fraction * 100, fraction < 0.1 ? 1 : 0)}%`;
}

export function formatShare(part: number, whole: number): string {
  return formatPercentage(whole === 0 ? null : part / whole);
}

export function formatRating(rating: number | null): string {
  return rating === null ? UNKNOWN_VALUE : formatNumber(rating, 1, 1);
}
