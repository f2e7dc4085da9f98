import {vi} from 'vitest';
import {RoutingError} from '../src/adapters/routing/RoutingEngine.ts';
import type {Route} from '../src/features/routes/schemas.ts';
import {buildAddress, insertBooking} from './factories.ts';
import {server} from './testServer.ts';

/** Inserts one delivery at each distance north of the depot. */
export async function insertDeliveries(
  distancesKm: number[],
  overrides: Parameters<typeof insertBooking>[0] = {},
) {
  const bookings = [];
  for (const distanceKm of distancesKm) {
    bookings.push(await insertBooking({dropoffAddress: buildAddress(distanceKm), ...overrides}));
  }
  return bookings;
}

/** Inserts a delivery that is picked up away from the warehouse. */
export function insertPointToPointDelivery(pickupKm: number, dropoffKm: number) {
  return insertBooking({
    useWarehouse: false,
    pickupAddress: buildAddress(pickupKm),
    dropoffAddress: buildAddress(dropoffKm),
  });
}

/** Returns each stop's distance north of the depot. */
export function getStopDistances(route: Route) {
  return route.stops.map(stop => Number(stop.address.placeId.split('-')[1] ?? 0));
}

export async function fetchRoute({id}: {id: string}) {
  return (await server.dispatcherApi.get(`/routes/${id}`)).body;
}

/** Sends an edit of `route` with its version. */
export function sendRouteEdit(
  route: Pick<Route, 'id' | 'updatedAt'>,
  method: 'post' | 'put' | 'patch',
  subpath: string,
  body: object = {},
) {
  const request = server.dispatcherApi[method](`/routes/${route.id}${subpath}`);
  return request.send({updatedAt: route.updatedAt, ...body});
}

export function disableRouting() {
  vi.spyOn(server.dependencies.routingEngine, 'getLeg').mockRejectedValue(
    new RoutingError('routing_unavailable', 'The routing engine is down'),
  );
}
