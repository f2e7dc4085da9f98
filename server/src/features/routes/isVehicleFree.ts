import {and, eq, isNotNull, or, sql, type SQL} from 'drizzle-orm';
import {getIsoWeekday} from '../../lib/businessTime.ts';
import {vehicles} from '../vehicles/tables.ts';
import {routes} from './tables.ts';

/** Matches the vehicles that have a driver, are scheduled on `date`, and have no route that day. */
export function isVehicleFree(date: string): SQL | undefined {
  const usesVehicleOrDriver = or(
    eq(routes.vehicleId, vehicles.id),
    eq(routes.driverId, vehicles.driverId),
    eq(routes.jockeyId, vehicles.driverId),
  );
  return and(
    eq(vehicles.active, true),
    isNotNull(vehicles.driverId),
    sql`${vehicles.schedule} -> 'days' @> ${getIsoWeekday(date)}::jsonb`,
    sql`not exists (select from ${routes} where ${and(eq(routes.date, date), usesVehicleOrDriver)})`,
  );
}
