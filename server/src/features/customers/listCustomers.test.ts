import {expect, it} from 'vitest';
import {insertCustomer} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';
import type {Customer} from './schemas.ts';

setUpTestServer();

async function listNames(query: object) {
  const response = await server.dispatcherApi.get('/customers').query(query);
  return response.body.items.map((customer: Customer) => customer.name);
}

it.each([
  ['nguyen', 'Linh Nguyễn'],
  ['Nguyen, Linh', 'Linh Nguyễn'],
  ['obrien', "Kate O'Brien"],
  ['O’Brien', "Kate O'Brien"],
  ['王', '王芳'],
  ['%', '100% Timber'],
])('finds %s in the name %s', async (q, name) => {
  await insertCustomer({name});
  await insertCustomer({name: 'Tom Reid'});

  expect(await listNames({q})).toEqual([name]);
});

it.each(['0491 570 006', '0491-570-006', '+61 (0)491 570 006', '61491570006', '04', '0491', '006'])(
  'finds a phone number by %s',
  async q => {
    await insertCustomer({name: 'Linh Nguyen', phone: '+61491570006'});
    await insertCustomer({name: 'Tom Reid', phone: '+61255501234'});

    expect(await listNames({q})).toEqual(['Linh Nguyen']);
  },
);

it('finds an email in any letter case', async () => {
  await insertCustomer({name: 'Banksia Books', email: 'orders@example.com'});
  await insertCustomer();

  expect(await listNames({q: ' Orders@Example'})).toEqual(['Banksia Books']);
});

it('filters by client type', async () => {
  await insertCustomer({name: 'Banksia Books', isBusiness: true});
  await insertCustomer({name: 'Tom Reid'});

  expect(await listNames({isBusiness: false})).toEqual(['Tom Reid']);
});

it('filters by rate card', async () => {
  const {rateCardId} = await insertCustomer({name: 'Banksia Books', isBusiness: true});
  await insertCustomer({isBusiness: true});

  expect(await listNames({rateCardId})).toEqual(['Banksia Books']);
});

it('continues a page that ends between equal names', async () => {
  for (const name of ['Zoe', 'Émile', 'ann', 'Émile']) {
    await insertCustomer({name});
  }
  const {nextCursor} = (await server.dispatcherApi.get('/customers?limit=2')).body;

  expect(await listNames({cursor: nextCursor})).toEqual(['Émile', 'Zoe']);
});
