import {sql} from 'drizzle-orm';
import type {Queryable} from '../../db/database.ts';
import {getDistanceMetres, type Coordinates} from '../../lib/geo.ts';
import {streets} from './tables.ts';

const MAX_DISTANCE_METRES = 20_000;

/** Returns the suburb or town of the nearest street, or null if none is within MAX_DISTANCE_METRES. */
export async function findNearestLocality(
  database: Queryable,
  coordinates: Coordinates,
): Promise<string | null> {
  const [street] = await database
    .select({locality: streets.locality, lat: streets.lat, lng: streets.lng})
    .from(streets)
    .orderBy(sql`point(lng, lat) <-> point(${coordinates.lng}, ${coordinates.lat})`)
    .limit(1);
  return street && getDistanceMetres(street, coordinates) <= MAX_DISTANCE_METRES
    ? street.locality
    : null;
}
