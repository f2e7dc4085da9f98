import type {ClientEvent, ServerEvent} from '../api/generated/api.schemas';
import type {Socket, SocketFactory} from '../services/SocketFactory';

export const HEARTBEAT_INTERVAL_MS = 15_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface ReconnectingSocketOptions {
  createSocket: SocketFactory;
  url: string;
  token: string;
  onOpen: (socket: Socket) => void;
  onEvent: (event: ServerEvent) => void;
  onDisconnect: () => void;
  onUnauthenticated: () => void;
}

export interface ReconnectingSocket {
  /** Replaces the connection without waiting for the backoff or the heartbeat. */
  reconnect(): void;
  close(): void;
}

/** Keeps one connection open: it retries with exponential backoff and detects silence by heartbeat. */
export function openReconnectingSocket(options: ReconnectingSocketOptions): ReconnectingSocket {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection = openConnection();

  function handleDisconnect(code?: number): void {
    closeConnection();
    options.onDisconnect();
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      options.onUnauthenticated();
      return;
    }
    // The random factor spreads out the phones that one server restart disconnected together.
    retryTimer = setTimeout(
      () => (closeConnection = openConnection()),
      retryDelayMs * (0.5 + Math.random() / 2),
    );
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Returns a function that closes this connection and ignores its later callbacks. */
  function openConnection(): () => void {
    let isClosed = false;
    let isAwaitingServer = true;
    const socket = options.createSocket({
      url: options.url,
      token: options.token,
      onOpen() {
        if (!isClosed) {
          isAwaitingServer = false;
          retryDelayMs = MIN_RETRY_DELAY_MS;
          options.onOpen(socket);
        }
      },
      onMessage(text) {
        if (!isClosed) {
          isAwaitingServer = false;
          options.onEvent(JSON.parse(text) as ServerEvent);
        }
      },
      onClose(code) {
        if (!isClosed) {
          handleDisconnect(code);
        }
      },
    });
    const heartbeatTimer = setInterval(() => {
      if (isAwaitingServer) {
        handleDisconnect();
        return;
      }
      isAwaitingServer = true;
      socket.send(JSON.stringify({type: 'ping'} satisfies ClientEvent));
    }, HEARTBEAT_INTERVAL_MS);

    return () => {
      clearInterval(heartbeatTimer);
      clearTimeout(retryTimer);
      isClosed = true;
      socket.close();
    };
  }

  return {
    reconnect() {
      closeConnection();
      options.onDisconnect();
      retryDelayMs = MIN_RETRY_DELAY_MS;
      closeConnection = openConnection();
    },
    close: () => closeConnection(),
  };
}
