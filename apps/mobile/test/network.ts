import type { WebSocket } from 'ws';

import type { Fetch } from '../src/api/http.ts';
import type { Emitter } from '../src/sync/emitter.ts';
import type { AppSignal, OpenSocket, Socket } from '../src/sync/ports.ts';
import { createAppSignals } from './appSignals.ts';
import { createOpenSocket } from './openSocket.ts';

/** One phone's real network, with a switch. */
export interface Network {
  fetch: Fetch;
  openSocket: OpenSocket;
  appSignals: Emitter<AppSignal>;
  goOffline: () => void;
  goOnline: () => void;
}

export function createNetwork(node: { fetch: Fetch; WebSocket: typeof WebSocket }): Network {
  const { fetch } = node;
  const openSocket = createOpenSocket(node.WebSocket);
  const appSignals = createAppSignals();
  const sockets: Socket[] = [];
  let isOnline = true;

  return {
    appSignals,

    fetch: (url, options) =>
      isOnline ? fetch(url, options) : Promise.reject(new TypeError('Network request failed')),

    openSocket(request) {
      const socket = openSocket(request);
      if (isOnline) sockets.push(socket);
      else socket.close();
      return socket;
    },

    goOffline() {
      isOnline = false;
      sockets.splice(0).forEach((socket) => socket.close());
    },

    goOnline() {
      isOnline = true;
      appSignals.emit('network');
    },
  };
}
