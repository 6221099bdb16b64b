import type { Writable } from 'node:stream';

import type { ServerMessage } from '@stepjam/core/api/socket';
import type { WebSocket } from 'ws';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const PING_INTERVAL_MS = 15_000;

/** A socket that ends itself when the phone stops reading or answering. */
export interface Connection {
  /** Takes the result of `encode`, so that a message for many is encoded once. */
  send(encoded: string): void;
  close(code: number, reason?: string): void;
}

export function encode(message: ServerMessage): string {
  return JSON.stringify(message);
}

/** `onEnd` is called once, without waiting for the phone to acknowledge a close. */
export function createConnection(socket: WebSocket, tcp: Writable, onEnd: () => void): Connection {
  let hasAnswered = true;
  let hasEnded = false;

  const pingTimer = setInterval(() => {
    if (hasAnswered) socket.ping();
    else socket.terminate();
    hasAnswered = false;
  }, PING_INTERVAL_MS);

  function end(): void {
    if (hasEnded) return;
    hasEnded = true;
    clearInterval(pingTimer);
    onEnd();
  }

  socket.on('pong', () => (hasAnswered = true));
  socket.on('close', end);

  return {
    send(encoded) {
      if (hasEnded) return;

      // The phone will reconnect and catch up, so nothing is lost with the buffer.
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();

      // Edits that were committed together leave in one packet, with one system call.
      if (!tcp.writableCorked) {
        tcp.cork();
        queueMicrotask(() => tcp.uncork());
      }
      socket.send(encoded);
    },

    close(code, reason) {
      socket.close(code, reason);
      end();
    },
  };
}
