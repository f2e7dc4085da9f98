import {expect, type Page} from '@playwright/test';
import type {Route} from '@/shared/api/generated/api.schemas';
import {TODAY} from '../../server/dev/e2e-host/startTime';
import {openTab} from './actions';
import type {ApiClient} from './apiClient';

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

function getStopRow(page: Page, seq: number) {
  return page.getByRole('button', {name: new RegExp(`^${seq} `)});
}

export async function openStopMenu(page: Page, seq: number) {
  await getStopRow(page, seq).click();
}

/** Drags the stop at `fromSeq` up to `toSeq`. The lifted row grows, and the target row makes room for it. */
export async function dragStopUp(page: Page, fromSeq: number, toSeq: number) {
  const getRowBox = async (seq: number) => (await getStopRow(page, seq).boundingBox())!;
  const handle = getStopRow(page, fromSeq)
    .locator('..')
    .getByRole('img', {name: /^Drag to move/});
  const {width} = await getRowBox(fromSeq);
  // The list ignores a press until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await getRowBox(fromSeq)).width, {timeout: 3000})
      .toBeGreaterThan(width);
  }).toPass();
  const target = await getRowBox(toSeq);
  await page.mouse.move(target.x + target.width, target.y + target.height / 2, {steps: 10});
  await expect.poll(async () => (await getRowBox(toSeq)).y).toBeGreaterThan(target.y);
  await page.mouse.up();
}
