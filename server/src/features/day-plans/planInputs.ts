import {and, eq, getTableColumns, inArray} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import type {Queryable} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Address} from '../../http/schemas.ts';
import {getPrimaryStopKind} from '../bookings/bookingStops.ts';
import {UNFINISHED_STATUSES} from '../bookings/fieldSchemas.ts';
import {buildFilterCondition} from '../bookings/filterCondition.ts';
import {bookings} from '../bookings/tables.ts';
import {getCompany} from '../company/getCompany.ts';
import {customers} from '../customers/tables.ts';
import {drivers} from '../drivers/tables.ts';
import {isVehicleFree} from '../routes/isVehicleFree.ts';
import {
  createBookingStop,
  type PlannedStop,
  type StopBooking,
  type StopKind,
} from '../routes/routePlan.ts';
import {toPointKey} from '../travel-times/pointKey.ts';
import {vehicles} from '../vehicles/tables.ts';
import {dayPlanErrors} from './errors.ts';
import type {FreeVehicle, NewDayPlan} from './schemas.ts';

/** Distinct addresses in one plan, besides the depot. Valhalla's matrix sets the first limit, and the solver the second. */
export const MAX_STORED_LOCATION_COUNT = 300;
const MAX_LOCATION_COUNT = 1000;

export interface PlanInputs {
  date: string;
  depotAddress: Address;
  vehicles: FreeVehicle[];
  bookings: StopBooking[];
}

export function listFreeVehicles(database: Queryable, date: string): Promise<FreeVehicle[]> {
  const {id, rego, capacityM3, maxWeightKg, maxStops, schedule} = vehicles;
  return database
    .select({
      id,
      rego,
      capacityM3,
      maxWeightKg,
      maxStops,
      schedule,
      driverId: drivers.id,
      driverName: drivers.name,
    })
    .from(vehicles)
    .innerJoin(drivers, eq(drivers.id, vehicles.driverId))
    .where(isVehicleFree(date))
    .orderBy(drivers.name, rego);
}

export function listUnroutedBookings(database: Queryable, date: string): Promise<StopBooking[]> {
  return database
    .select({
      ...getTableColumns(bookings),
      customerName: customers.name,
      customerPhone: customers.phone,
    })
    .from(bookings)
    .innerJoin(customers, eq(customers.id, bookings.customerId))
    .where(
      and(
        buildFilterCondition({date, isUnrouted: true}),
        inArray(bookings.status, UNFINISHED_STATUSES),
      ),
    )
    .orderBy(bookings.createdAt, bookings.ref);
}

/** Goods from the warehouse are loaded before departure, and goods for it stay aboard, so it is not a stop. */
export function listBookingStops(booking: StopBooking): PlannedStop[] {
  const kinds: StopKind[] = booking.useWarehouse
    ? [getPrimaryStopKind(booking)]
    : ['pickup', 'dropoff'];
  return kinds.map(kind => createBookingStop(booking, kind));
}

export function listLocations(dayBookings: StopBooking[]): Address[] {
  return uniqBy(
    dayBookings.flatMap(listBookingStops).map(stop => stop.address),
    toPointKey,
  );
}

/** Loads what a plan is made from, or throws 422 if the day cannot be planned. */
export async function loadPlanInputs(
  {database, routingEngine}: Dependencies,
  {date, vehicleIds}: NewDayPlan,
): Promise<PlanInputs> {
  const {depotAddress} = await getCompany(database);
  if (!depotAddress) {
    throw dayPlanErrors.create('plan_needs_depot', 'The company has no depotAddress');
  }
  const chosenVehicles = (await listFreeVehicles(database, date)).filter(({id}) =>
    vehicleIds.includes(id),
  );
  if (chosenVehicles.length < new Set(vehicleIds).size) {
    throw dayPlanErrors.create(
      'vehicle_not_free',
      `vehicleIds includes a vehicle that is not free on ${date}`,
      {field: 'vehicleIds'},
    );
  }
  const dayBookings = await listUnroutedBookings(database, date);
  const locationCount = listLocations(dayBookings).length;
  const maxLocationCount = routingEngine.hasFastMatrix
    ? MAX_LOCATION_COUNT
    : MAX_STORED_LOCATION_COUNT;
  if (locationCount > maxLocationCount || dayBookings.length > MAX_LOCATION_COUNT) {
    throw dayPlanErrors.create(
      'plan_too_large',
      `${date} has ${dayBookings.length} bookings at ${locationCount} locations; the limits are ${MAX_LOCATION_COUNT} and ${maxLocationCount}`,
    );
  }
  return {date, depotAddress, vehicles: chosenVehicles, bookings: dayBookings};
}
