import { cutEnvelope, envelopeFrames, type Envelope } from './envelope.ts';

const CENTS_PER_OCTAVE = 1200;

export interface FrameSpan {
  startFrame: number;
  endFrame: number;
}

/** What a voice needs to know of its sample. */
export interface Recording {
  frames: number;
  basePitch: number | null;
  loop: FrameSpan | null;
}

export interface Filter {
  cutoffHz: number;
  /** From 0 to 1. */
  resonance: number;
}

/** One sounding of a sample: all that an audio engine needs to play it. */
export interface Voice {
  samplerId: string;
  sampleId: string;
  startFrame: number;
  envelope: Envelope;
  /** The part of the sample that plays. */
  trim: FrameSpan;
  /** The part of `trim` that repeats, if any. */
  loop: FrameSpan | null;
  detuneCents: number;
  glide: { fromCents: number; frames: number } | null;
  /** Null where the filter is wide open. */
  highPass: Filter | null;
  lowPass: Filter | null;
}

export function voiceEndFrame(voice: Voice): number {
  return voice.startFrame + envelopeFrames(voice.envelope);
}

/** The same voice, fading out at `frame`. Null if that leaves nothing of it. */
export function cutVoice(voice: Voice, frame: number): Voice | null {
  if (frame <= voice.startFrame) return null;

  const envelope = cutEnvelope(voice.envelope, frame - voice.startFrame);
  return envelope === voice.envelope ? voice : { ...voice, envelope };
}

/** How many frames of a sample go by for each frame that is heard. */
export function playbackSpeed(detuneCents: number): number {
  return 2 ** (detuneCents / CENTS_PER_OCTAVE);
}

/** The most frames of its sample that a voice can get through. */
export function sampleFramesUsed({ trim, envelope, detuneCents, glide }: Voice): number {
  const topSpeed = playbackSpeed(Math.max(detuneCents, glide?.fromCents ?? detuneCents));
  return Math.min(Math.ceil(envelopeFrames(envelope) * topSpeed), trim.endFrame - trim.startFrame);
}
