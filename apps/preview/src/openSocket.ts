import type { Socket, SocketRequest } from '@stepjam/mobile/src/sync/ports.ts';

/** A browser cannot put a header on a socket, so the dev server takes the token in the address. */
export function openSocket({ url, token, onOpen, onMessage, onClose }: SocketRequest): Socket {
  const socket = new WebSocket(`${url}?token=${encodeURIComponent(token)}`);

  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(String(event.data));
  socket.onclose = onClose;

  return socket;
}
