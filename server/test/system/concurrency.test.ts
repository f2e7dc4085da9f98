import {randomUUID} from 'node:crypto';
import {range, uniq} from 'es-toolkit';
import {expect, it} from 'vitest';
import {fetchBooking, sendBulkAction} from '../bookingRequests.ts';
import {computePlan, insertCrewedVehicle, insertTomorrowBooking, TOMORROW} from '../dayPlans.ts';
import {insertBooking, insertCompany, insertDriver} from '../factories.ts';
import {TODAY} from '../fakeClock.ts';
import {insertTestRoute} from '../routeFactories.ts';
import {insertDeliveries} from '../routeRequests.ts';
import {server, setUpTestServer} from '../testServer.ts';

/** Each race is repeated, because either request can win it. */
const ROUND_COUNT = 10;

setUpTestServer();

/** Sends `requests` together, in reverse order on odd rounds, and returns their statuses in the given order. */
async function raceRequests(roundIndex: number, requests: PromiseLike<{status: number}>[]) {
  const isReversed = roundIndex % 2 === 1;
  const responses = await Promise.all(isReversed ? requests.toReversed() : requests);
  const statuses = responses.map(response => response.status);
  return isReversed ? statuses.toReversed() : statuses;
}

it('either assigns a driver or removes them', async () => {
  for (const roundIndex of range(ROUND_COUNT)) {
    const {id: driverId} = await insertDriver();
    const booking = await insertBooking();

    const statuses = await raceRequests(roundIndex, [
      sendBulkAction('assign', [booking], {driverId}),
      server.adminApi.delete(`/drivers/${driverId}`),
    ]);

    const isAssigned = (await fetchBooking(booking)).driverId === driverId;
    expect(statuses).toEqual(isAssigned ? [200, 422] : [422, 204]);
  }
});

it('either makes a driver a jockey or removes them', async () => {
  for (const roundIndex of range(ROUND_COUNT)) {
    const {id: jockeyId} = await insertDriver();
    const booking = await insertBooking({status: 'assigned'});

    const statuses = await raceRequests(roundIndex, [
      server.adminApi.post('/routes').send({date: TODAY, bookingIds: [booking.id], jockeyId}),
      server.adminApi.delete(`/drivers/${jockeyId}`),
    ]);

    const isRouted = (await fetchBooking(booking)).route !== null;
    expect(statuses).toEqual(isRouted ? [201, 422] : [422, 204]);
  }
});

it('gives a booking to one of two day plans and a manual route', async () => {
  await insertCompany();
  const booking = await insertTomorrowBooking();
  const firstPlan = await computePlan([await insertCrewedVehicle()]);
  const secondPlan = await computePlan([await insertCrewedVehicle()]);

  const responses = await Promise.all([
    server.dispatcherApi.post(`/day-plans/${firstPlan.id}/routes`).send({}),
    server.dispatcherApi.post(`/day-plans/${secondPlan.id}/routes`).send({}),
    server.dispatcherApi
      .post('/routes')
      .send({id: randomUUID(), date: TOMORROW, bookingIds: [booking.id]}),
  ]);

  const routeList = await server.dispatcherApi.get('/routes').query({date: TOMORROW});
  expect(responses.filter(response => response.clientError)).toHaveLength(2);
  expect(routeList.body.items).toHaveLength(1);
});

it('applies opposing bulk actions one after the other, without a deadlock', async () => {
  const firstDriver = await insertDriver();
  const secondDriver = await insertDriver();
  const bookings = await insertDeliveries(range(1, 9));
  await insertTestRoute(bookings.slice(0, 4));
  await insertTestRoute(bookings.slice(4));

  for (const roundIndex of range(ROUND_COUNT)) {
    const statuses = await raceRequests(roundIndex, [
      sendBulkAction('assign', bookings, {driverId: firstDriver.id}),
      sendBulkAction('assign', bookings.toReversed(), {driverId: secondDriver.id}),
      sendBulkAction('unassign', bookings.toReversed()),
    ]);

    const storedBookings = await Promise.all(bookings.map(fetchBooking));
    expect(statuses).toEqual([200, 200, 200]);
    expect(uniq(storedBookings.map(booking => booking.driverId))).toHaveLength(1);
  }
});
