import {and, eq, gte, lt} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {addDays, toInstant} from '../../lib/businessTime.ts';
import {getVehicle} from '../vehicles/listVehicles.ts';
import {buildTrail} from './buildTrail.ts';
import type {Trail} from './schemas.ts';
import {positionPings} from './tables.ts';

export async function getTrail(
  dependencies: Dependencies,
  vehicleId: string,
  date: string,
): Promise<Trail> {
  const vehicle = await getVehicle(dependencies, vehicleId);
  const pings = await dependencies.database
    .select({at: positionPings.at, lat: positionPings.lat, lng: positionPings.lng})
    .from(positionPings)
    .where(
      and(
        eq(positionPings.vehicleId, vehicle.id),
        gte(positionPings.at, toInstant(date, '00:00')),
        lt(positionPings.at, toInstant(addDays(date, 1), '00:00')),
      ),
    )
    .orderBy(positionPings.at);
  return buildTrail(dependencies.routingEngine, pings);
}
