// The demo map is also bundled into the browser preview, so this directory imports no package.

export type Point = [lat: number, lng: number];

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;
const METRES_PER_DEGREE_OF_LONGITUDE = 92_300;
const BANDS_PER_DEGREE = 1000;

/** Parses `856,215`, which is thousandths of a degree from 33° S and 151° E: -33.856, 151.215. */
export function parsePoint(text: string): Point {
  const [south = 0, east = 0] = text.split(',').map(Number);
  return [-33 - south / 1000, 151 + east / 1000];
}

export function parsePoints(text: string): Point[] {
  return text.trim().split(/\s+/).map(parsePoint);
}

export function measureMetres(from: Point, to: Point): number {
  const northMetres = (to[0] - from[0]) * METRES_PER_DEGREE_OF_LATITUDE;
  const eastMetres = (to[1] - from[1]) * METRES_PER_DEGREE_OF_LONGITUDE;
  return Math.sqrt(northMetres ** 2 + eastMetres ** 2);
}

export function offsetPoint([lat, lng]: Point, northMetres: number, eastMetres: number): Point {
  return [
    lat + northMetres / METRES_PER_DEGREE_OF_LATITUDE,
    lng + eastMetres / METRES_PER_DEGREE_OF_LONGITUDE,
  ];
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export type Segment = [from: Point, to: Point];

export function listSegments(points: Point[]): Segment[] {
  return points.slice(1).map((to, index) => [points[index] ?? to, to]);
}

function cutCorners(points: Point[]): Point[] {
  return listSegments(points).flatMap(([from, to]) => [
    interpolatePoint(from, to, 0.25),
    interpolatePoint(from, to, 0.75),
  ]);
}

/** Rounds the corners by one step of Chaikin's algorithm, and keeps both ends. */
export function smoothLine(points: Point[]): Point[] {
  return [...points.slice(0, 1), ...cutCorners(points), ...points.slice(-1)];
}

export function smoothRing(points: Point[]): Point[] {
  return cutCorners([...points, ...points.slice(0, 1)]);
}

function getLatitudeBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

function groupEdgesByBand(ring: Point[]): Map<number, Segment[]> {
  const edgesByBand = new Map<number, Segment[]>();
  for (const edge of listSegments([...ring, ...ring.slice(0, 1)])) {
    const bands = edge.map(([lat]) => getLatitudeBand(lat));
    for (let band = Math.min(...bands); band <= Math.max(...bands); band++) {
      edgesByBand.set(band, [...(edgesByBand.get(band) ?? []), edge]);
    }
  }
  return edgesByBand;
}

/** Returns a function that tests whether a point is inside any of `rings`, by ray casting. */
export function createAreaTest(rings: Point[][]): (point: Point) => boolean {
  const ringEdges = rings.map(groupEdgesByBand);
  return ([lat, lng]) =>
    ringEdges.some(edgesByBand => {
      let isInside = false;
      for (const [from, to] of edgesByBand.get(getLatitudeBand(lat)) ?? []) {
        if (
          from[0] > lat !== to[0] > lat &&
          lng < from[1] + ((lat - from[0]) / (to[0] - from[0])) * (to[1] - from[1])
        ) {
          isInside = !isInside;
        }
      }
      return isInside;
    });
}

export function findIntersection([a, b]: Segment, [c, d]: Segment): Point | null {
  const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  const firstFraction =
    ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant;
  const secondFraction =
    ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant;
  const isOnBoth =
    firstFraction >= 0 && firstFraction <= 1 && secondFraction >= 0 && secondFraction <= 1;
  return isOnBoth ? interpolatePoint(a, b, firstFraction) : null;
}
