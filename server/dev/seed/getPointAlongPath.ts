import {clamp, sum} from 'es-toolkit';
import {getDistanceMetres, type Coordinates} from '../../src/lib/geo.ts';

/** Returns the point at `fraction` of the length of `path`, from 0 to 1. */
export function getPointAlongPath(path: Coordinates[], fraction: number): Coordinates {
  const lengths = path.map((point, index) => getDistanceMetres(path[index - 1] ?? point, point));
  let remainingMetres = sum(lengths) * clamp(fraction, 0, 1);
  for (const [index, to] of path.entries()) {
    const from = path[index - 1] ?? to;
    const length = lengths[index] ?? 0;
    if (remainingMetres < length || index === path.length - 1) {
      const share = length > 0 ? remainingMetres / length : 1;
      return {
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      };
    }
    remainingMetres -= length;
  }
  throw new RangeError('path is empty');
}
