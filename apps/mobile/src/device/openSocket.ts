import type { Socket, SocketRequest } from '../sync/ports.ts';

export function openSocket({ url, token, onOpen, onMessage, onClose }: SocketRequest): Socket {
  const socket = new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });

  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(String(event.data));
  // React Native follows every error with a close.
  socket.onclose = onClose;

  return socket;
}
