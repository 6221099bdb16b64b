import { useActor } from '@xstate/react';
import { useEffect, useState } from 'react';
import type { ActorRefFrom, SnapshotFrom } from 'xstate';

import { useAccount } from '../../account/useAccount.ts';
import { useServices } from '../../services/useServices.ts';
import { useParticipants } from '../../studio/useParticipants.ts';
import { useSongState } from '../../studio/useSong.ts';
import type { OpenSong } from '../../sync/types.ts';
import { exportMachine } from './exportMachine.ts';
import { createExporter } from './steps/exporter.ts';

export interface ExportRun {
  state: SnapshotFrom<typeof exportMachine>;
  send: ActorRefFrom<typeof exportMachine>['send'];
}

/** The export lives as long as the screen: leaving it is cancelling. */
export function useExport(openSong: OpenSong): ExportRun {
  const services = useServices();
  const account = useAccount();
  const userName = account.user.displayName;
  const [exporter] = useState(() => createExporter({ services, account, userName, openSong }));
  const [state, send] = useActor(exportMachine, { input: exporter });

  // Fetched ahead, so that a file made offline names them too.
  useParticipants(openSong.id);

  const isOffline = useSongState(openSong, (song) => song.isOffline);
  useEffect(() => {
    if (!isOffline) send({ type: 'ONLINE' });
  }, [isOffline, send]);

  // A loop left playing in the editor would stutter beside the render, and slow it down.
  const isRendering = state.matches({ working: 'rendering' });
  const { player } = account;
  useEffect(() => {
    if (isRendering) player.stop();
  }, [isRendering, player]);

  return { state, send };
}
