import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import type {Address} from '../../http/schemas.ts';
import {editRoute} from './editRoute.ts';
import {routeErrors} from './errors.ts';
import type {StopInput} from './inputSchemas.ts';
import {createBookingStop, getOppositeKind, type PlannedStop, type RoutePlan} from './routePlan.ts';
import type {Route} from './schemas.ts';
import {getFirstOpenIndex, insertWithShortestDetour} from './stopOrder.ts';

function createPickup(address: Address): PlannedStop {
  return {
    id: randomUUID(),
    kind: 'pickup',
    address,
    windowStart: null,
    windowEnd: null,
    booking: null,
  };
}

function createOtherEnd({stops}: RoutePlan, bookingId: string): PlannedStop {
  const [stop, secondStop] = stops.filter(({booking}) => booking?.id === bookingId);
  if (!stop?.booking || secondStop) {
    throw commonErrors.create(
      'invalid_value',
      `bookingId ${bookingId} must have exactly one stop on the route`,
      {field: 'bookingId'},
    );
  }
  return createBookingStop(stop.booking, getOppositeKind(stop.kind));
}

function insertWarehousePickup({stops, depotAddress}: RoutePlan): PlannedStop[] {
  if (!depotAddress) {
    throw routeErrors.create('warehouse_address_missing', 'The route has no depotAddress');
  }
  return stops.toSpliced(getFirstOpenIndex(stops), 0, createPickup(depotAddress));
}

function insertStop(route: RoutePlan, input: StopInput): PlannedStop[] {
  switch (input.type) {
    case 'other_end':
      return insertWithShortestDetour(route, createOtherEnd(route, input.bookingId));
    case 'address':
      return insertWithShortestDetour(route, createPickup(input.address));
    case 'warehouse':
      return insertWarehousePickup(route);
  }
}

export function addStop(
  dependencies: Dependencies,
  routeId: string,
  input: StopInput,
): Promise<Route> {
  return editRoute(dependencies, {
    routeId,
    updatedAt: input.updatedAt,
    getChanges: route => ({stops: insertStop(route, input)}),
  });
}
