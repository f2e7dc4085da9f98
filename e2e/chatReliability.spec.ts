import type {Page} from '@playwright/test';
import type {Conversation} from '@/shared/api/generated/api.schemas';
import {createRandom} from '../server/dev/seed/random';
import {createDriverApp} from './support/chat';
import {expect, test} from './support/fixtures';

const MESSAGE_COUNT = 200;

/** Relays the app's socket to the real server, losing frames and connections at seeded random points. */
async function injectSocketFaults(page: Page) {
  const random = createRandom('socket faults');
  const faultCounts = {lostMessage: 0, disconnectAfterSend: 0, lostAcknowledgement: 0};

  function drawFault(name: keyof typeof faultCounts, probability: number) {
    const isFault = random.getBoolean(probability);
    faultCounts[name] += Number(isFault);
    return isFault;
  }

  await page.routeWebSocket('**/ws', client => {
    const server = client.connectToServer();
    client.onMessage(frame => {
      const isMessage = frame.includes('message.send');
      const isLost = isMessage && drawFault('lostMessage', 0.05);
      if (!isLost) {
        server.send(frame);
      }
      if (isLost || (isMessage && drawFault('disconnectAfterSend', 0.05))) {
        void client.close();
      }
    });
    server.onMessage(frame => {
      if (!(frame.includes('message.new') && drawFault('lostAcknowledgement', 0.04))) {
        client.send(frame);
      }
    });
  });
  return faultCounts;
}

test('200 messages are stored once and in order through disconnects and lost acknowledgements', async ({
  api,
  app,
  page,
  server,
}) => {
  const driverApp = await createDriverApp(api, server.url);
  const conversation = await api.post<Conversation>('/conversations', {
    participantType: 'driver',
    participantId: driverApp.id,
  });
  const outboxKey = `runboard.outbox.v1.${api.user.id}`;
  const entries = Array.from({length: MESSAGE_COUNT}, (_value, index) => ({
    clientId: `client-${index}`,
    conversationId: conversation.id,
    text: `Message ${index + 1}`,
    attachment: null,
    rejectionCode: null,
  }));
  await page.addInitScript(({key, value}) => localStorage.setItem(key, value), {
    key: outboxKey,
    value: JSON.stringify(entries),
  });
  const faultCounts = await injectSocketFaults(page);

  await app.signIn();
  await expect
    .poll(() => page.evaluate(key => key in localStorage, outboxKey), {timeout: 130_000})
    .toBe(false);

  expect(await driverApp.listReceivedMessages()).toMatchObject(
    entries.map(({text}, index) => ({text, sequence: index + 1})),
  );
  expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(0);
});
