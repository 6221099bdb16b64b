import type { WebSocket } from 'ws';

import type { OpenSocket } from '../src/sync/ports.ts';

/** Takes the class of `ws`, because Jest's sandbox would resolve that package as a phone does. */
export function createOpenSocket(NodeWebSocket: typeof WebSocket): OpenSocket {
  return ({ url, token, onOpen, onMessage, onClose }) => {
    const socket = new NodeWebSocket(url, { headers: { Authorization: `Bearer ${token}` } });

    socket.on('open', onOpen);
    socket.on('message', (data: Buffer) => onMessage(data.toString()));
    socket.on('close', onClose);
    // Every error is followed by a close, but one without a listener is thrown.
    socket.on('error', () => {});

    return { send: (text) => socket.send(text), close: () => socket.terminate() };
  };
}
