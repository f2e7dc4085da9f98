import {server} from './testServer.ts';

export function sendBulkAction(action: string, bookings: {id: string}[], fields = {}) {
  const bookingIds = bookings.map(booking => booking.id);
  return server.dispatcherApi.post(`/bookings/bulk/${action}`).send({bookingIds, ...fields});
}

export async function fetchBooking({id}: {id: string}) {
  return (await server.dispatcherApi.get(`/bookings/${id}`).expect(200)).body;
}

export async function fetchEvents({id}: {id: string}) {
  return (await server.dispatcherApi.get(`/bookings/${id}/events`).expect(200)).body.items;
}

export async function fetchBookingPage(query: object) {
  return (await server.dispatcherApi.get('/bookings').query(query).expect(200)).body;
}

/** Follows `nextCursor` to the end of the list. */
export async function fetchBookingIds(query: object) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchBookingPage({...query, cursor});
    ids.push(...page.items.map((booking: {id: string}) => booking.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}
