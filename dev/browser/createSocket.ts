import type {Socket, SocketOptions} from '@/shared/services/SocketFactory';

/** A browser cannot set a header on the handshake, so the token travels as a subprotocol. */
export function createSocket({url, token, onOpen, onMessage, onClose}: SocketOptions): Socket {
  const socket = new WebSocket(url, ['bearer', token]);
  socket.addEventListener('open', onOpen);
  socket.addEventListener('message', event => onMessage(String(event.data)));
  socket.addEventListener('close', event => onClose(event.code));
  return socket;
}
