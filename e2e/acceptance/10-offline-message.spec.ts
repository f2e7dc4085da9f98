import {getVisibleText} from '../support/actions';
import {createDriverApp, openThread, sendText} from '../support/chat';
import {expect, test} from '../support/fixtures';

test('acceptance check 10: a message written offline is pending, then sent on reconnect', async ({
  api,
  app,
  context,
  page,
  server,
}) => {
  const driverApp = await createDriverApp(api, server.url);
  await driverApp.sendMessage('What is the gate code?');
  await app.signIn();
  await openThread(page);
  await context.setOffline(true);

  await sendText(page, 'Gate code is 4471.');

  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect(await driverApp.listReceivedMessages()).toEqual([]);

  await context.setOffline(false);

  await expect(page.getByLabel(/^Sent /)).toBeInViewport();
  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  expect(await driverApp.listReceivedMessages()).toMatchObject([{text: 'Gate code is 4471.'}]);
});
