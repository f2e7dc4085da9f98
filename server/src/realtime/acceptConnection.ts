import type {WebSocket} from 'ws';
import type {Dependencies} from '../dependencies.ts';
import type {Credentials} from './authenticateHandshake.ts';
import {handleFrame} from './handleFrame.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Terminates `socket` if it does not answer one protocol ping before the next. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => clearInterval(timer));
}

/** Handles frames one at a time in arrival order, and stops reading while any are queued. */
function receiveFrames(socket: WebSocket, token: string, dependencies: Dependencies): void {
  let queue = Promise.resolve();
  let queuedFrameCount = 0;
  socket.on('message', (data: Buffer) => {
    queuedFrameCount += 1;
    socket.pause();
    queue = queue.then(async () => {
      await handleFrame(socket, token, data.toString(), dependencies);
      queuedFrameCount -= 1;
      if (queuedFrameCount === 0) {
        socket.resume();
      }
    });
  });
}

export function acceptConnection(
  socket: WebSocket,
  {token, principal}: Credentials,
  dependencies: Dependencies,
): void {
  const connection = {socket, principal};
  dependencies.sockets.connections.add(connection);
  socket.on('close', () => dependencies.sockets.connections.delete(connection));
  socket.on('error', error => dependencies.logger.debug({err: error}, 'Socket failed'));
  startHeartbeat(socket);
  receiveFrames(socket, token, dependencies);
}
