import {act, waitFor} from '@testing-library/react-native';
import type {ClientEvent, ServerEvent} from '@/shared/api/generated/api.schemas';
import type {SocketFactory, SocketOptions} from '@/shared/services/SocketFactory';

/** Accepts the app's socket, records its frames and replays server events to it. */
export function createFakeSocketServer() {
  const receivedEvents: ClientEvent[] = [];
  let connection: SocketOptions | null = null;
  let connectionCount = 0;
  let isReachable = true;

  const createSocket: SocketFactory = options => {
    connectionCount += 1;
    void Promise.resolve().then(() => {
      if (isReachable) {
        connection = options;
        options.onOpen();
      } else {
        options.onClose(1006);
      }
    });
    return {
      send: text => void receivedEvents.push(JSON.parse(text)),
      close() {
        connection = connection === options ? null : connection;
      },
    };
  };

  return {
    createSocket,
    receivedEvents,
    getConnectionCount: () => connectionCount,
    setReachable(value: boolean) {
      isReachable = value;
    },
    async sendEvent(event: ServerEvent) {
      await waitFor(() => expect(connection).not.toBeNull());
      await act(() => connection?.onMessage(JSON.stringify(event)));
    },
    async closeConnection(code = 1006) {
      await waitFor(() => expect(connection).not.toBeNull());
      await act(() => connection?.onClose(code));
    },
  };
}
