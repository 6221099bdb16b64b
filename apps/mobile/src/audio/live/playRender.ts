import type { LiveContext } from '../ports.ts';
import type { Playback } from './playback.ts';

export interface RenderPlaybackListener {
  /** Called with the whole seconds that have played, each time that they change. */
  onSecond: (seconds: number) => void;
  onEnd: () => void;
  onFailure: () => void;
}

/** Plays an exported OGG. */
export function playRender(
  context: LiveContext,
  ogg: ArrayBuffer,
  { onSecond, onEnd, onFailure }: RenderPlaybackListener,
): Playback {
  const file = context.playFile(ogg);
  const startSeconds = context.currentTime;
  let reportedSeconds = 0;
  let status = file.status();

  return {
    isOver: () => status !== 'playing',
    stop: () => file.stop(),

    tick() {
      const seconds = Math.floor(context.currentTime - startSeconds);
      if (seconds !== reportedSeconds) onSecond(seconds);
      reportedSeconds = seconds;

      status = file.status();
      if (status === 'ended') onEnd();
      if (status === 'failed') onFailure();
    },
  };
}
