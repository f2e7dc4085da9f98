import {expect, type Page} from '@playwright/test';
import type {Route} from '@/shared/api/generated/api.schemas';
import {TODAY} from '../../server/dev/e2e-host/startTime';
import {openTab, pressButton} from './actions';
import type {ApiClient} from './apiClient';

const DRAG_ACTIVATION_DELAY_MS = 500;

export function createRoute(api: ApiClient, bookings: {id: string}[], overrides = {}) {
  const bookingIds = bookings.map(booking => booking.id);
  return api.post<Route>('/routes', {date: TODAY, bookingIds, ...overrides});
}

/** Opens today's first route whose card matches `cardText`. */
export async function openRoute(page: Page, cardText: RegExp = /Stops done/) {
  await openTab(page, 'Routes');
  await page.getByRole('button', {name: cardText}).first().click();
  await expect(page.getByRole('button', {name: 'Expand or shrink the stop list'})).toBeInViewport();
}

export async function openStopMenu(page: Page, seq: number) {
  await pressButton(page, new RegExp(`^${seq} `));
}

/** Drags the stop of `customerName` onto the row of `targetName`. */
export async function dragStop(page: Page, customerName: string, targetName: string) {
  const getHandle = (name: string) => page.getByRole('img', {name: `Drag to move ${name}`});
  await getHandle(customerName).last().hover();
  const target = (await getHandle(targetName).first().boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_DELAY_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 4, {steps: 20});
  await page.waitForTimeout(DRAG_ACTIVATION_DELAY_MS);
  await page.mouse.up();
}
