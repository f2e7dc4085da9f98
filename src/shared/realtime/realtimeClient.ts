import {create} from 'zustand';
import type {ClientEvent, ServerEvent} from '../api/generated/api.schemas';
import type {Socket} from '../services/SocketFactory';

export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, {type: Type}>;

/** `socket` is null unless the connection is open. */
export const useRealtimeStore = create<{socket: Socket | null}>(() => ({socket: null}));

const listeners = new Set<(event: ServerEvent) => void>();

/** Returns false, and sends nothing, if the connection is not open. */
export function sendClientEvent(event: ClientEvent): boolean {
  const {socket} = useRealtimeStore.getState();
  socket?.send(JSON.stringify(event));
  return socket !== null;
}

/** Returns the unsubscribe function. */
export function subscribeToServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: ServerEventOf<Type>) => void,
): () => void {
  function forwardMatchingEvent(event: ServerEvent): void {
    if (event.type === type) {
      listener(event as ServerEventOf<Type>);
    }
  }
  listeners.add(forwardMatchingEvent);
  return () => listeners.delete(forwardMatchingEvent);
}

export function dispatchServerEvent(event: ServerEvent): void {
  listeners.forEach(listener => listener(event));
}
