import {expect, it, vi} from 'vitest';
import {DEPOT_ADDRESS} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import {RoutingError} from '../../adapters/routing/RoutingEngine.ts';

setUpTestServer();

const details = {name: 'Harbour City Couriers', phone: '+61491570006', depotAddress: DEPOT_ADDRESS};

it('saves the details for every staff member to read', async () => {
  await server.adminApi.put('/company').send(details);

  expect((await server.dispatcherApi.get('/company')).body).toEqual(details);
});

it('refuses a dispatcher', async () => {
  expect((await server.dispatcherApi.put('/company').send(details)).status).toBe(403);
});

it.each(['0491 570 006', '0491-570-006', '+61 (0)491 570 006', '61491570006'])(
  'stores %s in E.164',
  async phone => {
    const response = await server.adminApi.put('/company').send({...details, phone});

    expect(response.body.phone).toBe('+61491570006');
  },
);

it('names each invalid field', async () => {
  const response = await server.adminApi
    .put('/company')
    .send({...details, name: ' ', phone: '123'});

  expect(response.body.errors).toMatchObject([
    {field: 'name', code: 'required'},
    {field: 'phone', code: 'invalid_phone'},
  ]);
});

it('refuses a depot with no road nearby', async () => {
  vi.spyOn(server.dependencies.routingEngine, 'getLeg').mockRejectedValue(
    new RoutingError('no_road_nearby', 'No road'),
  );

  const response = await server.adminApi.put('/company').send(details);

  expect(response.body.errors).toMatchObject([{field: 'depotAddress', code: 'no_road_nearby'}]);
});
