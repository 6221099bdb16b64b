import { cellKey, trackKey } from './keys.ts';
import type { Note, SongContent } from './schemas.ts';
import { orderedSamplers, orderedSlots, trackOf, type Song, type Track } from './song.ts';

/** Equal songs give equal content, whatever order they were edited in. */
export function toContent(song: Song): SongContent {
  const patterns = [...song.patterns.values()].sort((a, b) => a.index - b.index);
  const samplers = orderedSamplers(song);
  const tracks = patterns.flatMap(({ index }) =>
    samplers.map(({ id }) => trackOf(song, { pattern: index, samplerId: id })),
  );

  return {
    ...song.settings,
    patterns,
    samplers,
    notes: tracks.flatMap(orderedNotes),
    arrangement: orderedSlots(song),
  };
}

/** `content` may be part of a larger reply: only the song's own fields are kept. */
export function fromContent(id: string, content: SongContent): Song {
  const { title, bpm, swing, masterVolume, delaySteps, delayFeedback, reverbSize } = content;

  return {
    id,
    settings: { title, bpm, swing, masterVolume, delaySteps, delayFeedback, reverbSize },
    patterns: new Map(content.patterns.map((pattern) => [pattern.index, pattern])),
    samplers: new Map(content.samplers.map((sampler) => [sampler.id, sampler])),
    slots: new Map(content.arrangement.map((slot) => [slot.id, slot])),
    tracks: groupIntoTracks(content.notes),
  };
}

/** A track's notes by step, then pitch. */
export function orderedNotes(track: Track): Note[] {
  return [...track.values()].sort((a, b) => a.step - b.step || a.pitch - b.pitch);
}

function groupIntoTracks(notes: readonly Note[]): Map<string, Track> {
  const tracks = new Map<string, Map<number, Note>>();
  let track = new Map<number, Note>();
  let previous: Note | undefined;

  for (const note of notes) {
    // Notes mostly come track by track, and making a key for each would be most of the work.
    if (note.pattern !== previous?.pattern || note.samplerId !== previous.samplerId) {
      const key = trackKey(note);
      track = tracks.get(key) ?? new Map<number, Note>();
      tracks.set(key, track);
    }
    track.set(cellKey(note), note);
    previous = note;
  }

  return tracks;
}
