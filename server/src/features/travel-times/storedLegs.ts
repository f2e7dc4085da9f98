import {and, eq, gt, sql} from 'drizzle-orm';
import type {Leg, RoutingOptions} from '../../adapters/routing/RoutingEngine.ts';
import type {Queryable} from '../../db/database.ts';
import {getExpiry} from './expiry.ts';
import {roadLegs} from './tables.ts';

export interface KeyPair {
  fromKey: string;
  toKey: string;
}

export interface StoredLeg extends KeyPair {
  leg: Leg;
}

/** Returns the unexpired legs among `pairs`. */
export function readLegs(
  database: Queryable,
  pairs: KeyPair[],
  {avoidTolls}: RoutingOptions,
  now: Date,
): Promise<StoredLeg[]> {
  const fromKeys = sql.param(pairs.map(pair => pair.fromKey));
  const toKeys = sql.param(pairs.map(pair => pair.toKey));
  const {fromKey, toKey, distanceMetres, durationSeconds, polyline} = roadLegs;
  return database
    .select({fromKey, toKey, leg: {distanceMetres, durationSeconds, polyline}})
    .from(roadLegs)
    .where(
      and(
        sql`(${fromKey}, ${toKey}) in (select * from unnest(${fromKeys}::text[], ${toKeys}::text[]))`,
        eq(roadLegs.avoidTolls, avoidTolls),
        gt(roadLegs.expiresAt, now),
      ),
    );
}

/** A transaction can write legs several times, so the advisory lock keeps it from deadlocking with another writer. */
export async function writeLegs(
  database: Queryable,
  legs: StoredLeg[],
  {avoidTolls}: RoutingOptions,
  now: Date,
): Promise<void> {
  if (legs.length === 0) {
    return;
  }
  await database.execute(sql`
    insert into ${roadLegs} (from_key, to_key, distance_metres, duration_seconds, polyline, avoid_tolls, expires_at)
    select distinct on (1, 2) leg.*, ${avoidTolls}::boolean, ${getExpiry(now)}::timestamptz
    from pg_advisory_xact_lock(hashtext('runboard_road_legs')), unnest(
      ${sql.param(legs.map(({fromKey}) => fromKey))}::text[],
      ${sql.param(legs.map(({toKey}) => toKey))}::text[],
      ${sql.param(legs.map(({leg}) => leg.distanceMetres))}::float8[],
      ${sql.param(legs.map(({leg}) => leg.durationSeconds))}::float8[],
      ${sql.param(legs.map(({leg}) => leg.polyline))}::text[]
    ) as leg
    on conflict (from_key, avoid_tolls, to_key) do update set
      distance_metres = excluded.distance_metres,
      duration_seconds = excluded.duration_seconds,
      polyline = excluded.polyline,
      expires_at = excluded.expires_at
  `);
}
