import type {LatLng} from 'react-native-maps';
import type {Coordinates} from '@/shared/services/MapView';

/** About 900 m. Google Maps fits a single point at its maximum zoom, which shows one roof. */
const MIN_SPAN_DEGREES = 0.008;

function getPaddedRange(values: number[]): [number, number] {
  // A day's trail has more points than a call can take as spread arguments.
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const padding = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** Returns the south-west and north-east corners of a box around `points`, which is not empty. */
export function getFitCorners(points: Coordinates[]): LatLng[] {
  const [south, north] = getPaddedRange(points.map(point => point.lat));
  const [west, east] = getPaddedRange(points.map(point => point.lng));
  return [
    {latitude: south, longitude: west},
    {latitude: north, longitude: east},
  ];
}
