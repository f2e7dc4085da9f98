import {once} from 'node:events';
import {onTestFinished, vi} from 'vitest';
import {WebSocket} from 'ws';
import type {ServerEvent} from '../src/realtime/publishEvent.ts';
import {server} from './testServer.ts';

const WAIT_OPTIONS = {timeout: 20_000, interval: 10};

export function getSocketUrl(serverUrl = server.url) {
  return `${serverUrl.replace('http', 'ws')}/ws`;
}

/** Opens `/ws` with `token` and records the events that arrive. */
export async function openSocket(token: string, serverUrl = server.url, headers = {}) {
  const socket = new WebSocket(getSocketUrl(serverUrl), {
    headers: {...headers, authorization: `Bearer ${token}`},
  });
  const events: ServerEvent[] = [];
  let closeCode: number | undefined;
  socket.on('message', (data: Buffer) => events.push(JSON.parse(data.toString())));
  socket.on('close', code => (closeCode = code));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  return {
    socket,
    events,
    send: (event: object) => socket.send(JSON.stringify(event)),
    waitForEvent: (type: string) =>
      vi.waitUntil(() => events.find(event => event.type === type), WAIT_OPTIONS),
    waitForCloseCode: () => vi.waitUntil(() => closeCode, WAIT_OPTIONS),
  };
}
