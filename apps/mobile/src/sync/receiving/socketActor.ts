import {
  serverMessageSchema,
  type ClientMessage,
  type Place,
  type ServerMessage,
} from '@stepjam/core/api/socket';
import { fromCallback } from 'xstate';

import { parseJson } from '../../api/parseJson.ts';
import type { OpenSocket } from '../ports.ts';

export interface SocketInput {
  openSocket: OpenSocket;
  url: string;
  token: string;
  onMessage: (message: ServerMessage) => void;
}

/** One socket, open for as long as the actor runs. */
export const socketActor = fromCallback<{ type: 'TELL'; place: Place }, SocketInput>(
  ({ input: { openSocket, url, token, onMessage }, sendBack, receive }) => {
    let isCurrent = true;

    const socket = openSocket({
      url,
      token,
      onOpen: () => sendBack({ type: 'OPENED' }),
      onClose: () => sendBack({ type: 'CLOSED' }),
      onMessage(text) {
        if (!isCurrent) return;
        sendBack({ type: 'HEARD' });

        // A newer server may send kinds of message that this app does not know.
        const message = serverMessageSchema.safeParse(parseJson(text)).data;
        if (message) onMessage(message);
      },
    });

    receive(({ place }) => {
      const message: ClientMessage = { type: 'presence', ...place };
      socket.send(JSON.stringify(message));
    });

    return () => {
      isCurrent = false;
      socket.close();
    };
  },
);
