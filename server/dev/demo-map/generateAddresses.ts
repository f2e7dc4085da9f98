import type {Road} from './buildMapGeometry.ts';
import {findNearestSuburb} from './localStreets.ts';
import {interpolatePoint, listSegments, measureMetres, type Point} from './plane.ts';
import type {Suburb} from './suburbs.ts';

const FRONTAGE_METRES = 45;

export interface DemoAddress {
  streetNumber: number;
  streetName: string;
  suburb: Suburb;
  point: Point;
}

function listFrontagePoints(road: Road): Point[] {
  const points: Point[] = [];
  let offsetMetres = FRONTAGE_METRES / 2;
  for (const [from, to] of listSegments(road.points)) {
    const lengthMetres = measureMetres(from, to);
    for (; offsetMetres < lengthMetres; offsetMetres += FRONTAGE_METRES) {
      points.push(interpolatePoint(from, to, offsetMetres / lengthMetres));
    }
    offsetMetres -= lengthMetres;
  }
  return points;
}

/** Numbers every street and main road from its start. */
export function generateAddresses(
  roads: Road[],
  isBuildable: (point: Point) => boolean,
): DemoAddress[] {
  return roads
    .filter(road => road.roadClass !== 'motorway')
    .flatMap(road =>
      listFrontagePoints(road)
        .map((point, index) => ({
          streetNumber: index + 1,
          streetName: road.name,
          suburb: road.suburb ?? findNearestSuburb(point),
          point,
        }))
        .filter(address => road.roadClass === 'street' || isBuildable(address.point)),
    );
}
