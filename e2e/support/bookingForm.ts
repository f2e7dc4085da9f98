import type {Page} from '@playwright/test';
import {DEMO_ADDRESSES} from '../../server/dev/demoAddresses';
import {openTab, pressButton} from './actions';
import {getBookingCard} from './bookings';

interface BookingEntry {
  customerName: string;
  /** One of DEMO_ADDRESSES. */
  dropoff?: string;
  itemDescriptions?: string[];
  /** For a customer who is not a business. */
  price?: string;
}

/** Types `text` in the search field named `label`, and presses the first suggestion that contains it. */
export async function chooseSuggestion(page: Page, label: string, text: string) {
  await page.getByRole('searchbox', {name: label}).fill(text);
  await page.getByRole('button', {name: text}).first().click();
}

export async function fillItems(page: Page, descriptions: string[]) {
  for (const [index, description] of descriptions.entries()) {
    if (index > 0) {
      await pressButton(page, 'Add item');
    }
    await page.getByLabel(`Description, item ${index + 1}`).fill(description);
  }
}

/** Fills the open form with a delivery from the warehouse for an existing customer, up to the review. */
export async function fillBookingForm(
  page: Page,
  {
    customerName,
    dropoff = DEMO_ADDRESSES.newtown,
    itemDescriptions = ['Carton'],
    price,
  }: BookingEntry,
) {
  await chooseSuggestion(page, 'Search customers', customerName);
  await pressButton(page, 'Next: Addresses');
  await chooseSuggestion(page, 'Drop-off address', dropoff);
  await pressButton(page, 'Next: Items');
  await fillItems(page, itemDescriptions);
  if (price) {
    await page.getByRole('textbox', {name: 'Price'}).fill(price);
  }
  await pressButton(page, 'Next: Review');
}

/** Opens the edit form of today's first booking. */
export async function openEditForm(page: Page) {
  await openTab(page, 'Bookings');
  await getBookingCard(page).click();
  await pressButton(page, 'Edit');
}
