import { cutEnvelope, FADE_FRAMES } from './envelope.ts';
import { playbackSpeed, type Voice } from './voice.ts';

/** Makes a voice slide, over `frames`, from wherever the previous one's pitch had got to. */
export function withGlide(voice: Voice, previous: Voice | undefined, frames: number): Voice {
  if (!previous || frames === 0) return voice;

  const fromCents = detuneAt(previous, voice.startFrame);
  if (fromCents === voice.detuneCents) return voice;

  const gliding = { ...voice, glide: { fromCents, frames } };
  if (voice.loop || fromCents < voice.detuneCents) return gliding;

  // Sliding down from a higher note uses the sample up sooner, and its end still needs a fade.
  const fadeFrame = Math.max(framesUntilUsedUp(voice, fromCents, frames) - FADE_FRAMES, 0);
  return { ...gliding, envelope: cutEnvelope(voice.envelope, fadeFrame) };
}

function detuneAt({ startFrame, detuneCents, glide }: Voice, frame: number): number {
  if (!glide || frame - startFrame >= glide.frames) return detuneCents;

  const progress = (frame - startFrame) / glide.frames;
  return glide.fromCents + (detuneCents - glide.fromCents) * progress;
}

/** Errs a little on the early side. */
function framesUntilUsedUp(
  { trim, detuneCents }: Voice,
  fromCents: number,
  glideFrames: number,
): number {
  const sampleFrames = trim.endFrame - trim.startFrame;
  const firstSpeed = playbackSpeed(fromCents);
  const lastSpeed = playbackSpeed(detuneCents);
  const leftAfterGlide = sampleFrames - (glideFrames * (firstSpeed + lastSpeed)) / 2;

  return Math.floor(Math.max(glideFrames + leftAfterGlide / lastSpeed, sampleFrames / firstSpeed));
}
