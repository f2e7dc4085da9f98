import type {WebSocket} from 'ws';
import {isStaffRole, type Principal} from '../http/principal.ts';
import type {Audience, ServerEvent} from './publishEvent.ts';

const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export interface Connection {
  socket: WebSocket;
  principal: Principal;
}

/** The sockets open on this process. To reach every process, use `publishEvent`. */
export interface SocketRegistry {
  connections: Set<Connection>;
  broadcast(audiences: Audience[], event: ServerEvent): void;
}

function isInAudience({role, id}: Principal, audiences: string[]): boolean {
  if (isStaffRole(role)) {
    return audiences.includes('staff') || audiences.includes(`staff:${id}`);
  }
  return audiences.includes(`${role}:${id}`);
}

export function createSocketRegistry(): SocketRegistry {
  const connections = new Set<Connection>();
  return {
    connections,
    broadcast(audiences, event) {
      const frame = JSON.stringify(event);
      for (const {socket, principal} of connections) {
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
          // The client is not reading. It refetches when it reconnects.
          socket.terminate();
        } else if (isInAudience(principal, audiences)) {
          socket.send(frame);
        }
      }
    },
  };
}
