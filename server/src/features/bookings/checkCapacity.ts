import type {Queryable} from '../../db/database.ts';
import type {DriverLoad} from './capacitySchemas.ts';
import {bookingErrors} from './errors.ts';
import {getDriverLoads} from './getDriverLoads.ts';

interface CapacityCheck {
  driverId: string;
  dates: string[];
  /** Bookings that are about to be assigned to the driver. */
  addedBookingIds?: string[];
  overrideCapacity?: boolean | null;
}

/** Throws `capacity_exceeded` for an overload, unless it is overridden. Returns the overridden loads. */
export async function checkCapacity(
  database: Queryable,
  {driverId, dates, addedBookingIds, overrideCapacity}: CapacityCheck,
): Promise<DriverLoad[]> {
  const loads = await getDriverLoads(database, dates, {driverId, addedBookingIds});
  const overloads = loads.filter(load => load.exceededLimits.length > 0);
  if (overloads.length > 0 && !overrideCapacity) {
    const summaries = overloads.map(load => `${load.exceededLimits.join(', ')} on ${load.date}`);
    throw bookingErrors.create(
      'capacity_exceeded',
      `The load of driverId ${driverId} exceeds the vehicle's limits: ${summaries.join('; ')}`,
      {extensions: {overloads}},
    );
  }
  return overloads;
}
