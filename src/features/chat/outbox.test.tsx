import {screen, waitFor} from '@testing-library/react-native';
import {getOutboxKey} from '@/entities/outbox/outboxPersistence';
import {buildStaffUser} from '../../../dev/fake-api/responses/company';
import {
  acknowledgeMessage,
  getSentMessages,
  openThread,
  sendText,
  setOnline,
  waitForSentMessage,
} from '../../../test/chatActions';
import {fillField, openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api, services, socketServer} from '../../../test/testEnvironment';

async function queueMessage() {
  await renderApp();
  await openThread();
  await sendText('Gate code is 4471.');
  return waitForSentMessage();
}

async function rejectMessage() {
  const {clientId} = await queueMessage();
  await socketServer.sendEvent({
    type: 'error',
    status: 422,
    code: 'recipient_inactive',
    detail: '',
    clientId,
  });
}

async function sendFile() {
  services.mediaPicker.setResult({
    uri: 'file:///cache/a.pdf',
    name: 'Run sheet.pdf',
    mimeType: 'application/pdf',
    byteCount: 86_000,
  });
  await pressButton('Attach');
  await pressButton('Choose a file');
  await screen.findByRole('button', {name: 'Remove attachment'});
  await pressButton('Send');
}

async function signInAfterExpiry(staffId: string) {
  const user = buildStaffUser({id: staffId});
  api.setResponse('POST /auth/login', {token: 'new-token', user});
  await socketServer.closeConnection(4401);
  await fillField('Email', user.email);
  await fillField('Password', 'any-password');
  await pressButton('Sign in');
}

async function pressSignOut() {
  await pressButton('Back');
  await openDrawerEntry('Settings');
  await pressButton('Sign out');
}

it('shows why a message was rejected', async () => {
  await rejectMessage();

  expect(await screen.findByText('This person no longer has access.')).toBeOnTheScreen();
});

it('retries a rejected message with the same clientId', async () => {
  await rejectMessage();

  await pressButton('Retry');

  expect(await waitForSentMessage(1)).toEqual(getSentMessages()[0]);
});

it('deletes a rejected message', async () => {
  await rejectMessage();

  await pressButton('Delete');

  expect(screen.queryByText('Gate code is 4471.')).not.toBeOnTheScreen();
});

it('deletes its copy of a file once the message is acknowledged', async () => {
  api.setResponse('POST /attachments', {});
  await renderApp();
  await openThread();
  await sendFile();
  const event = await waitForSentMessage();
  expect(services.attachmentFiles.storedPaths.size).toBe(1);

  await acknowledgeMessage(event);

  expect(services.attachmentFiles.storedPaths.size).toBe(0);
});

it('rejects a message whose file has disappeared', async () => {
  await renderApp();
  await openThread();
  await setOnline(false);
  await sendFile();
  services.attachmentFiles.storedPaths.clear();

  await setOnline(true);

  expect(await screen.findByText(/no longer on your phone/)).toBeOnTheScreen();
});

it('keeps the outbox through an expired session for the same user', async () => {
  await queueMessage();

  await signInAfterExpiry('staff-1');
  await openThread();

  expect(await screen.findByLabelText('Pending')).toBeOnTheScreen();
});

it('hides the outbox from the next user', async () => {
  await queueMessage();

  await signInAfterExpiry('staff-2');
  await openThread();

  expect(screen.queryByText('Gate code is 4471.')).not.toBeOnTheScreen();
});

it('keeps the outbox when sign-out is cancelled', async () => {
  await queueMessage();
  await pressSignOut();

  await pressButton('Stay signed in');

  expect(await services.keyValueStorage.getItem(getOutboxKey('staff-1'))).toContain('4471');
});

it('deletes the outbox when sign-out is confirmed', async () => {
  await queueMessage();
  await pressSignOut();

  await pressButton('Delete and sign out');
  await screen.findByRole('button', {name: 'Sign in'});

  await waitFor(async () =>
    expect(await services.keyValueStorage.getItem(getOutboxKey('staff-1'))).toBeNull(),
  );
});
