import type {Locator, Page} from '@playwright/test';

const LONG_PRESS_DURATION_MS = 900;

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await scope.getByRole('button', {name, exact: true}).click();
}

export async function pressAndHold(locator: Locator) {
  await locator.click({delay: LONG_PRESS_DURATION_MS});
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

export async function openDrawerEntry(page: Page, name: string) {
  await pressButton(page, 'Open menu');
  await page.getByRole('menuitem', {name, exact: true}).click();
}

/** Finds text on the current screen. Covered screens and other tabs stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({visible: true});
}

/** Enters a YYYY-MM-DD or HH:mm value in the open date or time picker. */
export async function confirmPickerValue(page: Page, value: string) {
  await page.getByRole('dialog').locator('input[type=date], input[type=time]').fill(value);
  await pressButton(page, 'Done');
}
