import {getVisibleText, openTab, pressButton} from './support/actions';
import {
  attachFile,
  createDriverApp,
  openThread,
  PDF_PATH,
  PHOTO_PATH,
  sendText,
} from './support/chat';
import {expect, test} from './support/fixtures';

test('message a driver and see that it was read', async ({api, app, page, server}) => {
  const driverApp = await createDriverApp(api, server.url);
  await app.signIn();
  await openTab(page, 'Inbox');
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await pressButton(page, 'New message');
  await pressButton(page, /Jack O'Brien/);
  await sendText(page, 'Use the rear lane');
  await expect(page.getByLabel(/^Sent /)).toBeVisible();

  await driverApp.markRead();

  await expect(page.getByLabel(/^Read, /)).toBeVisible();
});

test('send a photo and open it full screen', async ({api, app, page, server}) => {
  const driverApp = await createDriverApp(api, server.url);
  await driverApp.sendMessage('Which door?');
  await app.signIn();
  await openThread(page);

  await attachFile(page, 'Choose a photo', PHOTO_PATH);
  await sendText(page, 'This one');
  await expect(page.getByLabel(/^Sent /)).toBeVisible();
  await pressButton(page, 'Open photo');

  await expect(page.getByRole('img', {name: 'Photo'})).toHaveJSProperty('naturalWidth', 1600);
  expect(await driverApp.listReceivedMessages()).toMatchObject([
    {text: 'This one', mime: 'image/jpeg'},
  ]);
});

test('a pending file is sent after the app restarts', async ({api, app, page, server}) => {
  const driverApp = await createDriverApp(api, server.url);
  await driverApp.sendMessage('Where do I park?');
  await app.signIn();
  await openThread(page);
  await page.route('**/attachments', route => route.abort());
  await attachFile(page, 'Choose a file', PDF_PATH);
  await pressButton(page, 'Send');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await page.reload();
  await page.unrouteAll();

  await expect
    .poll(() => driverApp.listReceivedMessages())
    .toMatchObject([{attachmentName: 'dock-guide.pdf', mime: 'application/pdf'}]);
});

test('scroll back through a long thread, then reply', async ({api, app, page, server}) => {
  const driverApp = await createDriverApp(api, server.url);
  for (let stopNumber = 1; stopNumber <= 120; stopNumber++) {
    await driverApp.sendMessage(`Stop ${stopNumber} done`);
  }
  await app.signIn();
  await openThread(page);
  await expect(getVisibleText(page, 'Stop 119 done')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getVisibleText(page, 'Stop 1 done')).toBeInViewport({timeout: 300});
  }).toPass({intervals: [0], timeout: 40_000});
  await sendText(page, 'Great work');

  await expect(page.getByLabel(/^Sent /)).toBeInViewport();
});
