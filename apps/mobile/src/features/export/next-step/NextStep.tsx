import type { ReactNode } from 'react';

import type { OpenSong } from '../../../sync/types.ts';
import type { Entry } from '../list/entries.ts';
import type { ExportRun } from '../useExport.ts';
import { Done } from './Done.tsx';
import { Failed } from './Failed.tsx';
import { Start } from './Start.tsx';
import { Working } from './Working.tsx';

const STAGES = ['queueing', 'rendering', 'uploading'] as const;

interface Props extends ExportRun {
  openSong: OpenSong;
  /** The file that has just been made. */
  entry: Entry | undefined;
}

/** The one thing to do next, under the thumb. */
export function NextStep({ openSong, state, send, entry }: Props): ReactNode {
  const { failure, fraction } = state.context;
  const stage = STAGES.find((working) => state.matches({ working }));

  if (stage) {
    return <Working stage={stage} fraction={fraction} onCancel={() => send({ type: 'CANCEL' })} />;
  }

  if (failure) {
    return (
      <Failed
        openSong={openSong}
        failure={failure}
        hasFile={entry !== undefined}
        onRetry={() => send({ type: 'RETRY' })}
      />
    );
  }

  if (entry) return <Done openSong={openSong} entry={entry} />;
  return <Start openSong={openSong} onStart={() => send({ type: 'START' })} />;
}
