import {focusManager} from '@tanstack/react-query';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildMessage} from '../../../dev/fake-api/responses/chat';
import {buildStaffUser} from '../../../dev/fake-api/responses/company';
import {openThread, receiveMessage} from '../../../test/chatActions';
import {
  fillField,
  openDrawerEntry,
  pressButton,
  renderApp,
  renderSignedOutApp,
} from '../../../test/renderApp';
import {api, services, socketServer} from '../../../test/testEnvironment';

const CONVERSATION_TARGET = {type: 'conversation', id: 'conversation-1'} as const;
const BOOKING = {bookingId: 'booking-1', ref: 'RB-10482', customerName: 'Linh Nguyen'};
const FAILURE_EVENT = {type: 'booking.failed', ...BOOKING, failedReason: 'no_access'} as const;

afterEach(() => act(() => focusManager.setFocused(undefined)));

async function renderRegisteredApp() {
  await renderApp();
  await waitFor(() => expect(services.pushGateway.registeredToken).not.toBeNull());
}

async function pressSwitch() {
  await openDrawerEntry('Settings');
  await userEvent.press(await screen.findByRole('switch', {name: /^Notifications/}));
}

it('registers the installation id with the server', async () => {
  await renderRegisteredApp();

  expect(api.getRequests('POST /device-tokens')).toMatchObject([
    {body: {token: services.pushGateway.registeredToken, platform: 'ios'}},
  ]);
});

it('notifies an incoming message', async () => {
  await renderRegisteredApp();

  await receiveMessage({text: 'Lift is out'});

  expect(services.pushGateway.notifications).toEqual([
    {title: "Jack O'Brien", body: 'Lift is out', target: CONVERSATION_TARGET},
  ]);
});

it("does not notify a colleague's reply to a driver", async () => {
  await renderRegisteredApp();

  await receiveMessage({senderType: 'staff', senderId: 'staff-2'});

  expect(services.pushGateway.notifications).toEqual([]);
});

it('notifies the open thread only in the background', async () => {
  await renderRegisteredApp();
  await openThread();

  await receiveMessage({text: 'Foreground'});
  await act(() => focusManager.setFocused(false));
  await receiveMessage({sequence: 3, text: 'Background'});

  expect(services.pushGateway.notifications).toMatchObject([{body: 'Background'}]);
});

it('asks for the messages after the last notified one on reconnect', async () => {
  await renderRegisteredApp();
  await receiveMessage({sentAt: '2027-01-12T00:00:00.000Z'});

  await socketServer.closeConnection();

  await waitFor(() =>
    expect(socketServer.receivedEvents).toContainEqual({
      type: 'message.sync',
      since: '2027-01-12T00:00:00.000Z',
    }),
  );
});

it('notifies a message that was missed while disconnected', async () => {
  await renderRegisteredApp();

  await socketServer.sendEvent({
    type: 'message.missed',
    messages: [buildMessage({text: null, mime: 'image/jpeg'})],
    syncedAt: '2027-01-12T00:00:00.000Z',
  });

  expect(services.pushGateway.notifications).toMatchObject([{body: 'Photo'}]);
});

it('notifies a booking that someone else failed', async () => {
  await renderRegisteredApp();

  await socketServer.sendEvent({...FAILURE_EVENT, actorId: 'staff-1'});
  await socketServer.sendEvent({...FAILURE_EVENT, actorId: 'driver-1'});

  expect(services.pushGateway.notifications).toEqual([
    {
      title: 'RB-10482 failed',
      body: 'Linh Nguyen · No access',
      target: {type: 'booking', id: 'booking-1'},
    },
  ]);
});

it('notifies a late arrival in Sydney time', async () => {
  await renderRegisteredApp();

  await socketServer.sendEvent({
    type: 'booking.late',
    ...BOOKING,
    eta: '2027-01-12T01:20:00.000Z',
    windowEnd: '12:00',
  });

  expect(services.pushGateway.notifications).toMatchObject([
    {body: 'Linh Nguyen · Arriving 12:20, due by 12:00'},
  ]);
});

it('notifies a session that expires in the background', async () => {
  await renderRegisteredApp();
  await act(() => focusManager.setFocused(false));

  await socketServer.closeConnection(4401);

  expect(services.pushGateway.notifications).toMatchObject([{title: 'You’ve been signed out'}]);
});

it('opens the thread of a tap that starts the app', async () => {
  services.pushGateway.dispatchTap(CONVERSATION_TARGET);
  api.setResponse('POST /auth/login', {token: 'new-token', user: buildStaffUser()});

  await renderSignedOutApp();
  await fillField('Email', 'priya@example.com');
  await fillField('Password', 'any-password');
  await pressButton('Sign in');

  expect(await screen.findByRole('heading', {name: "Jack O'Brien"})).toBeOnTheScreen();
});

it('opens the booking of a tapped update', async () => {
  await renderRegisteredApp();

  await act(() => services.pushGateway.dispatchTap({type: 'booking', id: 'booking-7'}));

  await waitFor(() => expect(api.getRequests('GET /bookings/booking-7')).not.toEqual([]));
});

it('shows no notification once switched off', async () => {
  await renderRegisteredApp();
  await pressSwitch();

  await receiveMessage();

  expect(services.pushGateway.notifications).toEqual([]);
});

it('unregisters once switched off', async () => {
  await renderRegisteredApp();

  await pressSwitch();

  expect(services.pushGateway.registeredToken).toBeNull();
  expect(api.getRequests('DELETE /device-tokens/*')).toHaveLength(1);
});

it('unregisters and clears notifications on sign-out', async () => {
  await renderRegisteredApp();
  await receiveMessage();

  await openDrawerEntry('Settings');
  await pressButton('Sign out');
  await screen.findByRole('button', {name: 'Sign in'});

  expect(services.pushGateway).toMatchObject({registeredToken: null, notifications: []});
});

it("offers the phone's settings when the permission is denied", async () => {
  services.pushGateway.isPermitted = false;
  const openSettings = jest.spyOn(services.pushGateway, 'openPermissionSettings');
  await renderApp();

  await pressSwitch();
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});
