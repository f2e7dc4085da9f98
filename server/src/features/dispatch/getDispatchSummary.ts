import {and, count, eq, gte, sum} from 'drizzle-orm';
import {getFirstRow, type Database} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Role} from '../../http/principal.ts';
import {addDays} from '../../lib/businessTime.ts';
import {getOnlineThreshold} from '../../lib/presence.ts';
import {bookings} from '../bookings/tables.ts';
import {listDayCounts} from '../calendar/listDayCounts.ts';
import {driverPresence, drivers} from '../drivers/tables.ts';
import {vehicles, vehicleStates} from '../vehicles/tables.ts';
import type {DispatchSummary} from './schemas.ts';

interface PresenceCounts {
  totalCount: number;
  onlineCount: number;
}

async function countDrivers(database: Database, onlineThreshold: Date): Promise<PresenceCounts> {
  const rows = await database
    .select({totalCount: count(), onlineCount: count(driverPresence.driverId)})
    .from(drivers)
    .leftJoin(
      driverPresence,
      and(eq(driverPresence.driverId, drivers.id), gte(driverPresence.lastSeen, onlineThreshold)),
    )
    .where(eq(drivers.active, true));
  return getFirstRow(rows);
}

async function countVehicles(database: Database, onlineThreshold: Date): Promise<PresenceCounts> {
  const rows = await database
    .select({totalCount: count(), onlineCount: count(vehicleStates.vehicleId)})
    .from(vehicles)
    .leftJoin(
      vehicleStates,
      and(eq(vehicleStates.vehicleId, vehicles.id), gte(vehicleStates.lastPingAt, onlineThreshold)),
    )
    .where(eq(vehicles.active, true));
  return getFirstRow(rows);
}

async function sumEarnings(database: Database, date: string): Promise<number> {
  const rows = await database
    .select({earnings: sum(bookings.amount)})
    .from(bookings)
    .where(and(eq(bookings.deliveryDate, date), eq(bookings.status, 'delivered')));
  return Number(getFirstRow(rows).earnings);
}

export async function getDispatchSummary(
  {database, clock}: Dependencies,
  date: string,
  role: Role,
): Promise<DispatchSummary> {
  const onlineThreshold = getOnlineThreshold(clock.now());
  const [lastSevenDays, driverCounts, vehicleCounts, earnings] = await Promise.all([
    listDayCounts(database, addDays(date, -6), 7),
    countDrivers(database, onlineThreshold),
    countVehicles(database, onlineThreshold),
    role === 'admin' ? sumEarnings(database, date) : undefined,
  ]);
  const {bookingCount, statusCounts} = getFirstRow(lastSevenDays.slice(-1));
  return {
    date,
    bookingCount,
    completedCount: statusCounts.delivered,
    statusCounts,
    driverCount: driverCounts.totalCount,
    onlineDriverCount: driverCounts.onlineCount,
    activeVehicleCount: vehicleCounts.onlineCount,
    offlineVehicleCount: vehicleCounts.totalCount - vehicleCounts.onlineCount,
    earnings,
    lastSevenDays,
  };
}
