import type { AppliedChange } from '../change.ts';
import { cellKey, trackKey } from '../keys.ts';
import type { Note, NotePlace } from '../schemas.ts';
import type { Song, Track } from '../song.ts';

/** A song in the middle of an edit, with the record of what has happened to it so far. */
export interface Draft {
  readonly song: Song;
  readonly applied: AppliedChange[];
  replace(parts: Partial<Omit<Song, 'id' | 'tracks'>>): void;
  /** Puts a note in its place, or with `undefined` empties the place. */
  setNote(place: NotePlace, note: Note | undefined): void;
}

export function createDraft(original: Song): Draft {
  const song = { ...original };
  // One edit can hold thousands of notes, so each track is copied once and then changed in place.
  const copiedTracks = new Map<string, Map<number, Note>>();
  let tracks: Map<string, Track> | undefined;

  function setNote(place: NotePlace, note: Note | undefined): void {
    const key = trackKey(place);
    const track = copiedTracks.get(key) ?? new Map(original.tracks.get(key));
    copiedTracks.set(key, track);

    if (note) track.set(cellKey(place), note);
    else track.delete(cellKey(place));

    tracks ??= new Map(original.tracks);
    if (track.size > 0) tracks.set(key, track);
    else tracks.delete(key);
    song.tracks = tracks;
  }

  return { song, applied: [], replace: (parts) => Object.assign(song, parts), setNote };
}

export function withEntry<K, V>(map: ReadonlyMap<K, V>, key: K, value: V): Map<K, V> {
  return new Map(map).set(key, value);
}

export function withoutEntry<K, V>(map: ReadonlyMap<K, V>, key: K): Map<K, V> {
  const copy = new Map(map);
  copy.delete(key);
  return copy;
}
