import {expect, type Page} from '@playwright/test';

/** Saves `screenshots/<name>-light.png` and `-dark.png`, once no skeleton is showing. */
export async function captureScreen(page: Page, name: string, {isLoadingState = false} = {}) {
  if (!isLoadingState) {
    await expect(page.getByRole('progressbar', {name: 'Loading', exact: true})).toHaveCount(0);
  }
  for (const dialog of await page.getByRole('dialog').all()) {
    await expect(dialog).toBeInViewport({ratio: 0.98});
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await page.evaluate(async () => {
      for (let frameCount = 0; frameCount < 12; frameCount++) {
        await new Promise(requestAnimationFrame);
      }
    });
    await page.screenshot({path: `screenshots/${name}-${colorScheme}.png`});
  }
}
