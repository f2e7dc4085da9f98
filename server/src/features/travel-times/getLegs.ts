import {zip} from 'es-toolkit';
import {
  RoutingError,
  type Leg,
  type RoutingEngine,
  type RoutingOptions,
} from '../../adapters/routing/RoutingEngine.ts';
import type {Queryable} from '../../db/database.ts';
import type {Clock} from '../../lib/clock.ts';
import type {Coordinates} from '../../lib/geo.ts';
import {toPointKey} from './pointKey.ts';
import {readLegs, writeLegs, type KeyPair} from './storedLegs.ts';

const EMPTY_LEG: Leg = {distanceMetres: 0, durationSeconds: 0, polyline: ''};

export interface LegDependencies {
  database: Queryable;
  routingEngine: Pick<RoutingEngine, 'getLeg'>;
  clock: Clock;
}

interface PointPair {
  from: Coordinates;
  to: Coordinates;
}

export interface LegResult extends PointPair {
  leg: Leg | RoutingError;
}

function toPairKey({fromKey, toKey}: KeyPair): string {
  return `${fromKey} ${toKey}`;
}

function requireRoutingError(error: unknown): RoutingError {
  if (error instanceof RoutingError) {
    return error;
  }
  throw error;
}

/** Pairs each of `points` with the one that is `step` indexes after it. */
export function listPointPairs(points: Coordinates[], step = 1): PointPair[] {
  return zip(points.slice(0, -step), points.slice(step)).map(([from, to]) => ({from, to}));
}

/** Returns the leg, or the failure, of each of `pointPairs`. Only missing legs are computed. */
export async function getLegResults(
  {database, routingEngine, clock}: LegDependencies,
  pointPairs: PointPair[],
  {avoidTolls}: RoutingOptions,
): Promise<LegResult[]> {
  const pairs = pointPairs.map(({from, to}) => ({
    from,
    to,
    fromKey: toPointKey(from),
    toKey: toPointKey(to),
  }));
  const rows = await readLegs(database, pairs, {avoidTolls}, clock.now());
  const storedLegs = new Map(rows.map(row => [toPairKey(row), row.leg]));

  const results = await Promise.all(
    pairs.map(async pair => {
      const knownLeg = pair.fromKey === pair.toKey ? EMPTY_LEG : storedLegs.get(toPairKey(pair));
      const leg =
        knownLeg ??
        (await routingEngine.getLeg(pair.from, pair.to, {avoidTolls}).catch(requireRoutingError));
      return {...pair, leg, isNew: !knownLeg};
    }),
  );

  const newLegs = results.flatMap(({leg, isNew, ...pair}) =>
    isNew && !(leg instanceof RoutingError) ? {...pair, leg} : [],
  );
  await writeLegs(database, newLegs, {avoidTolls}, clock.now());
  return results;
}

/** Returns the leg between each two consecutive `points`, or throws the first RoutingError. */
export async function getLegs(
  dependencies: LegDependencies,
  points: Coordinates[],
  options: RoutingOptions,
): Promise<Leg[]> {
  const results = await getLegResults(dependencies, listPointPairs(points), options);
  return results.map(({leg}) => {
    if (leg instanceof RoutingError) {
      throw leg;
    }
    return leg;
  });
}
