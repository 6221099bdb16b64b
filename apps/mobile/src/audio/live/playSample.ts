import { currentFrame } from '../graph/frames.ts';
import { createMaster } from '../graph/master.ts';
import type { AudioBuffer, Context } from '../webAudio.ts';
import { sourceSeconds } from '../workarounds.ts';
import type { Playback } from './playback.ts';

/** About as loud as the sample would be on a new track. */
const PREVIEW_GAIN = 0.5;

/** Plays a sample once, as it was recorded. */
export function playSample(context: Context, buffer: AudioBuffer, onEnd?: () => void): Playback {
  const master = createMaster(context, PREVIEW_GAIN);
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(master.input);

  const startFrame = currentFrame(context);
  source.start(sourceSeconds(startFrame));

  let isOver = false;

  return {
    isOver: () => isOver,
    stop: (fadeFrames) => source.stop(sourceSeconds(master.fadeOut(fadeFrames))),

    tick() {
      isOver = currentFrame(context) > startFrame + buffer.length;
      if (isOver) onEnd?.();
    },
  };
}
