import type { PlayRange } from '@stepjam/core/music';

import type { RunEvent } from '../transportMachine.ts';
import type { Playable } from '../types.ts';
import { prepare, type PrepareDependencies, type Start } from './prepare.ts';
import type { Speaker } from './speaker.ts';

export interface Run {
  moveTo(range: PlayRange): void;
  /** Gives up loading. What already sounds is the speaker's to stop, so that tails can ring on. */
  abandon(): void;
}

/** Takes one playable from loading to the speaker, and reports how it goes. */
export function startRun(
  playable: Playable,
  dependencies: PrepareDependencies & { speaker: Speaker },
  report: (event: RunEvent) => void,
): Run {
  const { speaker } = dependencies;
  const loading = new AbortController();
  let playback: ReturnType<Start> | undefined;
  let rangeChosenWhileLoading: PlayRange | undefined;

  async function loadAndPlay(): Promise<void> {
    const start = await prepare(playable, dependencies, loading.signal);
    const context = loading.signal.aborted ? undefined : await speaker.open();
    if (!context || loading.signal.aborted) return;

    playback = start(context, {
      onStep: (heardStep) => report({ type: 'stepHeard', heardStep }),
      onSecond: (elapsedSeconds) => report({ type: 'secondHeard', elapsedSeconds }),
      onEnd: () => report({ type: 'ended' }),
      onFailure: () => report({ type: 'failed' }),
    });
    if (rangeChosenWhileLoading) playback.moveTo?.(rangeChosenWhileLoading);

    speaker.play(playback);
    report({ type: 'started' });
  }

  loadAndPlay().catch(() => report({ type: 'failed' }));

  return {
    abandon: () => loading.abort(),
    moveTo(range) {
      if (playback) playback.moveTo?.(range);
      else rangeChosenWhileLoading = range;
    },
  };
}
