import {groupBy, maxBy} from 'es-toolkit';
import {isAnyOf} from '../../db/isAnyOf.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toBusinessDate} from '../../lib/businessTime.ts';
import {isOnline} from '../../lib/presence.ts';
import type {AssignmentOption, DriverLoad} from './capacitySchemas.ts';
import {getDriverLoads} from './getDriverLoads.ts';
import {listAssignableDrivers} from './listAssignableDrivers.ts';
import {bookings} from './tables.ts';

function findHighestLoad(loads: DriverLoad[]): DriverLoad | undefined {
  return (
    loads.find(load => load.exceededLimits.length > 0) ?? maxBy(loads, load => load.peakVolumeM3)
  );
}

/** Returns each active driver with the load that `bookingIds` would give them on their fullest day. */
export async function listAssignmentOptions(
  {database, clock}: Dependencies,
  bookingIds: string[],
): Promise<AssignmentOption[]> {
  const now = clock.now();
  const [drivers, dateRows] = await Promise.all([
    listAssignableDrivers(database),
    database
      .selectDistinct({date: bookings.deliveryDate})
      .from(bookings)
      .where(isAnyOf(bookings.id, bookingIds)),
  ]);
  const dates = dateRows.length > 0 ? dateRows.map(row => row.date) : [toBusinessDate(now)];
  const loads = await getDriverLoads(database, dates, {addedBookingIds: bookingIds});
  const loadsByDriver = groupBy(loads, load => load.driverId);

  return drivers.flatMap(({id, name, lastSeen}) => {
    const load = findHighestLoad(loadsByDriver[id] ?? []);
    return load ? {...load, driverName: name, online: isOnline(lastSeen, now)} : [];
  });
}
