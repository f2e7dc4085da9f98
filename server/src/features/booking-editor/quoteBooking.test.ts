import {expect, it} from 'vitest';
import {insertBooking, insertCompany, insertCustomer} from '../../../test/factories.ts';
import {server, setUpTestServer} from '../../../test/testServer.ts';

setUpTestServer();

async function insertBookingFor(customerOverrides = {}) {
  await insertCompany();
  const customer = await insertCustomer(customerOverrides);
  return insertBooking({customerId: customer.id, distanceKm: 10, amount: 3300});
}

async function requestQuote(request: object) {
  return (await server.dispatcherApi.post('/bookings/quote').send(request)).body;
}

it('itemises a business rate', async () => {
  const quote = await requestQuote(await insertBookingFor({isBusiness: true}));

  expect(quote).toMatchObject({
    amount: 4000,
    breakdown: {baseFee: 2000, distanceCharge: 1500, itemCharge: 500, rounding: 0},
  });
});

it('gives only the distance for a customer who is not a business', async () => {
  const quote = await requestQuote(await insertBookingFor());

  expect(quote).toEqual({distanceKm: 10, amount: null, breakdown: null});
});

it('gives the saved amount for an edit that does not reprice', async () => {
  const booking = await insertBookingFor({isBusiness: true});

  const quote = await requestQuote({...booking, bookingId: booking.id});

  expect(quote).toEqual({distanceKm: 10, amount: 3300, breakdown: null});
});
