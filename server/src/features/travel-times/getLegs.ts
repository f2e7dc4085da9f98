import {and, eq, gt, sql} from 'drizzle-orm';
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
import {getExpiry} from './expiry.ts';
import {toPointKey} from './pointKey.ts';
import {roadLegs} from './tables.ts';

const EMPTY_LEG: Leg = {distanceMetres: 0, durationSeconds: 0, polyline: ''};

export interface LegDependencies {
  database: Queryable;
  routingEngine: Pick<RoutingEngine, 'getLeg'>;
  clock: Clock;
}

interface PointPair {
  from: Coordinates;
  to: Coordinates;
  fromKey: string;
  toKey: string;
}

export interface LegResult extends PointPair {
  leg: Leg | RoutingError;
}

function toPairKey({fromKey, toKey}: Pick<PointPair, 'fromKey' | 'toKey'>): string {
  return `${fromKey} ${toKey}`;
}

async function readStoredLegs(
  {database, clock}: LegDependencies,
  pairs: PointPair[],
  {avoidTolls}: RoutingOptions,
): Promise<Map<string, Leg>> {
  const fromKeys = sql.param(pairs.map(pair => pair.fromKey));
  const toKeys = sql.param(pairs.map(pair => pair.toKey));
  const {fromKey, toKey, distanceMetres, durationSeconds, polyline} = roadLegs;
  const rows = await database
    .select({fromKey, toKey, leg: {distanceMetres, durationSeconds, polyline}})
    .from(roadLegs)
    .where(
      and(
        sql`(${fromKey}, ${toKey}) in (select * from unnest(${fromKeys}::text[], ${toKeys}::text[]))`,
        eq(roadLegs.avoidTolls, avoidTolls),
        gt(roadLegs.expiresAt, clock.now()),
      ),
    );
  return new Map(rows.map(row => [toPairKey(row), row.leg]));
}

function requireRoutingError(error: unknown): RoutingError {
  if (error instanceof RoutingError) {
    return error;
  }
  throw error;
}

/** Returns the leg, or the failure, between each two consecutive `points`. Only missing legs are computed. */
export async function getLegResults(
  dependencies: LegDependencies,
  points: Coordinates[],
  {avoidTolls}: RoutingOptions,
): Promise<LegResult[]> {
  const {database, routingEngine, clock} = dependencies;
  const pairs = zip(points.slice(0, -1), points.slice(1)).map(([from, to]) => ({
    from,
    to,
    fromKey: toPointKey(from),
    toKey: toPointKey(to),
  }));
  const storedLegs = await readStoredLegs(dependencies, pairs, {avoidTolls});

  const results = await Promise.all(
    pairs.map(async pair => {
      const knownLeg = pair.fromKey === pair.toKey ? EMPTY_LEG : storedLegs.get(toPairKey(pair));
      const leg =
        knownLeg ??
        (await routingEngine.getLeg(pair.from, pair.to, {avoidTolls}).catch(requireRoutingError));
      return {...pair, leg, isNew: !knownLeg};
    }),
  );

  // One row per statement: a multi-row upsert could deadlock with a transaction that stores the same legs.
  for (const {fromKey, toKey, leg, isNew} of results) {
    if (isNew && !(leg instanceof RoutingError)) {
      const values = {fromKey, toKey, avoidTolls, ...leg, expiresAt: getExpiry(clock.now())};
      await database
        .insert(roadLegs)
        .values(values)
        .onConflictDoUpdate({
          target: [roadLegs.fromKey, roadLegs.avoidTolls, roadLegs.toKey],
          set: values,
        });
    }
  }
  return results;
}

/** Returns the leg between each two consecutive `points`, or throws the first RoutingError. */
export async function getLegs(
  dependencies: LegDependencies,
  points: Coordinates[],
  options: RoutingOptions,
): Promise<Leg[]> {
  const results = await getLegResults(dependencies, points, options);
  return results.map(({leg}) => {
    if (leg instanceof RoutingError) {
      throw leg;
    }
    return leg;
  });
}
