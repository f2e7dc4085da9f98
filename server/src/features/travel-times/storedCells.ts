import {and, eq, gt, sql} from 'drizzle-orm';
import type {RoutingOptions, TravelCost} from '../../adapters/routing/RoutingEngine.ts';
import type {Queryable} from '../../db/database.ts';
import {isAnyOf} from '../../db/isAnyOf.ts';
import {getExpiry} from './expiry.ts';
import {travelTimes} from './tables.ts';

export interface MatrixCell {
  fromKey: string;
  toKey: string;
  cost: TravelCost | null;
}

/** Returns the unexpired cells between any two of `pointKeys`. */
export async function readCells(
  database: Queryable,
  pointKeys: string[],
  {avoidTolls}: RoutingOptions,
  now: Date,
): Promise<MatrixCell[]> {
  const rows = await database
    .select({
      fromKey: travelTimes.fromKey,
      toKey: travelTimes.toKey,
      distanceMetres: travelTimes.distanceMetres,
      durationSeconds: travelTimes.durationSeconds,
    })
    .from(travelTimes)
    .where(
      and(
        isAnyOf(travelTimes.fromKey, pointKeys),
        isAnyOf(travelTimes.toKey, pointKeys),
        eq(travelTimes.avoidTolls, avoidTolls),
        gt(travelTimes.expiresAt, now),
      ),
    );
  return rows.map(({fromKey, toKey, distanceMetres, durationSeconds}) => ({
    fromKey,
    toKey,
    cost:
      distanceMetres === null || durationSeconds === null
        ? null
        : {distanceMetres, durationSeconds},
  }));
}

/** Rows are locked in key order, so that two overlapping writes cannot deadlock. */
export async function writeCells(
  database: Queryable,
  cells: MatrixCell[],
  {avoidTolls}: RoutingOptions,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    insert into ${travelTimes} (from_key, to_key, distance_metres, duration_seconds, avoid_tolls, expires_at)
    select *, ${avoidTolls}::boolean, ${getExpiry(now)}::timestamptz
    from unnest(
      ${sql.param(cells.map(cell => cell.fromKey))}::text[],
      ${sql.param(cells.map(cell => cell.toKey))}::text[],
      ${sql.param(cells.map(cell => cell.cost?.distanceMetres))}::float8[],
      ${sql.param(cells.map(cell => cell.cost?.durationSeconds))}::float8[]
    )
    order by 1, 2
    on conflict (from_key, avoid_tolls, to_key) do update set
      distance_metres = excluded.distance_metres,
      duration_seconds = excluded.duration_seconds,
      expires_at = excluded.expires_at
  `);
}
