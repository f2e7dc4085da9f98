import {expect, it} from 'vitest';
import {insertBooking, insertDriver, insertVehicle} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

async function fetchList(query = {}) {
  return (await server.dispatcherApi.get('/routes').query({date: TODAY, ...query})).body;
}

it('summarises the routes of the date', async () => {
  await insertTestRoute([await insertBooking({status: 'delivered'}), await insertBooking()]);
  await insertTestRoute([], {date: '2027-01-13'});

  expect((await fetchList()).items).toMatchObject([
    {driver: {name: "Jack O'Brien"}, stopCount: 2, finishedStopCount: 1, totalAmount: 9000},
  ]);
});

it('pages in order of start time', async () => {
  await insertTestRoute([], {startTime: '10:00'});
  await insertTestRoute([], {startTime: '07:00'});
  const {nextCursor: cursor} = await fetchList({limit: 1});

  expect(await fetchList({cursor})).toMatchObject({
    items: [{startTime: '10:00'}],
    nextCursor: null,
  });
});

it('counts the unfinished bookings that are on no route', async () => {
  await insertTestRoute([await insertBooking()]);
  await insertBooking({status: 'cancelled'});
  await insertBooking();

  expect((await fetchList()).unroutedCount).toBe(1);
});

it('counts the scheduled vehicles that have a driver and no route', async () => {
  const {driverId} = await insertVehicle({driverId: (await insertDriver()).id});
  await insertTestRoute([], {driverId});
  const sundaySchedule = {days: [7], start: '07:00', end: '18:00'};
  await insertVehicle({driverId: (await insertDriver()).id, schedule: sundaySchedule});
  await insertVehicle();
  await insertVehicle({driverId: (await insertDriver()).id});

  expect((await fetchList()).freeVehicleCount).toBe(1);
});
