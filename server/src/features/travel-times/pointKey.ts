import type {Coordinates} from '../../lib/geo.ts';

/** Identifies a point to about one metre. */
export function toPointKey({lat, lng}: Coordinates): string {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

export function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return toPointKey(first) === toPointKey(second);
}
