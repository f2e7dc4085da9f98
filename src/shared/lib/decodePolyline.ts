import polyline from '@mapbox/polyline';
import type {Coordinates} from '../services/MapView';

export function decodePolyline(encoded: string): Coordinates[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({lat, lng}));
}
