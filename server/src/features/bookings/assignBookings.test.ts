import {randomUUID} from 'node:crypto';
import {drizzle} from 'drizzle-orm/node-postgres';
import {range} from 'es-toolkit';
import {expect, it, vi} from 'vitest';
import {fetchBooking, fetchEvents, sendBulkAction} from '../../../test/bookingRequests.ts';
import {insertBooking, insertDriver, insertVehicle} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {assignBookings} from './assignBookings.ts';
import {FINAL_STATUSES} from './fieldSchemas.ts';
import {runBulkAction} from './runBulkAction.ts';

setUpTestServer();

async function countAssignmentQueries(bookingCount: number) {
  const bookings = await Promise.all(range(bookingCount).map(() => insertBooking()));
  const input = {bookingIds: bookings.map(({id}) => id), driverId: (await insertDriver()).id};
  const logQuery = vi.fn();
  const database = drizzle({
    client: server.database.$client,
    casing: 'snake_case',
    logger: {logQuery},
  });
  await runBulkAction({...server.dependencies, database}, assignBookings, {
    actorId: server.admin.id,
    input,
  });
  return logQuery.mock.calls.length;
}

it('runs as many queries for 20 bookings as for 1', async () => {
  expect(await countAssignmentQueries(20)).toBe(await countAssignmentQueries(1));
});

it("gives a pending booking the driver and the driver's vehicle", async () => {
  const {id: driverId} = await insertDriver();
  const {id: vehicleId} = await insertVehicle({driverId});
  const booking = await insertBooking();

  await sendBulkAction('assign', [booking], {driverId});

  expect(await fetchBooking(booking)).toMatchObject({status: 'assigned', driverId, vehicleId});
});

it('keeps a booking in transit when it moves to another driver', async () => {
  const {id: driverId} = await insertDriver();
  const booking = await insertBooking({status: 'in_transit'});

  await sendBulkAction('assign', [booking], {driverId});

  expect(await fetchBooking(booking)).toMatchObject({status: 'in_transit', driverId});
});

it('records the actor and both drivers on the timeline', async () => {
  const {id: driverId} = await insertDriver({name: 'Mia Thompson'});
  const booking = await insertBooking({status: 'assigned'});

  await sendBulkAction('assign', [booking], {driverId});

  expect(await fetchEvents(booking)).toMatchObject([
    {
      type: 'assigned',
      actorName: server.dispatcher.name,
      detail: {driverName: 'Mia Thompson', previousDriverName: "Jack O'Brien"},
    },
  ]);
});

it.each(FINAL_STATUSES)('skips a %s booking', async status => {
  const booking = await insertBooking({status});

  const response = await sendBulkAction('assign', [booking], {driverId: (await insertDriver()).id});

  expect(response.body.skipped).toEqual([{id: booking.id, reason: `already_${status}`}]);
});

it('skips a booking that the driver already has', async () => {
  const booking = await insertBooking({status: 'assigned'});

  const response = await sendBulkAction('assign', [booking], {driverId: booking.driverId});

  expect(response.body.skipped).toEqual([{id: booking.id, reason: 'same_driver'}]);
});

it('refuses a removed driver', async () => {
  const {id: driverId} = await insertDriver({active: false});

  const response = await sendBulkAction('assign', [await insertBooking()], {driverId});

  expect(response.body).toMatchObject({status: 422, code: 'driver_unavailable'});
});

it('refuses an unknown driver', async () => {
  const response = await sendBulkAction('assign', [await insertBooking()], {
    driverId: randomUUID(),
  });

  expect(response.body).toMatchObject({status: 422, code: 'driver_unavailable'});
});
