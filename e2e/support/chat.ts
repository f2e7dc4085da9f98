import {randomUUID} from 'node:crypto';
import type {FileChooser, Page} from '@playwright/test';
import type {Message, MessageList} from '@/shared/api/generated/api.schemas';
import {openTab, pressButton} from './actions';
import type {ApiClient} from './apiClient';
import {requestJson} from './host';
import {createDriver} from './records';

export const PHOTO_PATH = 'server/dev/seed/attachments/parcel.jpg';
export const PDF_PATH = 'server/dev/seed/attachments/dock-guide.pdf';

/** Adds Jack O'Brien and returns a client that chats as his driver app. */
export async function createDriverApp(api: ApiClient, serverUrl: string, overrides = {}) {
  const {id} = await createDriver(api, overrides);
  const {token} = await api.post<{token: string}>(`/drivers/${id}/token`);
  const messagesUrl = `${serverUrl}/driver-api/messages`;
  return {
    id,
    sendMessage: (text: string) =>
      requestJson<Message>('POST', messagesUrl, {clientId: randomUUID(), text}, token),
    markRead: () => requestJson('POST', `${messagesUrl}/read`, {}, token),
    /** Returns up to 200 of the newest messages from staff, oldest first. */
    async listReceivedMessages() {
      const {items} = await requestJson<MessageList>(
        'GET',
        `${messagesUrl}?limit=200`,
        undefined,
        token,
      );
      return items.filter(message => message.senderType === 'staff').reverse();
    },
  };
}

export async function openThread(page: Page, name = /Jack O'Brien/) {
  await openTab(page, 'Inbox');
  await pressButton(page, name);
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await pressButton(page, 'Send');
}

export async function attachFile(
  page: Page,
  sourceLabel: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Attach');
  await pressButton(page, sourceLabel);
  await (await fileChooser).setFiles(file);
}

/** The preview derives the app state from the document's visibility. */
export async function setAppState(page: Page, state: 'active' | 'background') {
  await page.evaluate(isHidden => {
    Object.defineProperties(document, {
      hidden: {value: isHidden, configurable: true},
      visibilityState: {value: isHidden ? 'hidden' : 'visible', configurable: true},
    });
    document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
  }, state === 'background');
}

export function getNotification(page: Page) {
  return page.getByRole('link', {name: 'Notification'});
}
