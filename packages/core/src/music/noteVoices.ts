import { DRUM_PITCH, RANGES, type Note, type Sampler, type Tone } from '../song/index.ts';
import { cutEnvelope, FADE_FRAMES, shapeEnvelope, type Envelope } from './envelope.ts';
import { msToFrames, SAMPLE_RATE } from './timing.ts';
import { playbackSpeed, type FrameSpan, type Recording, type Voice } from './voice.ts';

const CENTS_PER_SEMITONE = 100;
/** A trim starts in the middle of a wave, which would click without a fade. */
const TRIM_FADE_MS = 3;
/** The longest sample an octave down. Tuned lower still, it would drone for many minutes. */
const MAX_ONE_SHOT_FRAMES = 60 * SAMPLE_RATE;

export interface NoteSetting {
  sampler: Sampler;
  sampleId: string;
  recording: Recording;
  patternSteps: number;
  /** When a step of the note's pattern, or a fraction of one, is heard. */
  frameAt: (step: number) => number;
}

type Timbre = Omit<Voice, 'startFrame' | 'envelope'>;

/** One voice for each hit of a note. Each hit of a roll stops the one before. */
export function voicesOfNote(note: Note, setting: NoteSetting): Voice[] {
  const { sampler, patternSteps, frameAt } = setting;
  const tone = toneOf(note, sampler);
  const timbre = timbreOf(note, tone, setting);

  const { trim, loop, detuneCents } = timbre;
  const sampleFrames = Math.floor((trim.endFrame - trim.startFrame) / playbackSpeed(detuneCents));
  if (sampleFrames === 0 || note.velocity === 0) return [];

  const peak = note.velocity / RANGES.velocity.max;
  const releaseFrame = frameAt(Math.min(note.step + note.lengthSteps, patternSteps));
  const hitFrames = Array.from({ length: note.roll }, (_, hit) =>
    frameAt(note.step + hit / note.roll),
  );

  return hitFrames.map((startFrame, hit) => {
    const whole =
      sampler.kind === 'drum'
        ? oneShotEnvelope(tone, peak, Math.min(sampleFrames, MAX_ONE_SHOT_FRAMES))
        : heldEnvelope(tone, peak, releaseFrame - startFrame, loop ? Infinity : sampleFrames);

    const nextHitFrame = hitFrames[hit + 1] ?? Infinity;
    return { ...timbre, startFrame, envelope: cutEnvelope(whole, nextHitFrame - startFrame) };
  });
}

function toneOf(note: Note, sampler: Sampler): Tone {
  const shortestAttack = sampler.trimStart > 0 ? TRIM_FADE_MS : 0;

  return {
    attack: Math.max(note.attack ?? sampler.attack, shortestAttack),
    decay: note.decay ?? sampler.decay,
    sustain: note.sustain ?? sampler.sustain,
    release: note.release ?? sampler.release,
    lpCutoff: note.lpCutoff ?? sampler.lpCutoff,
    lpRes: note.lpRes ?? sampler.lpRes,
    hpCutoff: note.hpCutoff ?? sampler.hpCutoff,
    hpRes: note.hpRes ?? sampler.hpRes,
  };
}

function timbreOf(note: Note, tone: Tone, { sampler, sampleId, recording }: NoteSetting): Timbre {
  // Two people who each move one end of the trim can leave them crossed.
  const trim = {
    startFrame: Math.round(Math.min(sampler.trimStart, sampler.trimEnd) * recording.frames),
    endFrame: Math.round(Math.max(sampler.trimStart, sampler.trimEnd) * recording.frames),
  };

  const isInstrument = sampler.kind === 'instrument';
  const interval = isInstrument ? note.pitch - (recording.basePitch ?? DRUM_PITCH) : 0;
  const { hpCutoff, hpRes, lpCutoff, lpRes } = tone;

  return {
    samplerId: sampler.id,
    sampleId,
    trim,
    loop: isInstrument ? loopWithin(trim, recording.loop) : null,
    detuneCents: (interval + note.pitchOffset + sampler.tune) * CENTS_PER_SEMITONE,
    glide: null,
    highPass: hpCutoff > RANGES.cutoff.min ? { cutoffHz: hpCutoff, resonance: hpRes } : null,
    lowPass: lpCutoff < RANGES.cutoff.max ? { cutoffHz: lpCutoff, resonance: lpRes } : null,
  };
}

function loopWithin(trim: FrameSpan, loop: FrameSpan | null): FrameSpan | null {
  return loop && loop.startFrame >= trim.startFrame && loop.endFrame <= trim.endFrame ? loop : null;
}

/** A drum plays its sample through, and the release fades the end of it. */
function oneShotEnvelope(tone: Tone, peak: number, sampleFrames: number): Envelope {
  const wantedRelease = Math.max(msToFrames(tone.release), FADE_FRAMES);
  // A release as long as the sample must still leave the attack time to rise.
  const shortestHold = Math.min(msToFrames(tone.attack), Math.floor(sampleFrames / 2));
  const heldFrames = Math.max(sampleFrames - wantedRelease, shortestHold);

  return shapeEnvelope(tone, { peak, heldFrames, releaseFrames: sampleFrames - heldFrames });
}

/** An instrument is held for the note's length, unless its sample runs out first. */
function heldEnvelope(
  tone: Tone,
  peak: number,
  heldFrames: number,
  sampleFrames: number,
): Envelope {
  const releaseFrames = Math.max(msToFrames(tone.release), FADE_FRAMES);
  const envelope = shapeEnvelope(tone, { peak, heldFrames, releaseFrames });

  return cutEnvelope(envelope, Math.max(sampleFrames - FADE_FRAMES, 0));
}
