import {kebabCase} from 'es-toolkit';
import type {BookingPage} from '@/shared/api/generated/api.schemas';
import {TODAY} from '../../server/dev/e2e-host/startTime';
import {confirmPickerValue, openDrawerEntry, openTab, pressButton} from '../support/actions';
import type {ApiClient} from '../support/apiClient';
import {getBookingCard} from '../support/bookings';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

const PERSON_NAME = 'Alexandria Wolfeschlegelsteinhausen Papadopoulos-Nguyễn Snr.';
const COMPANY_NAME = 'Amalgamated Northern Beaches Office Furniture Supply Pty Ltd';

async function renameRecord(api: ApiClient, path: string, name: string) {
  const {updatedAt} = await api.get<{updatedAt: string}>(path);
  await api.patch(path, {name, updatedAt});
}

test.use({viewport: {width: 320, height: 1100}});

test.beforeEach(async ({api, app}) => {
  const [booking] = (await api.get<BookingPage>(`/bookings?date=${TODAY}&status=delivered`)).items;
  await renameRecord(api, `/drivers/${booking?.driverId}`, PERSON_NAME);
  await renameRecord(api, `/customers/${booking?.customerId}`, COMPANY_NAME);
  await api.patch(`/staff/${api.user.id}`, {name: PERSON_NAME, updatedAt: api.user.updatedAt});
  await app.signIn();
});

test('dispatch and the drawer screens', async ({page}) => {
  await captureScreen(page, 'narrow-dispatch');
  for (const name of ['Calendar', 'Staff', 'Rate cards', 'Company details', 'Settings']) {
    await openDrawerEntry(page, name);
    await captureScreen(page, `narrow-${kebabCase(name)}`);
    await pressButton(page, 'Back');
  }
  await openTab(page, 'Vehicles');
  await pressButton(page, 'Add vehicle');
  await pressButton(page, /^Driver,/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'narrow-driver-picker');
});

test('a driver and their bookings', async ({page}) => {
  await openDrawerEntry(page, 'Drivers');
  await captureScreen(page, 'narrow-drivers');
  await pressButton(page, /Alexandria Wolfe/);
  await captureScreen(page, 'narrow-driver-profile');
  await pressButton(page, /^Today’s bookings/);
  await captureScreen(page, 'narrow-booking-list');
  await getBookingCard(page).click();
  await captureScreen(page, 'narrow-booking-detail');
  await pressButton(page, 'Book again');
  await captureScreen(page, 'narrow-booking-review');
});

test('reports', async ({page}) => {
  await openDrawerEntry(page, 'Reports');
  for (const title of ['Daily report', 'Capacity utilisation', 'Driver summary', 'Staff report']) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `narrow-report-${kebabCase(title)}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^COD summary/);
  for (const name of ['Today', '30 days']) {
    await page.getByRole('radio', {name}).click();
    await captureScreen(page, `narrow-report-range-${kebabCase(name)}`);
  }
  await page.getByRole('radio', {name: 'Custom'}).click();
  await pressButton(page, /^From/);
  await confirmPickerValue(page, '2026-01-12');
  await pressButton(page, 'Show report');
  await expect(page.getByText('Show report')).toHaveCount(0);
  await captureScreen(page, 'narrow-report-range-year');
});
