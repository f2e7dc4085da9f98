import {expect, it} from 'vitest';
import {buildAddress, insertBooking, insertCustomer} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

async function listAddresses(customerId: string) {
  return (await server.dispatcherApi.get(`/customers/${customerId}/recent-addresses`)).body.items;
}

it('lists the most used address first, without the warehouse', async () => {
  const {id: customerId} = await insertCustomer();
  for (const distanceKm of [3, 5, 5]) {
    await insertBooking({customerId, dropoffAddress: buildAddress(distanceKm)});
  }

  expect(await listAddresses(customerId)).toEqual([
    {address: buildAddress(5), useCount: 2},
    {address: buildAddress(3), useCount: 1},
  ]);
});

it("omits other customers' addresses", async () => {
  await insertBooking();

  expect(await listAddresses((await insertCustomer()).id)).toEqual([]);
});
