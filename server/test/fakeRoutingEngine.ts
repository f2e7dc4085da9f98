import type {Leg, RoutingEngine} from '../src/adapters/routing/RoutingEngine.ts';
import {encodePolyline, getDistanceMetres, type Coordinates} from '../src/lib/geo.ts';

const METRES_PER_SECOND = 1000 / 60;

function toStraightLeg(points: Coordinates[]): Leg {
  let distanceMetres = 0;
  for (let index = 1; index < points.length; index++) {
    distanceMetres += getDistanceMetres(points[index - 1]!, points[index]!);
  }
  return {
    distanceMetres: Math.round(distanceMetres),
    durationSeconds: Math.round(distanceMetres / METRES_PER_SECOND),
    polyline: encodePolyline(points),
  };
}

/** Travels in straight lines at one kilometre a minute. Use `vi.spyOn` to make a method fail. */
export function createFakeRoutingEngine(): RoutingEngine {
  return {
    getLeg: (from, to) => Promise.resolve(toStraightLeg([from, to])),
    getMatrix: (sources, targets) =>
      Promise.resolve(sources.map(from => targets.map(to => toStraightLeg([from, to])))),
    matchTrace: points => Promise.resolve([toStraightLeg(points)]),
    close: () => Promise.resolve(),
  };
}
