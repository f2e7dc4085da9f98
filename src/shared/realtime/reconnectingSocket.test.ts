import {createFakeSocketServer} from '../../../test/fakeSocketServer';
import {HEARTBEAT_INTERVAL_MS, openReconnectingSocket} from './reconnectingSocket';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function openConnection({isReachable = true} = {}) {
  const server = createFakeSocketServer();
  server.setReachable(isReachable);
  const callbacks = {
    onOpen: jest.fn(),
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  const connection = openReconnectingSocket({
    createSocket: server.createSocket,
    url: 'wss://api.example.com/ws',
    token: 'token',
    ...callbacks,
  });
  await jest.advanceTimersByTimeAsync(0);
  return {server, connection, ...callbacks};
}

it('reconnects after the connection drops', async () => {
  const {server, onOpen} = await openConnection();

  await server.closeConnection();
  await jest.advanceTimersByTimeAsync(500);

  expect(onOpen).toHaveBeenCalledTimes(2);
});

it('backs off while the server is unreachable', async () => {
  const {server} = await openConnection({isReachable: false});

  await jest.advanceTimersByTimeAsync(7500);

  expect(server.getConnectionCount()).toBe(5);
});

it('drops a connection that does not answer a heartbeat', async () => {
  const {onDisconnect} = await openConnection();

  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('keeps a connection that answers', async () => {
  const {server, onDisconnect} = await openConnection();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
  await server.sendEvent({type: 'pong'});
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(onDisconnect).not.toHaveBeenCalled();
});

it('stops retrying once closed', async () => {
  const {server, connection} = await openConnection({isReachable: false});

  connection.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.getConnectionCount()).toBe(1);
});
