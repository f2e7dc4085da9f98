import {afterAll, beforeEach, expect, it, vi} from 'vitest';
import {insertCompany} from '../../../test/factories.ts';
import {insertTestRoute} from '../../../test/routeFactories.ts';
import {getStopDistances, insertDeliveries} from '../../../test/routeRequests.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {RoutingError} from '../../adapters/routing/RoutingEngine.ts';
import {closeSolverProcesses} from '../../solver/solveInProcess.ts';
import {travelTimes} from '../travel-times/tables.ts';
import type {Route} from './schemas.ts';

setUpTestServer();
beforeEach(() => insertCompany());
afterAll(closeSolverProcesses);

async function optimiseRoute({id: routeId, updatedAt}: Route, avoidTolls = false) {
  const request = server.dispatcherApi.post('/routes/optimise');
  return (await request.send({routeId, avoidTolls, updatedAt})).body;
}

it('reorders the stops between the first and the last', async () => {
  const route = await insertTestRoute(await insertDeliveries([20, 5, 15, 10, 1]));

  expect(getStopDistances((await optimiseRoute(route)).route)).toEqual([20, 15, 10, 5, 1]);
});

it('reports the distance and driving time saved', async () => {
  const route = await insertTestRoute(await insertDeliveries([1, 8, 3, 10]));

  expect(await optimiseRoute(route)).toMatchObject({savedKm: 10, savedMinutes: 10});
});

it('drives further to meet a window', async () => {
  const route = await insertTestRoute([
    ...(await insertDeliveries([1, 2])),
    ...(await insertDeliveries([24], {windowEnd: '10:30'})),
    ...(await insertDeliveries([25])),
  ]);

  expect(getStopDistances((await optimiseRoute(route)).route)).toEqual([1, 24, 2, 25]);
});

it('keeps a finished stop at its index', async () => {
  const route = await insertTestRoute([
    ...(await insertDeliveries([1, 9], {status: 'delivered'})),
    ...(await insertDeliveries([4, 7, 2])),
  ]);

  expect(getStopDistances((await optimiseRoute(route)).route)).toEqual([1, 9, 7, 4, 2]);
});

it('does not save a route that it cannot improve', async () => {
  const route = await insertTestRoute(await insertDeliveries([1, 2, 3, 4]));

  expect((await optimiseRoute(route)).route.updatedAt).toBe(route.updatedAt.toISOString());
});

it('keeps two 10:00–10:30 stops an hour apart and reports one violation', async () => {
  const route = await insertTestRoute(await insertDeliveries([1, 61], {windowEnd: '10:30'}));

  expect(await optimiseRoute(route)).toMatchObject({
    route: {stopCount: 2},
    windowViolations: [{stopId: route.stops[1]!.id, lateMinutes: 35}],
  });
});

it('names a stop that only a toll road reaches', async () => {
  const route = await insertTestRoute(await insertDeliveries([5]));
  vi.spyOn(server.dependencies.routingEngine, 'getLeg').mockRejectedValueOnce(
    new RoutingError('no_road_path', 'No toll-free path'),
  );

  expect(await optimiseRoute(route, true)).toMatchObject({
    code: 'stop_needs_toll',
    subject: expect.stringContaining(route.stops[0]!.booking!.ref),
  });
});

it('refuses a stale version', async () => {
  const route = await insertTestRoute(await insertDeliveries([5]));

  expect((await optimiseRoute({...route, updatedAt: new Date(0)})).code).toBe('stale_update');
});

it('uses the travel times that a background job stored', async () => {
  const getMatrix = vi.spyOn(server.dependencies.routingEngine, 'getMatrix');
  const route = await insertTestRoute(await insertDeliveries([1, 8, 3, 10]));
  await expect.poll(() => server.database.$count(travelTimes)).toBe(2 * 5 * 5);

  const {route: optimisedRoute} = await optimiseRoute(route, true);

  expect(getStopDistances(optimisedRoute)).toEqual([1, 3, 8, 10]);
  expect(getMatrix).not.toHaveBeenCalled();
});
