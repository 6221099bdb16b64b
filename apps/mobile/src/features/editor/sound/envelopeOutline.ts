import { msToFrames, playbackSpeed, voicesOfNote } from '@stepjam/core/music';
import { DEFAULT_NOTE, DRUM_PITCH, RANGES, type Sampler } from '@stepjam/core/song';

/** An instrument is drawn as if its note were held for this much of the trimmed sample. */
const HELD_SHARE = 0.6;

export interface OutlinePoint {
  /** How far into the sample, from 0 to 1. */
  position: number;
  level: number;
}

/** The envelope that the engine gives one note, laid along the sample that it shapes. */
export function envelopeOutline(sampler: Sampler, sampleMs: number): OutlinePoint[] {
  const frames = msToFrames(sampleMs);
  const speed = playbackSpeed(sampler.tune * 100);
  const trimmedFrames = Math.abs(sampler.trimEnd - sampler.trimStart) * frames;

  const place = { pattern: 1, samplerId: sampler.id, step: 0, pitch: DRUM_PITCH };
  const [voice] = voicesOfNote(
    { ...place, ...DEFAULT_NOTE, velocity: RANGES.velocity.max },
    {
      sampler,
      sampleId: '',
      recording: { frames, basePitch: DRUM_PITCH, loop: null },
      patternSteps: 1,
      frameAt: (step) => (step * HELD_SHARE * trimmedFrames) / speed,
    },
  );
  if (!voice) return [];

  return [{ frame: 0, level: 0 }, ...voice.envelope].map(({ frame, level }) => ({
    position: (voice.trim.startFrame + frame * speed) / frames,
    level,
  }));
}
