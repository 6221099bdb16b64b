import type { SoundOrigin } from '@stepjam/core/api/library';
import type { BasicSoundBank } from 'spessasynth_core';

/** Audio as its source gives it, before mastering. */
export interface Recording {
  channels: Float32Array[];
  sampleRate: number;
}

export interface Source {
  origin: SoundOrigin;
  /** The MIDI note that it sounds, or null for a sound without a pitch. */
  pitch: number | null;
  /** The sound bank is 40 MB, so one is loaded for a whole build and lent to each source. */
  record(soundBank: BasicSoundBank): Promise<Recording>;
}
