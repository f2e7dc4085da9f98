import {PARK_OUTLINES, WATER_OUTLINES} from './areas.ts';
import {generateLocalStreets} from './localStreets.ts';
import {MAIN_ROADS, TOLL_ROADS} from './mainRoads.ts';
import {createAreaTest, parsePoints, smoothLine, smoothRing, type Point} from './plane.ts';
import type {Suburb} from './suburbs.ts';

/** Every motorway is tolled. */
export type RoadClass = 'street' | 'mainRoad' | 'motorway';

export interface Road {
  name: string;
  roadClass: RoadClass;
  points: Point[];
  /** Only a street lies within one suburb. */
  suburb?: Suburb;
}

export interface MapGeometry {
  waters: Point[][];
  parks: Point[][];
  roads: Road[];
  isBuildable: (point: Point) => boolean;
}

function parseRoads(lineByName: Record<string, string>, roadClass: RoadClass): Road[] {
  return Object.entries(lineByName).map(([name, line]) => ({
    name,
    roadClass,
    points: smoothLine(smoothLine(parsePoints(line))),
  }));
}

/** Builds a simplified Sydney, for the routing tiles, the address table and the preview's map. */
export function buildMapGeometry(): MapGeometry {
  const waters = WATER_OUTLINES.map(outline => smoothRing(smoothRing(parsePoints(outline))));
  const parks = Object.values(PARK_OUTLINES).map(outline => smoothRing(parsePoints(outline)));
  const isWaterOrPark = createAreaTest([...parks, ...waters]);
  const isBuildable = (point: Point): boolean => !isWaterOrPark(point);
  const streets = generateLocalStreets(isBuildable).map((street): Road => ({
    ...street,
    roadClass: 'street',
  }));
  return {
    waters,
    parks,
    isBuildable,
    roads: [
      ...parseRoads(MAIN_ROADS, 'mainRoad'),
      ...parseRoads(TOLL_ROADS, 'motorway'),
      ...streets,
    ],
  };
}
