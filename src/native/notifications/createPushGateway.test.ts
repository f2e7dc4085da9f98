import notifee, {
  AndroidForegroundServiceType,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {enqueuePermissionRequest} from '../enqueuePermissionRequest';
import {createPushGateway} from './createPushGateway';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const mockedNotifee = jest.mocked(notifee);
const TARGET = {type: 'conversation', id: 'conversation-1'} as const;
const PRESS_EVENT = {type: EventType.PRESS, detail: {notification: {data: TARGET}}};

function createGateway(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const gateway = createPushGateway();
  const tapListener = jest.fn();
  gateway.onTap(tapListener);
  return {gateway, tapListener};
}

function getDisplayedNotification() {
  return mockedNotifee.displayNotification.mock.lastCall?.[0];
}

afterEach(() => jest.clearAllMocks());

it('reports a denied permission', async () => {
  mockedNotifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  } as NotificationSettings);

  expect(await createGateway('ios').gateway.requestPermission()).toBe(false);
});

it('requests its permission only after an open prompt is answered', async () => {
  let answerPrompt = () => {};
  void enqueuePermissionRequest(() => new Promise<void>(resolve => (answerPrompt = resolve)));
  const request = createGateway('android').gateway.requestPermission();
  await new Promise(resolve => setImmediate(resolve));
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  answerPrompt();

  expect(await request).toBe(true);
});

it('starts a foreground service without a timeout on Android', async () => {
  await createGateway('android').gateway.register('installation-1');

  expect(getDisplayedNotification()?.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING],
  });
});

it('starts no service on iOS', async () => {
  await createGateway('ios').gateway.register('installation-1');

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('stops the service only after a start in progress', async () => {
  const {gateway} = createGateway('android');

  await Promise.all([gateway.register('installation-1'), gateway.unregister()]);

  expect(mockedNotifee.stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(
    mockedNotifee.displayNotification.mock.invocationCallOrder[0]!,
  );
});

it('starts the service after an earlier start failed', async () => {
  const {gateway} = createGateway('android');
  mockedNotifee.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));
  await expect(gateway.register('installation-1')).rejects.toThrow('Start not allowed');

  await expect(gateway.register('installation-1')).resolves.toBeUndefined();
});

it.each([
  ['android', 'Fits &lt;2 m &amp; light'],
  ['ios', 'Fits <2 m & light'],
] as const)('keeps message text literal on %s', async (platform, expectedBody) => {
  await createGateway(platform).gateway.showNotification({
    title: 'Jack',
    body: 'Fits <2 m & light',
    target: TARGET,
  });

  expect(getDisplayedNotification()).toMatchObject({body: expectedBody, data: TARGET});
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async method => {
    const {tapListener} = createGateway('ios');

    await mockedNotifee[method].mock.lastCall![0](PRESS_EVENT);

    expect(tapListener).toHaveBeenCalledWith('conversation-1');
  },
);

it('ignores a dismissal', () => {
  const {tapListener} = createGateway('ios');

  mockedNotifee.onForegroundEvent.mock.lastCall![0]({...PRESS_EVENT, type: EventType.DISMISSED});

  expect(tapListener).not.toHaveBeenCalled();
});

it('holds the press that started the app until a listener subscribes', async () => {
  mockedNotifee.getInitialNotification.mockResolvedValueOnce({
    notification: {data: {type: 'booking', id: 'booking-1'}},
    pressAction: {id: 'default'},
  });
  const {gateway} = createGateway('android');
  await new Promise(resolve => setImmediate(resolve));
  const listener = jest.fn();

  gateway.onBookingTap(listener);

  expect(listener.mock.calls).toEqual([['booking-1']]);
});
