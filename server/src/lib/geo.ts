import polyline from '@mapbox/polyline';

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Returns the great-circle distance. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(latitudeTerm + latitudeScale * longitudeTerm))
  );
}

/** Encodes `points` in Google's polyline format at precision 5, as every polyline in the API is. */
export function encodePolyline(points: Coordinates[]): string {
  return polyline.encode(points.map(({lat, lng}) => [lat, lng]));
}

export function decodePolyline(encoded: string, precision = 5): Coordinates[] {
  return polyline.decode(encoded, precision).map(([lat, lng]) => ({lat, lng}));
}
