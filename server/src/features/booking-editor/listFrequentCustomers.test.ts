import {expect, it} from 'vitest';
import {insertBooking, insertCustomer} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

it('lists the customer with the most bookings first', async () => {
  const occasional = await insertCustomer({name: 'Amira Haddad'});
  const frequent = await insertCustomer({name: 'Wattle & Oak', isBusiness: true});
  for (const customer of [occasional, frequent, frequent]) {
    await insertBooking({customerId: customer.id});
  }

  const response = await server.dispatcherApi.get('/customers/frequent');

  expect(response.body.items).toMatchObject([{id: frequent.id}, {id: occasional.id}]);
});
