import {hash} from 'node:crypto';
import {and, between, eq} from 'drizzle-orm';
import type {RoutingEngine} from '../../adapters/routing/RoutingEngine.ts';
import type {Dependencies} from '../../dependencies.ts';
import {matchedTrips} from './tables.ts';

export type TraceMatcher = Pick<RoutingEngine, 'matchTrace'>;

/** Returns a matcher that reuses the stored matches of the vehicle's trips between `from` and `to`. */
export async function createCachedMatcher(
  {database, routingEngine}: Dependencies,
  vehicleId: string,
  from: Date,
  to: Date,
): Promise<TraceMatcher> {
  const rows = await database
    .select()
    .from(matchedTrips)
    .where(and(eq(matchedTrips.vehicleId, vehicleId), between(matchedTrips.startedAt, from, to)));
  const legsByPointsHash = new Map(rows.map(row => [row.pointsHash, row.legs]));

  return {
    async matchTrace(points) {
      const pointsHash = hash('sha256', JSON.stringify(points.map(({lat, lng}) => [lat, lng])));
      const storedLegs = legsByPointsHash.get(pointsHash);
      if (storedLegs) {
        return storedLegs;
      }
      const legs = await routingEngine.matchTrace(points);
      if (points[0] && legs.length > 0) {
        await database
          .insert(matchedTrips)
          .values({vehicleId, startedAt: points[0].at, pointsHash, legs})
          .onConflictDoUpdate({
            target: [matchedTrips.vehicleId, matchedTrips.startedAt],
            set: {pointsHash, legs},
          });
      }
      return legs;
    },
  };
}
