import {
  frameOfStep,
  msToFrames,
  STEPS_PER_BEAT,
  voicesOfNote,
  type Voice,
} from '@stepjam/core/music';
import type { Note, Sampler, Song } from '@stepjam/core/song';

import { currentFrame } from '../graph/frames.ts';
import type { Mix } from '../graph/mixer.ts';
import type { SampleBank } from '../samples/sampleBank.ts';
import { createSongSounds, type SongSounds } from '../samples/songSounds.ts';
import { createEnsemble, type Ensemble } from './ensemble.ts';
import type { Speaker } from './speaker.ts';

const LEAD_IN_FRAMES = msToFrames(30);
/** A tap whose sound took longer than this to load is no longer waiting for it. */
const PATIENCE_MS = 1500;

export interface Audition {
  /** Sounds notes of one track at once, for a beat at most, even if the track is muted. */
  play(song: Song, notes: readonly Note[]): Promise<void>;
  /** Forgets notes that are still waiting for their sound. */
  cancel(): void;
}

export function createAudition(speaker: Speaker, bank: SampleBank): Audition {
  const sounds = createSongSounds(bank);
  let ensemble: Ensemble | undefined;
  let wanted: readonly Note[] | undefined;

  return {
    cancel() {
      wanted = undefined;
    },

    async play(song, notes) {
      const sampler = notes[0] && song.samplers.get(notes[0].samplerId);
      if (!sampler) return;

      const askedAtMs = Date.now();
      const mix = mixOf(song, sampler);
      wanted = notes;

      const [context] = await Promise.all([speaker.open(), sounds.follow(mix)]);
      if (wanted !== notes || Date.now() - askedAtMs > PATIENCE_MS) return;

      // A painted stroke sounds many notes in a row, and they share one mixer.
      if (!ensemble || !speaker.isPlaying(ensemble)) {
        ensemble = createEnsemble(context, sounds, mix);
        speaker.play(ensemble);
      }

      ensemble.setMix(mix);
      const startFrame = currentFrame(context) + LEAD_IN_FRAMES;
      const voices = notes.flatMap((note) => voicesAt(startFrame, note, { song, sampler, sounds }));
      ensemble.queue(voices.sort((a, b) => a.startFrame - b.startFrame));
      ensemble.tick();
    },
  };
}

function mixOf({ settings }: Song, sampler: Sampler): Mix {
  return { settings, samplers: new Map([[sampler.id, { ...sampler, muted: false }]]) };
}

function voicesAt(
  startFrame: number,
  note: Note,
  { song, sampler, sounds }: { song: Song; sampler: Sampler; sounds: SongSounds },
): Voice[] {
  const sound = sampler.sampleId && sounds.find(sampler.sampleId);
  if (!sound) return [];

  return voicesOfNote(
    { ...note, step: 0 },
    {
      sampler,
      sampleId: sound.sample.id,
      recording: sound.recording,
      patternSteps: STEPS_PER_BEAT,
      frameAt: (step) => startFrame + frameOfStep(step, song.settings),
    },
  );
}
