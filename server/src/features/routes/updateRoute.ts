import type {Transaction} from '../../db/database.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {ChangeContext} from '../bookings/insertBookingEvents.ts';
import {unassignBookings} from '../bookings/unassignBookings.ts';
import {assignRouteBookings} from './assignRouteBookings.ts';
import {editRoute} from './editRoute.ts';
import {routeErrors} from './errors.ts';
import type {RouteUpdate} from './inputSchemas.ts';
import {loadRoute} from './loadRoutes.ts';
import {getUnfinishedBookings, type RoutePlan} from './routePlan.ts';
import {assertValidCrew} from './routeRules.ts';
import type {Route} from './schemas.ts';

async function unassignRouteBookings(
  transaction: Transaction,
  context: ChangeContext,
  {stops}: RoutePlan,
): Promise<void> {
  const bookings = getUnfinishedBookings(stops);
  const startedBooking = bookings.find(booking => booking.status === 'in_transit');
  if (startedBooking) {
    const detail = `driverId cannot be null while ${startedBooking.ref} is in_transit`;
    throw routeErrors.create('route_in_progress', detail, {field: 'driverId'});
  }
  await unassignBookings(transaction, context, {bookingIds: bookings.map(booking => booking.id)});
}

/** Changes the crew or start time. The unfinished bookings follow the driver. */
export async function updateRoute(
  dependencies: Dependencies,
  actorId: string,
  routeId: string,
  input: RouteUpdate,
): Promise<Route> {
  const context = {actorId, at: dependencies.clock.now()};
  const current = await loadRoute(dependencies.database, routeId);
  const {driverId = current.driverId} = input;
  // A jockey who takes over the run stops being its jockey.
  const {jockeyId = current.jockeyId === driverId ? null : current.jockeyId} = input;
  const isDriverRemoved = driverId === null && current.driverId !== null;

  return editRoute(dependencies, {
    routeId,
    updatedAt: input.updatedAt,
    allowsEstimatedPath: true,
    async getChanges(route, database) {
      await assertValidCrew(database, {driverId, jockeyId}, route);
      return {driverId, jockeyId, startTime: input.startTime ?? route.startTime};
    },
    afterSave: (transaction, plan) =>
      isDriverRemoved
        ? unassignRouteBookings(transaction, context, plan)
        : assignRouteBookings(transaction, context, plan, input),
  });
}
