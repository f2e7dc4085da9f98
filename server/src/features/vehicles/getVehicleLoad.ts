import {and, eq} from 'drizzle-orm';
import type {Dependencies} from '../../dependencies.ts';
import {getDriverLoads} from '../bookings/getDriverLoads.ts';
import {bookings} from '../bookings/tables.ts';
import {getVehicle} from './listVehicles.ts';
import type {VehicleLoad} from './schemas.ts';

/** Returns the figures that the capacity warning compares with the vehicle's limits on `date`. */
export async function getVehicleLoad(
  dependencies: Dependencies,
  vehicleId: string,
  date: string,
): Promise<VehicleLoad> {
  const {database} = dependencies;
  const {driverId} = await getVehicle(dependencies, vehicleId);
  const [load] = driverId ? await getDriverLoads(database, [date], {driverId}) : [];
  return {
    volumeM3: load?.peakVolumeM3 ?? 0,
    weightKg: load?.peakWeightKg ?? 0,
    stopCount: load?.stopCount ?? 0,
    bookingCount: await database.$count(
      bookings,
      and(eq(bookings.vehicleId, vehicleId), eq(bookings.deliveryDate, date)),
    ),
  };
}
