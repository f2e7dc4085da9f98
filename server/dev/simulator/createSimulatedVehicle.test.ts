import {beforeEach, expect, it} from 'vitest';
import {buildAddress, insertBooking, insertCompany} from '../../test/factories.ts';
import {insertTrackedVehicle} from '../../test/fleetFactories.ts';
import {insertTestRoute} from '../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../test/testServer.ts';
import {createSimulatedVehicle} from './createSimulatedVehicle.ts';

setUpTestServer();

let tracker: Awaited<ReturnType<typeof insertTrackedVehicle>>;
let bookingId: string;
let advanceVehicle: () => Promise<void>;

// The one stop is 10 km away, which takes 13 minutes in traffic.
beforeEach(async () => {
  await insertCompany();
  tracker = await insertTrackedVehicle();
  const booking = await insertBooking(tracker.assignment);
  bookingId = booking.id;
  await insertTestRoute([booking]);
  await tracker.sendPing(0);
  advanceVehicle = await createSimulatedVehicle(server, {
    id: tracker.vehicleId,
    driverId: booking.driverId,
    isLate: false,
    isOffline: false,
    batteryPct: 80,
  });
  await advanceVehicle();
});

it('drives towards the next stop', async () => {
  server.clock.advanceMinutes(6.5);

  await advanceVehicle();

  expect((await tracker.getVehicle()).position.lat).toBeCloseTo(buildAddress(5).lat, 4);
});

it('finishes the stop after its service time', async () => {
  server.clock.advanceMinutes(18);

  await advanceVehicle();

  expect((await server.adminApi.get(`/bookings/${bookingId}`)).body.status).toBeOneOf([
    'delivered',
    'failed',
  ]);
});
