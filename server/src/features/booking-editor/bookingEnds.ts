import {RoutingError} from '../../adapters/routing/RoutingEngine.ts';
import type {Queryable} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import type {Address} from '../../http/schemas.ts';
import {getPrimaryStopKind} from '../bookings/bookingStops.ts';
import type {BookingRow} from '../bookings/tables.ts';
import {getCompany} from '../company/getCompany.ts';
import {getLegs} from '../travel-times/getLegs.ts';
import {bookingEditorErrors} from './errors.ts';
import {requireField} from './requireField.ts';
import type {PricedFields} from './schemas.ts';

export type BookingEnds = Pick<
  BookingRow,
  'kind' | 'useWarehouse' | 'pickupAddress' | 'dropoffAddress'
>;

async function getWarehouseAddress(database: Queryable): Promise<Address> {
  const {depotAddress} = await getCompany(database);
  if (!depotAddress) {
    throw bookingEditorErrors.create('warehouse_not_set', 'The company has no depotAddress', {
      field: 'useWarehouse',
    });
  }
  return depotAddress;
}

/** Fills in the warehouse end. `savedBooking` keeps its warehouse address after the depot has moved. */
export async function resolveBookingEnds(
  database: Queryable,
  fields: PricedFields,
  savedBooking?: BookingRow,
): Promise<BookingEnds> {
  const {kind, useWarehouse, pickupAddress, dropoffAddress} = fields;
  const addresses = {pickupAddress, dropoffAddress};
  if (useWarehouse) {
    const field = kind === 'delivery' ? 'pickupAddress' : 'dropoffAddress';
    addresses[field] =
      savedBooking?.useWarehouse && savedBooking.kind === kind
        ? savedBooking[field]
        : await getWarehouseAddress(database);
  }
  return {
    kind,
    useWarehouse: useWarehouse ?? false,
    pickupAddress: requireField(addresses, 'pickupAddress'),
    dropoffAddress: requireField(addresses, 'dropoffAddress'),
  };
}

/**
 * Returns the road distance to 0.1 km. An address with no road nearby is always an error; any other
 * routing failure gives null unless `isRequired`.
 */
export async function measureDistanceKm(
  dependencies: Dependencies,
  ends: BookingEnds,
  {isRequired}: {isRequired: boolean},
): Promise<number | null> {
  const {pickupAddress, dropoffAddress} = ends;
  try {
    const [leg] = await getLegs(dependencies, [pickupAddress, dropoffAddress], {avoidTolls: false});
    return leg ? Math.round(leg.distanceMetres / 100) / 10 : null;
  } catch (error) {
    if (!(error instanceof RoutingError)) {
      throw error;
    }
    if (error.code === 'no_road_nearby') {
      const field = error.point === pickupAddress ? 'pickupAddress' : 'dropoffAddress';
      throw commonErrors.create(error.code, error.message, {field});
    }
    if (!isRequired) {
      return null;
    }
    if (error.code === 'no_road_path') {
      const field = `${getPrimaryStopKind(ends)}Address`;
      throw commonErrors.create(error.code, error.message, {field});
    }
    throw error;
  }
}
