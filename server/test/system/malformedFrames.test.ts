import {expect, it} from 'vitest';
import {server, setUpTestServer} from '../testServer.ts';
import {openSocket} from '../testSocket.ts';
import {fuzzTarget} from './fuzzing/fuzzTarget.ts';
import {clientEvents} from './operations.ts';

setUpTestServer();

/** Returns the status of the error frame that answers `frame`, or 200 if there is none. */
async function sendFrame(frame: string | Buffer, token: string) {
  const client = await openSocket(token);
  client.socket.send(frame);
  // Frames are handled in order, so the pong follows any error.
  client.send({type: 'ping'});
  await client.waitForEvent('pong');
  client.socket.close();
  return Number(client.events.find(event => event.type === 'error')?.status ?? 200);
}

it.each(clientEvents)('answers a malformed $type without a server error', async handler => {
  const failures = await fuzzTarget({
    path: handler.type,
    caller: 'admin',
    schemas: {body: handler.schema},
    isReadOnly: false,
    sendInput: ({body}, token) => sendFrame(JSON.stringify(body) ?? '', token),
  });

  expect(failures).toEqual([]);
});

it.each([
  ['binary data', Buffer.from([0xff, 0x00, 0xfe])],
  ['deeply nested arrays', '['.repeat(30_000) + ']'.repeat(30_000)],
  ['an inherited property as its type', '{"type":"constructor"}'],
])('answers a frame of %s with 400', async (_description, frame) => {
  expect(await sendFrame(frame, server.admin.token)).toBe(400);
});

it.each([
  ['more than 64 KiB', Buffer.alloc(64 * 1024 + 1, 'x'), 1009],
  ['invalid UTF-8', Buffer.from([0xff]), 1007],
])('closes the socket on a text frame of %s', async (_description, frame, expectedCloseCode) => {
  const client = await openSocket(server.admin.token);

  client.socket.send(frame, {binary: false});

  expect(await client.waitForCloseCode()).toBe(expectedCloseCode);
});
