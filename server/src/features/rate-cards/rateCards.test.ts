import {expect, it} from 'vitest';
import {insertBooking, insertCustomer, insertRateCard} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

const terms = {baseFee: 2000, perKm: 150, perItem: 500, minCharge: 3500};

it('lists a created rate card for a dispatcher', async () => {
  await server.adminApi.post('/rate-cards').send({name: 'Retail', ...terms});

  const response = await server.dispatcherApi.get('/rate-cards');

  expect(response.body.items).toMatchObject([{name: 'Retail', ...terms}]);
});

it('counts the customers of each rate card', async () => {
  await insertRateCard({name: 'Bulk'});
  await insertCustomer({isBusiness: true, rateCardId: (await insertRateCard({name: 'Retail'})).id});

  const response = await server.adminApi.get('/rate-cards');

  expect(response.body.items).toMatchObject([{customerCount: 0}, {customerCount: 1}]);
});

it.each(['post', 'patch', 'delete'] as const)('refuses %s from a dispatcher', async method => {
  const path = method === 'post' ? '/rate-cards' : `/rate-cards/${(await insertRateCard()).id}`;

  expect((await server.dispatcherApi[method](path)).status).toBe(403);
});

it.each([-1, 1.5])('refuses perKm %d', async perKm => {
  const response = await server.adminApi
    .post('/rate-cards')
    .send({name: 'Retail', ...terms, perKm});

  expect(response.body.errors).toMatchObject([{field: 'perKm'}]);
});

it('reprices no booking on an edit', async () => {
  const {id, updatedAt} = await insertRateCard();
  const customer = await insertCustomer({isBusiness: true, rateCardId: id});
  const booking = await insertBooking({customerId: customer.id, amount: 4500});

  await server.adminApi.patch(`/rate-cards/${id}`).send({updatedAt, baseFee: 9000}).expect(200);

  expect((await server.adminApi.get(`/bookings/${booking.id}`)).body.amount).toBe(4500);
});

it('refuses a stale edit', async () => {
  const {id, updatedAt} = await insertRateCard();
  await server.adminApi.patch(`/rate-cards/${id}`).send({updatedAt, baseFee: 2500});

  const response = await server.adminApi
    .patch(`/rate-cards/${id}`)
    .send({updatedAt, baseFee: 3000});

  expect(response.status).toBe(409);
});

it('deletes an unused rate card', async () => {
  const {id} = await insertRateCard();

  await server.adminApi.delete(`/rate-cards/${id}`);

  expect((await server.adminApi.get(`/rate-cards/${id}`)).status).toBe(404);
});

it('refuses to delete a rate card that a customer uses', async () => {
  const {rateCardId} = await insertCustomer({isBusiness: true});

  expect((await server.adminApi.delete(`/rate-cards/${rateCardId}`)).body.code).toBe(
    'rate_card_in_use',
  );
});

it('prices sample jobs on unsaved terms', async () => {
  const response = await server.adminApi.get('/rate-cards/examples').query(terms);

  expect(response.body.items).toEqual([
    {distanceKm: 2, itemCount: 1, amount: 3500, isMinimumApplied: true},
    {distanceKm: 10, itemCount: 2, amount: 4500, isMinimumApplied: false},
    {distanceKm: 35, itemCount: 8, amount: 11_250, isMinimumApplied: false},
  ]);
});
