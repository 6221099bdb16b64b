import { SAMPLE_RATE } from '@stepjam/core/music';

import { currentFrame } from '../graph/frames.ts';
import { createMaster } from '../graph/master.ts';
import type { LiveContext } from '../ports.ts';
import type { AudioBuffer, Context } from '../webAudio.ts';
import { releaseSource, sourceSeconds } from '../workarounds.ts';
import type { Playback } from './playback.ts';

/** About as loud as the sample would be on a new track. */
const PREVIEW_GAIN = 0.5;

export interface RecordingListener {
  /** Called with the whole seconds that have played, each time that they change. */
  onSecond: (seconds: number) => void;
  onEnd: () => void;
}

/** Plays a sample once, as it was recorded. */
export function playSample(
  context: Context,
  buffer: AudioBuffer,
  listener: RecordingListener,
): Playback {
  const master = createMaster(context, PREVIEW_GAIN);
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(master.input);

  const startFrame = currentFrame(context);
  source.start(sourceSeconds(startFrame));

  return {
    ...followProgress(context, listener, () => currentFrame(context) > startFrame + buffer.length),
    stop: () => source.stop(sourceSeconds(master.fadeOut())),
    dispose() {
      releaseSource(source);
      master.disconnect();
    },
  };
}

/** Plays an exported OGG. It is decoded as it goes, so its length costs no memory. */
export function playRender(
  context: LiveContext,
  uri: string,
  listener: RecordingListener,
): Playback {
  const file = context.playFile(uri);

  return {
    ...followProgress(context, listener, () => file.hasEnded()),
    stop: () => file.stop(),
    dispose: () => file.close(),
  };
}

function followProgress(
  context: Context,
  { onSecond, onEnd }: RecordingListener,
  hasEnded: () => boolean,
): Pick<Playback, 'tick' | 'isOver'> {
  const startFrame = currentFrame(context);
  let reportedSeconds = 0;
  let isOver = false;

  return {
    isOver: () => isOver,
    tick() {
      const seconds = Math.floor((currentFrame(context) - startFrame) / SAMPLE_RATE);
      if (seconds !== reportedSeconds) onSecond(seconds);
      reportedSeconds = seconds;

      isOver = hasEnded();
      if (isOver) onEnd();
    },
  };
}
