import type {Road} from './buildMapGeometry.ts';
import {findIntersection, listSegments, measureMetres, type Point, type Segment} from './plane.ts';

const CELLS_PER_DEGREE = 500;

interface RoadSegment {
  road: Road;
  segment: Segment;
  junctions: Point[];
}

/** A motorway passes over local streets. */
function canJoin(first: Road, second: Road): boolean {
  const roadClasses = [first.roadClass, second.roadClass];
  return first !== second && !(roadClasses.includes('motorway') && roadClasses.includes('street'));
}

function listCellIndexes(from: number, to: number): number[] {
  const firstIndex = Math.floor(Math.min(from, to) * CELLS_PER_DEGREE);
  const lastIndex = Math.floor(Math.max(from, to) * CELLS_PER_DEGREE);
  return Array.from({length: lastIndex - firstIndex + 1}, (_value, offset) => firstIndex + offset);
}

/** Records each crossing on both of its segments, and returns the roads that each road meets. */
function findJunctions(roadSegments: RoadSegment[]): Map<Road, Road[]> {
  const segmentsByCell = new Map<string, RoadSegment[]>();
  const neighbours = new Map<Road, Road[]>(roadSegments.map(({road}) => [road, []]));
  for (const current of roadSegments) {
    const [from, to] = current.segment;
    const cellKeys = listCellIndexes(from[0], to[0]).flatMap(row =>
      listCellIndexes(from[1], to[1]).map(column => `${row},${column}`),
    );
    for (const other of new Set(cellKeys.flatMap(key => segmentsByCell.get(key) ?? []))) {
      const junction =
        canJoin(current.road, other.road) && findIntersection(current.segment, other.segment);
      if (junction) {
        current.junctions.push(junction);
        other.junctions.push(junction);
        neighbours.get(current.road)?.push(other.road);
        neighbours.get(other.road)?.push(current.road);
      }
    }
    cellKeys.forEach(key => segmentsByCell.set(key, [...(segmentsByCell.get(key) ?? []), current]));
  }
  return neighbours;
}

/** Inserts a shared point wherever roads cross, and drops the roads that cannot be reached from the first. */
export function connectRoads(roads: Road[]): Road[] {
  const segmentsByRoad = new Map(
    roads.map(road => [
      road,
      listSegments(road.points).map((segment): RoadSegment => ({road, segment, junctions: []})),
    ]),
  );
  const neighbours = findJunctions([...segmentsByRoad.values()].flat());

  const reachableRoads = new Set(roads.slice(0, 1));
  for (const road of reachableRoads) {
    neighbours.get(road)?.forEach(neighbour => reachableRoads.add(neighbour));
  }

  return roads
    .filter(road => reachableRoads.has(road))
    .map(road => {
      const laterPoints = (segmentsByRoad.get(road) ?? []).flatMap(
        ({segment: [from, to], junctions}) => [
          ...junctions.toSorted((a, b) => measureMetres(from, a) - measureMetres(from, b)),
          to,
        ],
      );
      return {...road, points: [...road.points.slice(0, 1), ...laterPoints]};
    });
}
