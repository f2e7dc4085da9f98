import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {insertCustomer, insertRateCard} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

function createCustomer(overrides = {}) {
  return server.dispatcherApi
    .post('/customers')
    .send({name: 'Banksia Books', phone: '0491 570 006', ...overrides});
}

function updateCustomer({id, updatedAt}: {id: string; updatedAt: Date}, changes: object) {
  return server.dispatcherApi.patch(`/customers/${id}`).send({updatedAt, ...changes});
}

it('normalises the name, phone and email', async () => {
  const response = await createCustomer({
    name: ' 王芳 ',
    phone: '+61 (0)491 570 006',
    email: 'Fang@Example.com ',
  });

  expect(response.body).toMatchObject({
    name: '王芳',
    phone: '+61491570006',
    email: 'fang@example.com',
  });
});

it('creates a business on a rate card', async () => {
  const rateCard = await insertRateCard({name: 'Retail'});

  const response = await createCustomer({isBusiness: true, rateCardId: rateCard.id});

  expect(response).toMatchObject({status: 201, body: {isBusiness: true, rateCardName: 'Retail'}});
});

it('returns the same customer for a retry', async () => {
  const id = randomUUID();
  const firstResponse = await createCustomer({id});

  expect((await createCustomer({id})).body).toEqual(firstResponse.body);
});

it.each([
  ['rate_card_required', null],
  ['rate_card_not_found', randomUUID()],
])('refuses a business with %s', async (code, rateCardId) => {
  const response = await createCustomer({isBusiness: true, rateCardId});

  expect(response.body.errors).toMatchObject([{field: 'rateCardId', code}]);
});

it('keeps the fields that an edit omits', async () => {
  const customer = await insertCustomer({isBusiness: true, email: 'orders@example.com'});

  const response = await updateCustomer(customer, {name: 'Banksia & Co'});

  expect(response.body).toMatchObject({
    name: 'Banksia & Co',
    email: 'orders@example.com',
    rateCardId: customer.rateCardId,
  });
});

it('clears the rate card of a customer that stops being a business', async () => {
  const customer = await insertCustomer({isBusiness: true});

  expect((await updateCustomer(customer, {isBusiness: false})).body.rateCardId).toBeNull();
});

it('accepts one of two simultaneous edits', async () => {
  const customer = await insertCustomer();

  const responses = await Promise.all([
    updateCustomer(customer, {name: 'First'}),
    updateCustomer(customer, {name: 'Second'}),
  ]);

  expect(responses.map(response => response.status).toSorted()).toEqual([200, 409]);
});
