import {and, eq, gte, lt} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {addDays, toInstant} from '../../lib/businessTime.ts';
import {getVehicle} from '../vehicles/listVehicles.ts';
import {buildTrail} from './buildTrail.ts';
import {createCachedMatcher} from './createCachedMatcher.ts';
import type {Trail} from './schemas.ts';
import {positionPings} from './tables.ts';

export async function getTrail(
  dependencies: Dependencies,
  vehicleId: string,
  date: string,
): Promise<Trail> {
  const vehicle = await getVehicle(dependencies, vehicleId);
  const from = toInstant(date, '00:00');
  const to = toInstant(addDays(date, 1), '00:00');
  const {at, lat, lng} = positionPings;
  const pings = await dependencies.database
    .select({at, lat, lng})
    .from(positionPings)
    .where(and(eq(positionPings.vehicleId, vehicle.id), gte(at, from), lt(at, to)))
    .orderBy(at);
  return buildTrail(await createCachedMatcher(dependencies, vehicle.id, from, to), pings);
}
