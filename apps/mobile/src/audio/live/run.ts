import type { PlayRange } from '@stepjam/core/music';

import type { LiveContext } from '../ports.ts';
import type { RunEvent } from '../transportMachine.ts';
import type { Playable } from '../types.ts';
import { prepare, type PrepareDependencies, type Start } from './prepare.ts';
import type { Speaker } from './speaker.ts';

export interface Run {
  moveTo(range: PlayRange): void;
  /** Gives up loading. What already sounds is the speaker's to stop, so that tails can ring on. */
  abandon(): void;
}

interface RunDependencies extends PrepareDependencies {
  speaker: Speaker;
  reportError: (error: unknown) => void;
}

/** Takes one playable from loading to the speaker, and reports how it goes. */
export function startRun(
  playable: Playable,
  dependencies: RunDependencies,
  report: (event: RunEvent) => void,
): Run {
  const { speaker, reportError } = dependencies;
  const loading = new AbortController();
  let playback: ReturnType<Start> | undefined;
  let rangeChosenWhileLoading: PlayRange | undefined;

  /** Undefined if the network or the speaker is not to be had, neither of which is a fault. */
  async function load(): Promise<{ start: Start; context: LiveContext } | undefined> {
    try {
      const start = await prepare(playable, dependencies, loading.signal);
      return loading.signal.aborted ? undefined : { start, context: await speaker.open() };
    } catch {
      return undefined;
    }
  }

  async function loadAndPlay(): Promise<void> {
    const loaded = await load();
    if (loading.signal.aborted) return;
    if (!loaded) return report({ type: 'FAILED' });

    playback = loaded.start(loaded.context, {
      onStep: (heardStep) => report({ type: 'STEP_HEARD', heardStep }),
      onSecond: (elapsedSeconds) => report({ type: 'SECOND_HEARD', elapsedSeconds }),
      onEnd: () => report({ type: 'ENDED' }),
      onFailure: () => report({ type: 'FAILED' }),
    });
    if (rangeChosenWhileLoading) playback.moveTo?.(rangeChosenWhileLoading);

    speaker.play(playback);
    report({ type: 'STARTED' });
  }

  loadAndPlay().catch((error: unknown) => {
    reportError(error);
    report({ type: 'FAILED' });
  });

  return {
    abandon: () => loading.abort(),
    moveTo(range) {
      if (playback) playback.moveTo?.(range);
      else rangeChosenWhileLoading = range;
    },
  };
}
