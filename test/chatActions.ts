import {act, screen, waitFor} from '@testing-library/react-native';
import type {Message, SendMessageEvent} from '@/shared/api/generated/api.schemas';
import {buildMessage} from '../dev/fake-api/responses/chat';
import {fillField, openTab, pressButton} from './renderApp';
import {api, services, socketServer} from './testEnvironment';

export async function openThread() {
  await openTab('Inbox');
  await pressButton(/^Jack O'Brien, Driver/);
  await screen.findByRole('button', {name: 'Send'});
}

export async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

export async function setOnline(isOnline: boolean) {
  api.setReachable(isOnline);
  await act(() => services.connectivity.setConnected(isOnline));
}

export function getSentMessages() {
  return socketServer.receivedEvents.filter(event => event.type === 'message.send');
}

export async function waitForSentMessage(index = 0) {
  await waitFor(() => expect(getSentMessages()[index]).toBeDefined());
  return getSentMessages()[index]!;
}

export function receiveMessage(overrides: Partial<Message> = {}) {
  return socketServer.sendEvent({
    type: 'message.new',
    participantType: 'driver',
    message: buildMessage({sequence: 2, ...overrides}),
  });
}

export function acknowledgeMessage({clientId, text}: SendMessageEvent) {
  return receiveMessage({clientId, text, senderType: 'staff', senderId: 'staff-1'});
}
