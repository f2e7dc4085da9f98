import {expect, it} from 'vitest';
import {insertBooking, insertCompany} from '../../../test/factories.ts';
import {insertTrackedVehicle} from '../../../test/fleetFactories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {refreshLiveEtas} from '../live-etas/refreshLiveEtas.ts';

setUpTestServer();

async function getAttention(query = {}) {
  return (await server.dispatcherApi.get('/dispatch/attention').query(query).expect(200)).body;
}

it('lists a booking whose live ETA is after its window, before the window ends', async () => {
  await insertCompany();
  const tracker = await insertTrackedVehicle();
  const booking = await insertBooking(tracker.assignment);
  const route = await insertTestRoute([booking]);
  await tracker.sendPing(-68);
  await refreshLiveEtas(server.dependencies);

  expect((await getAttention()).late.items).toMatchObject([
    {id: booking.id, routeId: route.id, eta: '2027-01-12T01:18:00.000Z', lateMinutes: 18},
  ]);
});

it('lists an unrouted booking as late only once its window has ended', async () => {
  const {id} = await insertBooking({status: 'assigned', windowEnd: '10:45'});
  await insertBooking({status: 'assigned', windowEnd: '11:00'});
  await insertBooking({status: 'delivered', windowEnd: '10:45'});

  expect((await getAttention()).late.items).toMatchObject([{id, eta: null, lateMinutes: 15}]);
});

it.each([
  ['pending', 'unassigned'],
  ['failed', 'failed'],
] as const)('lists today’s %s bookings as %s', async (status, groupName) => {
  const {id} = await insertBooking({status});
  await insertBooking({status, deliveryDate: '2027-01-11'});

  expect((await getAttention())[groupName].items).toMatchObject([{id}]);
});

it('counts the whole group and lists the earliest windows', async () => {
  await insertBooking();
  const {id} = await insertBooking({windowStart: '09:00'});

  expect((await getAttention({limit: 1})).unassigned).toMatchObject({count: 2, items: [{id}]});
});

it('lists a vehicle only if it is offline and has stops left', async () => {
  const offline = await insertTrackedVehicle();
  const online = await insertTrackedVehicle();
  const finished = await insertTrackedVehicle();
  await insertBooking(offline.assignment);
  await insertBooking(online.assignment);
  await insertBooking({...finished.assignment, status: 'delivered'});
  await online.sendPing(1);

  expect((await getAttention()).offline.items).toMatchObject([
    {id: offline.vehicleId, bookingCount: 1},
  ]);
});
