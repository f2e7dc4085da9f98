import {getVisibleText, openDrawerEntry, openTab, pressButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {
  attachFile,
  createDriverApp,
  getNotification,
  openThread,
  PDF_PATH,
  PHOTO_PATH,
  sendText,
  setAppState,
} from '../support/chat';
import {expect, test} from '../support/fixtures';

test('inbox and threads', async ({app, context, page}) => {
  await app.signIn();
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('zzz');
  await expect(getVisibleText(page, 'Nothing matches')).toBeVisible();
  await captureScreen(page, 'inbox-no-results');
  await pressButton(page, 'Clear filters');

  await pressButton(page, /Mia Thompson/);
  await attachFile(page, 'Choose a photo', PHOTO_PATH);
  await expect(page.getByRole('button', {name: 'Remove attachment'})).toBeVisible();
  await captureScreen(page, 'thread-photo');
  await pressButton(page, 'Open photo');
  await captureScreen(page, 'thread-photo-viewer');
  await page.mouse.dblclick(160, 420, {delay: 30});
  await captureScreen(page, 'thread-photo-zoomed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'New message');
  await captureScreen(page, 'inbox-new-message');
  await pressButton(page, /Aisha Khan/);
  await captureScreen(page, 'thread-empty');
  await pressButton(page, 'Back');

  await pressButton(page, /Jack O'Brien/);
  await sendText(page, 'No worries. I’ll text your next three stops.');
  await expect(page.getByLabel(/^Sent /)).toBeVisible();
  await captureScreen(page, 'thread');
  await context.setOffline(true);
  await sendText(page, 'Call me when you’re done.');
  await captureScreen(page, 'thread-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'inbox-offline');
  await pressButton(page, /Noah Williams/);
  await captureScreen(page, 'thread-not-cached');
  await sendText(page, 'Can you start early tomorrow?');
  await captureScreen(page, 'thread-not-cached-pending');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'thread-attach');
});

test.describe('on a new installation', () => {
  test.use({dataSet: 'empty'});

  test('website key', async ({app, page}) => {
    await app.signIn();
    await openDrawerEntry(page, 'Company details');
    await pressButton(page, 'Issue key');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, 'website-key-token');
    await pressButton(page, 'Done');
    await captureScreen(page, 'website-key-issued');
  });

  test('notification, upload and rejection', async ({api, app, page, server}) => {
    const driverApp = await createDriverApp(api, server.url, {
      name: 'Maximilian Alexander Featherstonehaugh-Papadopoulos the Third',
    });
    await app.signIn();
    await openTab(page, 'Inbox');
    await captureScreen(page, 'inbox-empty');

    await driverApp.sendMessage('Morning');
    await expect(page.getByRole('button', {name: /Maximilian/})).toBeVisible();
    await setAppState(page, 'background');
    await driverApp.sendMessage(
      'The dock is closed and security wants the paperwork. Can you send it through?',
    );
    await expect(getNotification(page)).toContainText('dock');
    await captureScreen(page, 'inbox-notification');

    await page.route('**/conversations/*/messages', () => {});
    await getNotification(page).click();
    await setAppState(page, 'active');
    await captureScreen(page, 'thread-loading', {isLoadingState: true});
    await pressButton(page, 'Back');
    await page.unrouteAll();
    await openThread(page, /Maximilian/);

    await page.route('**/attachments', () => {});
    await attachFile(page, 'Choose a file', PDF_PATH);
    await pressButton(page, 'Send');
    await expect(getVisibleText(page, '% uploaded')).toBeVisible();
    await page.getByRole('textbox', {name: 'Message'}).fill('Too long. '.repeat(450));
    await captureScreen(page, 'thread-uploading');
    await pressButton(page, 'Cancel upload');

    await page.context().setOffline(true);
    await sendText(page, 'Are you still there?');
    await api.delete(`/drivers/${driverApp.id}`);
    await page.context().setOffline(false);
    await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
    await captureScreen(page, 'thread-rejected');
  });
});
