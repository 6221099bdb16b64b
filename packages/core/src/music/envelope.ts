import type { Tone } from '../song/index.ts';
import { msToFrames } from './timing.ts';

/** The quickest that a sound can stop without a click. */
export const FADE_FRAMES = msToFrames(4);

interface EnvelopePoint {
  /** From the start of the voice. */
  frame: number;
  level: number;
}

/** Straight lines between points. It begins at frame 0 and ends in silence. */
export type Envelope = readonly EnvelopePoint[];

/** Attack, decay and sustain up to `heldFrames`, then a release from whatever level was reached. */
export function shapeEnvelope(
  { attack, decay, sustain }: Pick<Tone, 'attack' | 'decay' | 'sustain'>,
  { peak, heldFrames, releaseFrames }: { peak: number; heldFrames: number; releaseFrames: number },
): Envelope {
  const peakFrame = msToFrames(attack);
  const sustainFrame = peakFrame + Math.max(msToFrames(decay), FADE_FRAMES);

  const onset = [
    ...(peakFrame > 0 ? [{ frame: 0, level: 0 }] : []),
    { frame: peakFrame, level: peak },
    { frame: sustainFrame, level: peak * sustain },
  ];

  const diesWhileHeld = sustain === 0 && sustainFrame <= heldFrames;
  return diesWhileHeld ? onset : fadeOut(onset, heldFrames, releaseFrames);
}

/** Starts a quick fade at `frame`, unless the envelope ends as soon by itself. */
export function cutEnvelope(envelope: Envelope, frame: number): Envelope {
  const endsInTime = envelopeFrames(envelope) <= frame + FADE_FRAMES;
  return endsInTime ? envelope : fadeOut(envelope, frame, FADE_FRAMES);
}

export function envelopeFrames(envelope: Envelope): number {
  return envelope.at(-1)?.frame ?? 0;
}

function fadeOut(points: Envelope, frame: number, fadeFrames: number): Envelope {
  return [
    ...points.filter((point) => point.frame < frame),
    { frame, level: levelAt(points, frame) },
    { frame: frame + fadeFrames, level: 0 },
  ];
}

function levelAt(points: Envelope, frame: number): number {
  let previous: EnvelopePoint = { frame: 0, level: 0 };

  for (const point of points) {
    if (point.frame > frame) {
      const progress = (frame - previous.frame) / (point.frame - previous.frame);
      return previous.level + (point.level - previous.level) * progress;
    }
    previous = point;
  }
  return previous.level;
}
