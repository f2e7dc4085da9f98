import {openDrawerEntry, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('dispatch and calendar', async ({app, context, page}) => {
  await app.signIn();
  await expect(page.getByText('26°')).toBeVisible();
  await captureScreen(page, 'dispatch');

  await context.setOffline(true);
  await captureScreen(page, 'dispatch-offline');
  await context.setOffline(false);

  await pressButton(page, /^Friday 8 January/);
  await page.getByRole('button', {name: /Cancelled$/}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dispatch-chart');

  await openDrawerEntry(page, 'Calendar');
  await captureScreen(page, 'calendar');
});

test('dispatch without data', async ({app, page}) => {
  await page.route('**/dispatch/summary*', () => {});
  await app.signIn();
  await captureScreen(page, 'dispatch-loading', {isLoadingState: true});

  await page.route('**/dispatch/summary*', route =>
    route.fulfill({
      status: 500,
      contentType: 'application/problem+json',
      json: {code: 'internal_error'},
    }),
  );
  await page.reload();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'dispatch-error');
});

test.describe('a new installation', () => {
  test.use({dataSet: 'empty'});

  test('set-up checklist', async ({app, page}) => {
    await app.signIn();
    await expect(page.getByText('Set up your company')).toBeVisible();
    await captureScreen(page, 'dispatch-setup');
  });
});
