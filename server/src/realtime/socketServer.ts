import {STATUS_CODES, type IncomingMessage, type Server} from 'node:http';
import type {Duplex} from 'node:stream';
import {WebSocketServer} from 'ws';
import type {Dependencies} from '../dependencies.ts';
import type {StopFunction} from '../features/Feature.ts';
import {toApiError} from '../http/problemHandler.ts';
import {assertSecureTransport, type TransportPolicy} from '../http/transportPolicy.ts';
import {startPeriodicTask} from '../jobs/startPeriodicTask.ts';
import {acceptConnection} from './acceptConnection.ts';
import {authenticateHandshake, BEARER_SUBPROTOCOL} from './authenticateHandshake.ts';
import {closeRevokedSockets} from './closeRevokedSockets.ts';
import {EVENT_CHANNEL, type EventEnvelope} from './publishEvent.ts';

const MAX_FRAME_BYTES = 64 * 1024;
const EXPIRY_CHECK_INTERVAL_MS = 15_000;
/** Notified by a trigger on `access_tokens`. */
const REVOCATION_CHANNEL = 'runboard_token_revocations';

/** Serves `/ws` on `httpServer` and forwards the events that any process or trigger publishes. */
export async function startSocketServer(
  httpServer: Server,
  dependencies: Dependencies,
  transportPolicy: TransportPolicy,
): Promise<StopFunction> {
  const {notifications, sockets, logger} = dependencies;
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: protocols => protocols.has(BEARER_SUBPROTOCOL) && BEARER_SUBPROTOCOL,
  });

  async function upgradeConnection(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    stream.on('error', error => logger.debug({err: error}, 'Socket stream failed'));
    try {
      assertSecureTransport(request, transportPolicy);
      const credentials = await authenticateHandshake(request, dependencies);
      socketServer.handleUpgrade(request, stream, head, socket =>
        acceptConnection(socket, credentials, dependencies),
      );
    } catch (error) {
      const {status} = toApiError(error);
      stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
        stream.destroy(),
      );
    }
  }

  function disconnectClients(): void {
    socketServer.clients.forEach(socket => socket.terminate());
  }

  httpServer.on(
    'upgrade',
    (request, stream, head) => void upgradeConnection(request, stream, head),
  );
  await notifications.subscribe(EVENT_CHANNEL, payload => {
    const {audiences, event} = payload as EventEnvelope;
    sockets.broadcast(audiences, event);
  });
  await notifications.subscribe(REVOCATION_CHANNEL, () => closeRevokedSockets(dependencies));
  // Events were lost, and clients refetch when they reconnect.
  notifications.onReconnect(disconnectClients);
  const stopExpiryCheck = startPeriodicTask(
    {
      name: 'closeRevokedSockets',
      intervalMs: EXPIRY_CHECK_INTERVAL_MS,
      run: () => closeRevokedSockets(dependencies),
    },
    logger,
  );

  return async () => {
    socketServer.close();
    disconnectClients();
    await stopExpiryCheck();
  };
}
