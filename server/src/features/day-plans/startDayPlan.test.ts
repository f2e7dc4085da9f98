import {range} from 'es-toolkit';
import {beforeEach, expect, it, vi} from 'vitest';
import {
  computePlan,
  insertCrewedVehicle,
  insertTomorrowBooking,
  startPlan,
  TOMORROW,
} from '../../../test/dayPlans.ts';
import {
  buildAddress,
  insertBooking,
  insertCompany,
  insertCustomer,
  insertDriver,
  insertVehicle,
} from '../../../test/factories.ts';
import {TODAY} from '../../../test/fakeClock.ts';
import {createFakeRoutingEngine} from '../../../test/fakeRoutingEngine.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {createNoRoadNearbyError, RoutingError} from '../../adapters/routing/RoutingEngine.ts';
import {routes} from '../routes/tables.ts';
import {travelTimes} from '../travel-times/tables.ts';
import {createPrecomputeTask} from './precomputeTravelTimes.ts';

setUpTestServer();

beforeEach(async () => {
  await insertCompany();
});

it('offers only vehicles that have a driver, are scheduled and have no route', async () => {
  const freeVehicle = await insertCrewedVehicle();
  await insertVehicle();
  await insertCrewedVehicle({schedule: {days: [1], start: '07:00', end: '18:00'}});
  const {driverId} = await insertCrewedVehicle();
  await server.database.insert(routes).values({date: TOMORROW, startTime: '08:00', driverId});

  const {body} = await server.dispatcherApi.get('/day-plans/options').query({date: TOMORROW});

  expect(body.vehicles).toMatchObject([{id: freeVehicle.id}]);
});

it('uses one vehicle when one is enough', async () => {
  const vehicles = [await insertCrewedVehicle(), await insertCrewedVehicle()];
  await insertTomorrowBooking({dropoffAddress: buildAddress(20)});
  await insertTomorrowBooking({dropoffAddress: buildAddress(-10)});

  expect((await computePlan(vehicles)).preview?.routes).toMatchObject([
    {distanceKm: 40, startTime: '09:50'},
  ]);
});

it('starts today’s routes no earlier than now', async () => {
  await insertBooking();

  expect((await computePlan([await insertCrewedVehicle()], TODAY)).preview?.routes).toMatchObject([
    {startTime: '11:00'},
  ]);
});

it.each([
  ['too_large', {items: [{description: 'House', qty: 1, weightKg: 1, volumeM3: 34}]}],
  ['outside_hours', {windowStart: '19:00', windowEnd: '21:00'}],
])('leaves a booking unplanned as %s', async (reason, overrides) => {
  const {id} = await insertTomorrowBooking(overrides);

  expect((await computePlan([await insertCrewedVehicle()])).preview?.unplanned).toMatchObject([
    {id, reason},
  ]);
});

it('reports no_room once the vehicles are full', async () => {
  await insertTomorrowBooking();
  await insertTomorrowBooking();

  expect(
    (await computePlan([await insertCrewedVehicle({maxStops: 1})])).preview?.unplanned,
  ).toMatchObject([{reason: 'no_room'}]);
});

it('leaves out a booking whose driver is not in the plan', async () => {
  await insertTomorrowBooking({driverId: (await insertDriver()).id});

  expect((await computePlan([await insertCrewedVehicle()])).preview?.unplanned).toMatchObject([
    {reason: 'driver_not_chosen'},
  ]);
});

it('plans the rest when one address has no road', async () => {
  const island = buildAddress(50);
  const engine = server.dependencies.backgroundRoutingEngine;
  vi.spyOn(engine, 'getMatrix').mockRejectedValueOnce(createNoRoadNearbyError(island));
  vi.spyOn(engine, 'getLeg').mockImplementation((from, to, options) =>
    to.lat === island.lat
      ? Promise.reject(createNoRoadNearbyError(to))
      : createFakeRoutingEngine().getLeg(from, to, options),
  );
  const {id} = await insertTomorrowBooking({dropoffAddress: island});
  await insertTomorrowBooking();

  expect((await computePlan([await insertCrewedVehicle()])).preview?.unplanned).toMatchObject([
    {id, reason: 'unreachable'},
  ]);
});

it('fails with the cause when routing is unavailable', async () => {
  vi.spyOn(server.dependencies.backgroundRoutingEngine, 'getMatrix').mockRejectedValue(
    new RoutingError('routing_unavailable', 'Down'),
  );
  await insertTomorrowBooking();

  expect(await computePlan([await insertCrewedVehicle()])).toMatchObject({
    status: 'failed',
    errorCode: 'routing_unavailable',
  });
});

it('refuses a day with more than 300 locations', async () => {
  const {id: customerId} = await insertCustomer();
  await Promise.all(
    range(1, 302).map(index =>
      insertTomorrowBooking({customerId, dropoffAddress: buildAddress(index / 10)}),
    ),
  );

  expect((await startPlan([await insertCrewedVehicle()])).body.code).toBe('plan_too_large');
});

it('forgets a cancelled plan', async () => {
  const {body} = await startPlan([await insertCrewedVehicle()]);

  await server.dispatcherApi.delete(`/day-plans/${body.id}`).expect(204);

  expect((await server.dispatcherApi.get(`/day-plans/${body.id}`)).status).toBe(404);
});

it('computes no matrix once the day’s travel times are stored', async () => {
  await insertTomorrowBooking();
  await createPrecomputeTask(server.dependencies)();
  await expect.poll(() => server.database.$count(travelTimes)).toBeGreaterThan(0);
  const getMatrix = vi.spyOn(server.dependencies.backgroundRoutingEngine, 'getMatrix');

  await computePlan([await insertCrewedVehicle()]);

  expect(getMatrix).not.toHaveBeenCalled();
});
