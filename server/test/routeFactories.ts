import {getRoute} from '../src/features/routes/getRoute.ts';
import {insertRoute, type NewRoute} from '../src/features/routes/insertRoute.ts';
import {TODAY} from './fakeClock.ts';
import {server} from './testServer.ts';

/** Inserts a route through the primary stops of `bookings`, in order, with the first one's date and driver. */
export async function insertTestRoute(
  bookings: {id: string; deliveryDate: string; driverId: string | null}[],
  overrides: Partial<NewRoute> = {},
) {
  const routeId = await server.database.transaction(transaction =>
    insertRoute(transaction, server.dependencies, {
      date: bookings[0]?.deliveryDate ?? TODAY,
      startTime: '09:00',
      driverId: bookings[0]?.driverId ?? null,
      stops: bookings.map(booking => ({bookingId: booking.id})),
      ...overrides,
    }),
  );
  return getRoute(server.database, routeId);
}
