import {screen} from '@testing-library/react-native';
import {buildRateCard} from '../../../dev/fake-api/responses/customers';
import {fillField, openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

async function openRateCard(overrides = {}) {
  const rateCard = buildRateCard(overrides);
  api.setResponse('GET /rate-cards', {items: [rateCard], nextCursor: null});
  api.setResponse('PATCH /rate-cards/*', rateCard);
  api.setResponse('DELETE /rate-cards/*', undefined);
  api.setResponse('GET /rate-cards/examples', ({query}) => ({
    items: [
      {
        distanceKm: 10,
        itemCount: 2,
        amount: query.perKm === 300 ? 6000 : 4500,
        isMinimumApplied: false,
      },
    ],
    nextCursor: null,
  }));
  await renderApp();
  await openDrawerEntry('Rate cards');
  await pressButton(/Standard business/);
}

it('updates the worked example as an amount is typed', async () => {
  await openRateCard();

  await fillField('Per km', '3');

  expect(await screen.findByText('$60.00')).toBeOnTheScreen();
});

it('saves amounts in cents, however they are typed', async () => {
  await openRateCard();
  await fillField('Base fee', '$45.00');
  await fillField('Minimum', '1,250.5');

  await pressButton('Save rate card');
  await screen.findByText('Rate card saved');

  expect(api.getRequests('PATCH /rate-cards/*')).toMatchObject([
    {body: {baseFee: 4500, minCharge: 125_050}},
  ]);
});

it('refuses an ambiguous amount', async () => {
  await openRateCard();
  await fillField('Per km', '1,50');

  await pressButton('Save rate card');

  expect(await screen.findByText('Enter an amount like 45 or 1,250.50')).toBeOnTheScreen();
});

it('deletes an unused rate card after confirmation', async () => {
  await openRateCard();

  await pressButton('Delete rate card');
  await pressButton('Delete');

  expect(await screen.findByText('Rate card deleted')).toBeOnTheScreen();
});

it('offers no deletion while customers use the rate card', async () => {
  await openRateCard({customerCount: 3});

  await screen.findByText('Their existing bookings keep their prices');

  expect(screen.queryByRole('button', {name: 'Delete rate card'})).toBeNull();
});
