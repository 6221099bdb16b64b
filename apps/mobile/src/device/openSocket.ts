import type { Socket, SocketRequest } from '../sync/ports.ts';

export function openSocket({ url, token, onOpen, onMessage, onClose }: SocketRequest): Socket {
  const socket = new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });

  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(String(event.data));
  // React Native follows every error with a close.
  socket.onclose = onClose;

  return {
    send: (text) => socket.send(text),

    close() {
      socket.close();
      // Android ignores a close while it connects, which would leave this person in the song.
      socket.onopen = () => socket.close();
    },
  };
}
