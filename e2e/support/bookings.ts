import {expect, type Page} from '@playwright/test';
import {openTab, pressAndHold, pressButton} from './actions';
import type {ApiClient} from './apiClient';
import {createDriver} from './records';

export function getBookingCard(page: Page, ref = 'RB-') {
  return page.getByRole('button', {name: new RegExp(`\\d\\d:\\d\\d ${ref}`)}).first();
}

/** Opens the Bookings tab and selects all of the day's `bookingCount` bookings. */
export async function selectAllBookings(page: Page, bookingCount: number) {
  await openTab(page, 'Bookings');
  await pressAndHold(getBookingCard(page));
  if (bookingCount > 1) {
    await pressButton(page, 'Select all');
  }
  await expect(page.getByRole('heading', {name: `${bookingCount} selected`})).toBeVisible();
}

/** Assigns the booking to a new driver and marks it in transit. */
export async function startTransit(api: ApiClient, bookingId: string) {
  const bookingIds = [bookingId];
  await api.post('/bookings/bulk/assign', {bookingIds, driverId: (await createDriver(api)).id});
  await api.post('/bookings/bulk/status', {bookingIds, status: 'in_transit'});
}
