import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {getVisibleText, pressButton} from '../support/actions';
import {fillBookingForm} from '../support/bookingForm';
import {expect, test} from '../support/fixtures';
import {createCustomer, createRateCard, saveCompany} from '../support/records';

test('acceptance check 2: two items over 10 km cost a business $45.00', async ({
  app,
  api,
  page,
}) => {
  await saveCompany(api);
  const rateCard = await createRateCard(api, {baseFee: 2000, perKm: 150, perItem: 500});
  await createCustomer(api, {name: 'Banksia Books', isBusiness: true, rateCardId: rateCard.id});
  await app.signIn();

  await pressButton(page, 'New booking');
  await fillBookingForm(page, {
    customerName: 'Banksia Books',
    dropoff: DEMO_ADDRESSES.tenKmFromDepot,
    itemDescriptions: ['Carton', 'Archive box'],
  });
  await expect(getVisibleText(page, '10.0 km × $1.50')).toBeVisible();
  await pressButton(page, 'Save booking');

  await expect(getVisibleText(page, /^Created$/)).toBeVisible();
  await expect(getVisibleText(page, '$45.00').first()).toBeVisible();
});
