import type {Page} from '@playwright/test';
import type {BookingPage} from '@/shared/api/generated/api.schemas';
import {TODAY} from '../../server/dev/e2e-host/startTime';
import {getVisibleText, openTab, pressAndHold, pressButton} from '../support/actions';
import {getBookingCard} from '../support/bookings';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createBooking} from '../support/records';

async function dismissSheet(page: Page) {
  await page.mouse.click(160, 8);
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
}

async function selectSheetOption(page: Page, name: string, role: 'radio' | 'checkbox' = 'radio') {
  const sheet = page.getByRole('dialog');
  // A click during the opening animation would scroll the sheet's container.
  await expect(sheet).toBeInViewport({ratio: 0.98});
  await sheet.getByRole(role, {name}).click();
}

test.beforeEach(async ({app, page}) => {
  await app.signIn();
  await openTab(page, 'Bookings');
  await expect(page.getByRole('heading', {name: 'Bookings', exact: true})).toBeVisible();
});

test('list and filters', async ({page}) => {
  await captureScreen(page, 'bookings');
  await pressButton(page, 'Filter bookings');
  await selectSheetOption(page, 'Furniture', 'checkbox');
  await selectSheetOption(page, 'Delivered', 'checkbox');
  await captureScreen(page, 'bookings-filters');
  await pressButton(page, /^Show/);
  await captureScreen(page, 'bookings-filtered');

  await page.route('**/bookings?*', () => {});
  await page.getByRole('radio', {name: 'Thursday 14 January'}).click();
  await captureScreen(page, 'bookings-loading', {isLoadingState: true});
});

test('search', async ({page}) => {
  await pressButton(page, 'Search bookings');
  await captureScreen(page, 'bookings-search');
  await page.getByRole('searchbox').fill('street');
  await expect(getBookingCard(page)).toBeVisible();
  await captureScreen(page, 'bookings-search-results');
  await page.getByRole('searchbox').fill('zzz');
  await expect(getVisibleText(page, 'Nothing matches')).toBeVisible();
  await captureScreen(page, 'bookings-search-no-results');
});

test('assign', async ({page}) => {
  await page.getByRole('radio', {name: /^Pending/}).click();
  await pressAndHold(getBookingCard(page));
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'bookings-selection');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Assign');
  await selectSheetOption(page, "Jack O'Brien");
  await captureScreen(page, 'bookings-assign');
});

test('bulk actions', async ({page}) => {
  await pressAndHold(getBookingCard(page));
  await pressButton(page, 'Select all');
  await pressButton(page, 'Status');
  await selectSheetOption(page, 'In transit');
  await captureScreen(page, 'bookings-status');
  await dismissSheet(page);
  await pressButton(page, 'Unassign');
  await captureScreen(page, 'bookings-unassign');
  await dismissSheet(page);
  await pressButton(page, 'Reschedule');
  await captureScreen(page, 'bookings-reschedule');
  await pressButton(page, /^Move to/);
  await expect(page.getByRole('dialog', {name: /skipped/})).toBeVisible();
  await captureScreen(page, 'bookings-result');
});

test('pending booking', async ({page}) => {
  await page.getByRole('radio', {name: /^Pending/}).click();
  await getBookingCard(page).click();
  await captureScreen(page, 'booking-pending');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'booking-menu');
});

test('delivered booking', async ({page}) => {
  await page.getByRole('radio', {name: /^Delivered/}).click();
  await getBookingCard(page).click();
  await captureScreen(page, 'booking-delivered');
});

test('long name, then offline', async ({api, context, page}) => {
  const customerName = 'Konstantinos Papadopoulos-Featherstonehaugh Interiors Pty Ltd';
  const {ref} = await createBooking(api, {customerName, windowStart: '05:00'});
  await expect(getBookingCard(page, ref)).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'bookings-offline');
  await getBookingCard(page, ref).click();
  await captureScreen(page, 'booking-offline');
});

test('booking in transit', async ({api, page}) => {
  const {items} = await api.get<BookingPage>(`/bookings?date=${TODAY}&status=in_transit`);
  await api.patch(`/bookings/${items[0]!.id}`, {
    updatedAt: items[0]!.updatedAt,
    notes: 'Use the rear lane. The lift is out.',
    contactName: 'Minh Tran',
    contactPhone: '0491 570 313',
  });
  await page.getByRole('radio', {name: /^In transit/}).click();
  await getBookingCard(page).click();
  await captureScreen(page, 'booking');
  await getVisibleText(page, /^Created$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-timeline');

  await pressButton(page, 'Update status');
  await selectSheetOption(page, 'Delivered');
  await captureScreen(page, 'booking-status-delivered');
  await pressButton(page, 'Change');
  await selectSheetOption(page, 'Failed');
  await selectSheetOption(page, 'No access');
  await captureScreen(page, 'booking-status-failed');
  await pressButton(page, 'Mark failed');
  await captureScreen(page, 'booking-status-confirmation');
});

test.describe('without bookings', () => {
  test.use({dataSet: 'empty'});

  test('empty day', ({page}) => captureScreen(page, 'bookings-empty'));
});
