import type {Socket, SocketOptions} from '@/shared/services/SocketFactory';

export function createSocket({url, token, onOpen, onMessage, onClose}: SocketOptions): Socket {
  const socket = new WebSocket(url, null, {headers: {Authorization: `Bearer ${token}`}});
  socket.onopen = onOpen;
  socket.onmessage = event => onMessage(String(event.data));
  socket.onclose = event => onClose(event.code);
  return socket;
}
