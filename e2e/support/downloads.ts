import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {pressButton} from './actions';

/** Presses a button that shares a file, which the browser preview does as a download. */
export async function captureSharedFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return {name: download.suggestedFilename(), content: await readFile(await download.path())};
}
