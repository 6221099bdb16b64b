import { orderedSamplers, trackOf, type Note, type Sampler, type Song } from '../song/index.ts';
import { slotSteps } from './arrangement.ts';
import type { Cursor } from './cursor.ts';
import { voicesOfNote, type NoteSetting } from './noteVoices.ts';
import { frameOfStep, stepFrames } from './timing.ts';
import type { Recording, Voice } from './voice.ts';

/** Eight drums and eight six-note chords fit. Six times as many are legal, but no phone plays them. */
export const MAX_HITS_PER_STEP = 64;

/** Undefined for a sample that is not loaded, whose track then stays silent. */
export type FindRecording = (sampleId: string) => Recording | undefined;

interface DueNote {
  note: Note;
  setting: NoteSetting;
  /** 0 for the top note of a chord, 1 for the one below, and so on. */
  depth: number;
}

/** The voices that start within one step, earliest first. */
export function voicesOfStep(song: Song, cursor: Cursor, findRecording: FindRecording): Voice[] {
  // Top notes come first, so that every track is heard even on a step that has too many hits.
  const due = dueNotes(song, cursor, findRecording).sort((a, b) => a.depth - b.depth);
  const voices: Voice[] = [];

  for (const { note, setting } of due) {
    if (voices.length + note.roll <= MAX_HITS_PER_STEP) voices.push(...voicesOfNote(note, setting));
  }
  return voices.sort((a, b) => a.startFrame - b.startFrame);
}

function dueNotes(song: Song, cursor: Cursor, findRecording: FindRecording): DueNote[] {
  // Rounding the pattern's start apart from the steps makes each repeat the same to the frame.
  const patternFrame = Math.round(cursor.frame - cursor.step * stepFrames(song.settings.bpm));
  const frameAt = (step: number): number => patternFrame + frameOfStep(step, song.settings);

  // The pattern may have been shortened since the cursor got here.
  const patternSteps = slotSteps(song, cursor);
  if (cursor.step >= patternSteps) return [];

  const slot = cursor.slot && song.slots.get(cursor.slot.id);
  return orderedSamplers(song).flatMap((sampler) => {
    const { sampleId } = sampler;
    const recording = sampleId && findRecording(sampleId);
    if (!recording || slot?.mutedSamplerIds.includes(sampler.id)) return [];

    const setting = { sampler, sampleId, recording, patternSteps, frameAt };
    return chordAt(song, cursor, sampler).map((note, depth) => ({ note, setting, depth }));
  });
}

/** A track's notes on one step, from the top down. A mono track plays only the top one. */
function chordAt(song: Song, { pattern, step }: Cursor, sampler: Sampler): Note[] {
  const chord: Note[] = [];
  for (const note of trackOf(song, { pattern, samplerId: sampler.id }).values()) {
    if (note.step === step) chord.push(note);
  }

  chord.sort((a, b) => b.pitch - a.pitch);
  return sampler.mono ? chord.slice(0, 1) : chord;
}
