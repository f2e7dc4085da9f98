import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {insertBooking, insertDriver, insertVehicle} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {insertTrackedVehicle} from '../../../test/fleetFactories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {bookings} from '../bookings/tables.ts';

const schedule = {days: [1, 2, 3, 4, 5], start: '07:00', end: '17:00'};

setUpTestServer();

function createVehicle(overrides = {}) {
  return server.adminApi.post('/vehicles').send({
    rego: 'CX81LM',
    capacityM3: 18,
    maxWeightKg: 1500,
    maxStops: 20,
    schedule,
    ...overrides,
  });
}

async function getBody(path: string) {
  return (await server.dispatcherApi.get(path)).body;
}

it.each([' cx81lm ', 'CX-81-LM', 'CX·81·LM', 'cx 81 lm'])(
  'stores the rego "%s" as CX81LM',
  async rego => {
    expect((await createVehicle({rego})).body.rego).toBe('CX81LM');
  },
);

it.each([
  [{rego: '!!'}, 'rego', 'invalid_rego'],
  [{rego: 'dk-42-qp'}, 'rego', 'rego_in_use'],
  [{capacityM3: 0}, 'capacityM3', 'too_small'],
  [{schedule: {...schedule, end: '06:00'}}, 'schedule.end', 'invalid_schedule'],
  [{driverId: randomUUID()}, 'driverId', 'vehicle_driver_removed'],
])('refuses %o', async (overrides, field, code) => {
  await insertVehicle({rego: 'DK42QP'});

  expect((await createVehicle(overrides)).body.errors).toMatchObject([{field, code}]);
});

it('refuses a driver who has another vehicle', async () => {
  const {driverId} = (await insertTrackedVehicle()).assignment;

  expect((await createVehicle({driverId})).body.code).toBe('driver_has_vehicle');
});

it('creates one vehicle when a request is retried', async () => {
  const id = randomUUID();

  await createVehicle({id}).expect(201);
  await createVehicle({id}).expect(201);

  expect((await getBody('/vehicles')).items).toHaveLength(1);
});

it('refuses a stale edit', async () => {
  const {id, updatedAt} = await insertVehicle();
  await server.adminApi.patch(`/vehicles/${id}`).send({maxStops: 5, updatedAt}).expect(200);

  const response = await server.adminApi.patch(`/vehicles/${id}`).send({maxStops: 6, updatedAt});

  expect(response.status).toBe(409);
});

it('moves the unfinished bookings and the route of its new driver to the vehicle', async () => {
  const {id: driverId} = await insertDriver();
  const assigned = await insertBooking({driverId});
  const delivered = await insertBooking({driverId, status: 'delivered'});
  const route = await insertTestRoute([assigned]);
  const {id, updatedAt} = await insertVehicle();

  await server.adminApi.patch(`/vehicles/${id}`).send({driverId, updatedAt});

  expect((await getBody(`/bookings/${assigned.id}`)).vehicleId).toBe(id);
  expect((await getBody(`/routes/${route.id}`)).vehicleId).toBe(id);
  expect((await getBody(`/bookings/${delivered.id}`)).vehicleId).toBeNull();
});

it('refuses to retire a vehicle with unfinished bookings', async () => {
  const {vehicleId, assignment} = await insertTrackedVehicle();
  await insertBooking(assignment);

  expect((await server.adminApi.delete(`/vehicles/${vehicleId}`)).body.code).toBe(
    'vehicle_has_bookings',
  );
});

it('lets a new vehicle take the rego and driver of a retired one', async () => {
  const {id, rego, driverId} = await insertVehicle({driverId: (await insertDriver()).id});
  await server.adminApi.delete(`/vehicles/${id}`).expect(204);

  const response = await createVehicle({rego, driverId});

  expect((await getBody('/vehicles')).items).toEqual([response.body]);
});

it('revokes the tracker token of a retired vehicle', async () => {
  const tracker = await insertTrackedVehicle();

  await server.adminApi.delete(`/vehicles/${tracker.vehicleId}`);

  expect((await tracker.sendPing(1)).status).toBe(401);
});

it('keeps the rating equal to the mean feedback as bookings change', async () => {
  const {id: vehicleId} = await insertVehicle();
  const insertRated = (feedbackRating: number | null) =>
    insertBooking({vehicleId, status: 'delivered', feedbackRating});
  await insertRated(5);
  await insertRated(null);
  const edited = await insertRated(2);
  const deleted = await insertRated(1);

  await server.database.update(bookings).set({feedbackRating: 4}).where(eq(bookings.id, edited.id));
  await server.database.delete(bookings).where(eq(bookings.id, deleted.id));

  expect((await getBody(`/vehicles/${vehicleId}`)).rating).toBe(4.5);
});

it('reports the load of the unfinished bookings', async () => {
  const {vehicleId, assignment} = await insertTrackedVehicle();
  await insertBooking(assignment);
  await insertBooking({...assignment, status: 'delivered'});

  expect(await getBody(`/vehicles/${vehicleId}/load?date=${TODAY}`)).toEqual({
    volumeM3: 0.1,
    weightKg: 10,
    stopCount: 1,
    bookingCount: 2,
  });
});
