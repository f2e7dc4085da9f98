import {range} from 'es-toolkit';
import * as fc from 'fast-check';
import type {SendMessageEvent} from '@/shared/api/generated/api.schemas';
import {dispatchServerEvent, useRealtimeStore} from '@/shared/realtime/realtimeClient';
import {buildMessage} from '../../../dev/fake-api/responses/chat';
import {api, services} from '../../../test/testEnvironment';
import {enqueueMessage} from './outboxActions';
import {getOutboxEntries, useOutboxStore} from './outboxStore';
import {startOutboxSender} from './startOutboxSender';

const FILE = {uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf', byteCount: 10};

let frames: SendMessageEvent[];
let stopSender: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  frames = [];
  useOutboxStore.setState({entries: []});
  useRealtimeStore.setState({socket: {send: text => frames.push(JSON.parse(text)), close() {}}});
  stopSender = startOutboxSender(services, 'staff-1');
});

afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

async function sendText(text: string, {conversationId = 'conversation-1', hasFile = false} = {}) {
  await enqueueMessage(services, conversationId, {text, file: hasFile ? FILE : null});
  await jest.advanceTimersByTimeAsync(0);
}

function getSentTexts() {
  return frames.map(frame => frame.text);
}

function failFirstFrame(status: number) {
  dispatchServerEvent({
    type: 'error',
    status,
    code: 'any',
    detail: '',
    clientId: frames[0]!.clientId,
  });
}

it('doubles the delay between unacknowledged attempts', async () => {
  await sendText('First');
  const attemptCounts = [];

  for (const elapsedMs of [2000, 3999, 1, 7999, 1]) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    attemptCounts.push(frames.length);
  }

  expect(attemptCounts).toEqual([2, 2, 3, 3, 4]);
});

it('retries after a server error, ahead of later messages', async () => {
  await sendText('First');
  await sendText('Second');

  failFirstFrame(503);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getSentTexts()).toEqual(['First', 'First']);
});

it('sends the next message after a rejection', async () => {
  await sendText('First');
  await sendText('Second');

  failFirstFrame(422);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentTexts()).toEqual(['First', 'Second']);
});

it('lets an upload delay only its own conversation', async () => {
  api.setResponse('POST /attachments', () => new Promise(() => {}));

  await sendText('Uploading', {hasFile: true});
  await sendText('Same conversation');
  await sendText('Other conversation', {conversationId: 'conversation-2'});

  expect(getSentTexts()).toEqual(['Other conversation']);
});

it('uploads a file once however often its message is retried', async () => {
  api.setResponse('POST /attachments', {});
  await sendText('First', {hasFile: true});

  await jest.advanceTimersByTimeAsync(2000);

  expect(frames).toHaveLength(2);
  expect(api.getRequests('POST /attachments')).toHaveLength(1);
});

it('rejects a message whose upload is refused', async () => {
  api.setProblem('POST /attachments', {status: 413, code: 'attachment_too_large'});

  await sendText('First', {hasFile: true});

  expect(getOutboxEntries()).toMatchObject([{rejectionCode: 'attachment_too_large'}]);
});

it.each([1, 2, 3])('delivers 200 messages in order through random faults (seed %i)', async seed => {
  const faults = await fc.sample(
    fc.constantFrom('none', 'lostFrame', 'lostAcknowledgement', 'disconnect'),
    {seed, numRuns: 2000},
  );
  const expectedTexts = range(200).map(index => `Message ${index}`);
  const storedTextByClientId = new Map();
  for (const text of expectedTexts) {
    await sendText(text);
  }

  for (const fault of faults) {
    for (const {clientId, text} of frames.splice(0)) {
      if (fault !== 'lostFrame') {
        storedTextByClientId.set(clientId, text);
      }
      if (fault === 'none') {
        dispatchServerEvent({
          type: 'message.new',
          participantType: 'driver',
          message: buildMessage({clientId, senderId: 'staff-1'}),
        });
      }
    }
    if (fault === 'disconnect') {
      stopSender();
      stopSender = startOutboxSender(services, 'staff-1');
    }
    await jest.advanceTimersToNextTimerAsync();
  }

  expect([...storedTextByClientId.values()]).toEqual(expectedTexts);
  expect(getOutboxEntries()).toEqual([]);
});
