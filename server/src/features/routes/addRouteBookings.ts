import {sortBy, uniq} from 'es-toolkit';
import {getFirstRow} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import {commonErrors} from '../../http/commonErrors.ts';
import {getPrimaryStopKind} from '../bookings/bookingStops.ts';
import {assignRouteBookings} from './assignRouteBookings.ts';
import {editRoute} from './editRoute.ts';
import type {RouteBookingsInput, RouteInsertion} from './inputSchemas.ts';
import {createBookingStop, type PlannedStop, type StopBooking} from './routePlan.ts';
import {loadRoutableBookings} from './routeRules.ts';
import type {Route} from './schemas.ts';
import {insertInWindowOrder} from './stopOrder.ts';

type StopInserter = (stops: PlannedStop[], bookings: StopBooking[]) => PlannedStop[];

/** Adds unrouted bookings to the route, and assigns them to its driver. */
export function addRouteBookings(
  dependencies: Dependencies,
  actorId: string,
  routeId: string,
  input: RouteBookingsInput,
  insertStops: StopInserter = insertInWindowOrder,
): Promise<Route> {
  const context = {actorId, at: dependencies.clock.now()};
  return editRoute(dependencies, {
    routeId,
    updatedAt: input.updatedAt,
    getChanges: async ({stops, date}, database) => ({
      stops: insertStops(stops, await loadRoutableBookings(database, input.bookingIds, date)),
    }),
    afterSave: (transaction, plan) => assignRouteBookings(transaction, context, plan, input),
  });
}

function insertAtIndexes(
  stops: PlannedStop[],
  booking: StopBooking,
  positions: RouteInsertion['stops'],
): PlannedStop[] {
  const kinds = uniq(positions.map(position => position.kind));
  const stopCount = stops.length + positions.length;
  const primaryKind = getPrimaryStopKind(booking);
  if (
    kinds.length < positions.length ||
    !kinds.includes(primaryKind) ||
    positions.some(({index}) => index >= stopCount)
  ) {
    throw commonErrors.create(
      'invalid_value',
      `stops needs kind ${primaryKind}, no repeated kind, and each index below ${stopCount}`,
      {field: 'stops'},
    );
  }
  const result = [...stops];
  for (const {kind, index} of sortBy(positions, ['index'])) {
    result.splice(index, 0, createBookingStop(booking, kind));
  }
  return result;
}

/** Adds one booking with its stops at the given indexes. */
export function insertRouteBooking(
  dependencies: Dependencies,
  actorId: string,
  routeId: string,
  {bookingId, stops: positions, ...input}: RouteInsertion,
): Promise<Route> {
  return addRouteBookings(
    dependencies,
    actorId,
    routeId,
    {...input, bookingIds: [bookingId]},
    (stops, bookings) => insertAtIndexes(stops, getFirstRow(bookings), positions),
  );
}
