import {screen, waitFor} from '@testing-library/react-native';
import type {Message} from '@/shared/api/generated/api.schemas';
import {MediaPickerError} from '@/shared/services/MediaPicker';
import {buildConversation, buildMessage} from '../../../dev/fake-api/responses/chat';
import {
  acknowledgeMessage,
  openThread,
  receiveMessage,
  sendText,
  setOnline,
  waitForSentMessage,
} from '../../../test/chatActions';
import {fillField, pressButton, renderApp} from '../../../test/renderApp';
import {api, services, socketServer} from '../../../test/testEnvironment';

function setHistory(...newestFirst: Message[]) {
  api.setResponse('GET /conversations/*/messages', {items: newestFirst, nextCursor: null});
}

async function renderThread() {
  await renderApp();
  await openThread();
}

it('updates the tab badge when a message arrives', async () => {
  await renderApp();
  api.setResponse('GET /conversations/unread', {driver: 2, customer: 1, staff: 0});

  await receiveMessage();

  expect(await screen.findByRole('tab', {name: 'Inbox, 3 unread'})).toBeOnTheScreen();
});

it('marks a message as read when it arrives in the open thread', async () => {
  await renderThread();

  await receiveMessage({text: 'Lift is out'});
  await screen.findByText('Lift is out');

  expect(socketServer.receivedEvents).toContainEqual({
    type: 'message.read',
    conversationId: 'conversation-1',
    sequence: 2,
  });
});

it('shows a pending message while the history is loading', async () => {
  api.setResponse('GET /conversations/*/messages', () => new Promise(() => {}));
  await renderThread();

  await sendText('Use the rear lane');

  expect(await screen.findByText('Use the rear lane')).toBeOnTheScreen();
});

it('shows the read tick after a read receipt', async () => {
  await renderThread();
  await sendText('Use the rear lane');
  await acknowledgeMessage(await waitForSentMessage());

  await socketServer.sendEvent({
    type: 'message.read',
    conversationId: 'conversation-1',
    participantType: 'driver',
    readerType: 'driver',
    readerId: 'driver-1',
    sequence: 2,
    readAt: '2027-01-11T21:00:00.000Z',
  });

  expect(await screen.findByLabelText('Read, sent 07:52')).toBeOnTheScreen();
});

it('names the colleague who wrote a message', async () => {
  setHistory(buildMessage({senderType: 'staff', senderId: 'staff-2', senderName: 'Sam Reid'}));

  await renderThread();

  expect(await screen.findByText('Sam Reid')).toBeOnTheScreen();
});

it('loads missed messages after reconnecting', async () => {
  await renderThread();
  setHistory(buildMessage({sequence: 2, text: 'Missed'}), buildMessage());

  await socketServer.closeConnection();

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

it('shows a message that arrives while the history is loading', async () => {
  api.setResponse('GET /conversations/*/messages', () => new Promise(() => {}));
  await renderThread();
  const message = buildMessage({sequence: 2, text: 'Lift is out'});
  setHistory(message, buildMessage());

  await receiveMessage(message);

  expect(await screen.findByText('Lift is out')).toBeOnTheScreen();
});

it('opens a cached thread by participant while offline', async () => {
  api.setResponse('GET /conversations/contacts', {items: [buildConversation()], nextCursor: null});
  await renderThread();
  await pressButton('Back');
  await pressButton('New message');
  await screen.findByText('Driver · CX81LM · Online');
  await setOnline(false);

  await pressButton(/CX81LM/);

  expect(await screen.findByLabelText("From Jack O'Brien, 07:52")).toBeOnTheScreen();
});

it('keeps a draft when the thread is closed', async () => {
  await renderThread();
  await fillField('Message', 'Gate code is');
  await pressButton('Back');

  await pressButton(/Draft, Gate code is/);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Gate code is');
});

it('refuses text over 4,000 characters without truncating it', async () => {
  await renderThread();

  await fillField('Message', 'a'.repeat(4001));

  expect(
    screen.getByText('A message can have 4,000 characters. This one has 4,001.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it.each([
  ['too_large', /over 20 MB/],
  ['permission_denied', /Allow Runboard to use your camera/],
] as const)('explains the picker error %s', async (code, expectedText) => {
  services.mediaPicker.setResult(new MediaPickerError(code));
  await renderThread();

  await pressButton('Attach');
  await pressButton('Take a photo');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens a file other than a PDF in the share sheet', async () => {
  setHistory(buildMessage({attachmentId: 'file-1', attachmentName: 'stops.csv', mime: 'text/csv'}));
  api.setResponse('GET /attachments/file-1', new Blob(['1'], {type: 'text/csv', lastModified: 0}));
  await renderThread();

  await pressButton('Open stops.csv');

  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({name: 'stops.csv'}),
    ),
  );
});
