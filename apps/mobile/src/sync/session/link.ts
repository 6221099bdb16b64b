import { createActor, type Actor } from 'xstate';

import type { Http } from '../../api/http.ts';
import type { LocalSong } from '../local/localSong.ts';
import type { OpenSocket } from '../ports.ts';
import { connectionMachine } from '../receiving/connectionMachine.ts';
import type { Follower } from '../receiving/follower.ts';
import { outboxMachine } from '../sending/outboxMachine.ts';
import { createSender } from '../sending/sender.ts';
import type { Conflict, Notice } from '../types.ts';

export interface LinkDependencies {
  http: Http;
  openSocket: OpenSocket;
  serverUrl: string;
  token: string;
  notify: (notice: Notice) => void;
  reportError: (error: unknown) => void;
}

interface Link {
  sending: Actor<typeof outboxMachine>;
  connection: Actor<typeof connectionMachine>;
}

/** Starts the two machines that join a song to the server. Both begin at rest. */
export function startLink(
  local: LocalSong,
  follower: Follower,
  dependencies: LinkDependencies,
): Link {
  const { http, openSocket, serverUrl, token, notify, reportError } = dependencies;
  const { id, store } = local;

  function onConflicts(conflicts: Conflict[]): void {
    store.setState((state) => ({ conflicts: [...state.conflicts, ...conflicts] }));
    notify({
      kind: 'conflicts',
      songId: id,
      title: store.getState().song.settings.title,
      conflicts,
    });
  }

  const sender = createSender(local, { http, catchUp: follower.catchUp, onConflicts, reportError });
  const sending = createActor(outboxMachine, { input: sender }).start();

  const connection = createActor(connectionMachine, {
    input: {
      openSocket,
      url: `${serverUrl.replace(/^http/, 'ws')}/ws/songs/${id}`,
      token,
      onMessage: follower.receive,
      catchUp: () => void follower.catchUp(),
      onOffline: () => store.setState({ isOffline: true, others: [] }),
      onOnline() {
        store.setState({ isOffline: false });
        sending.send({ type: 'RETRY' });
      },
    },
  }).start();

  store.subscribe((state, previous) => {
    const hasChanged =
      state.version !== previous.version || state.pendingCount > previous.pendingCount;
    if (hasChanged && state.pendingCount > 0) sending.send({ type: 'CHANGED' });
  });

  return { sending, connection };
}
