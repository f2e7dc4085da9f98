import {getVisibleText, pressButton} from '../support/actions';
import {createDriverApp, getNotification, setAppState} from '../support/chat';
import {expect, test} from '../support/fixtures';

test('acceptance check 9: a notification in the background opens its thread and clears unread', async ({
  api,
  app,
  page,
  server,
}) => {
  const driverApp = await createDriverApp(api, server.url);
  const firstFrame = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'));
  await app.signIn();
  await firstFrame;
  await setAppState(page, 'background');

  await driverApp.sendMessage('Lift is out at Glebe');

  await expect(getNotification(page)).toContainText("Jack O'Brien");
  await expect(getNotification(page)).toContainText('Lift is out at Glebe');
  expect(await api.get('/conversations/unread')).toMatchObject({driver: 1});

  await getNotification(page).click();
  await setAppState(page, 'active');

  await expect(page.getByRole('heading', {name: "Jack O'Brien"})).toBeVisible();
  await expect(getVisibleText(page, 'Lift is out at Glebe')).toBeVisible();
  await expect.poll(() => api.get('/conversations/unread')).toMatchObject({driver: 0});
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', {name: 'Inbox', exact: true})).toBeVisible();
});
