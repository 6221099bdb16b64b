import type { Change, Fields } from './change.ts';
import { PATTERN_NUMBERS } from './limits.ts';
import {
  createNote,
  createSampler,
  createSlot,
  deleteNote,
  deleteSampler,
  deleteSlot,
  setPatternLength,
  setSlotMute,
  updateNote,
  updateSampler,
  updateSlot,
  updateSong,
} from './makeChange.ts';
import { NO_OVERRIDES, fieldsOfNote } from './noteFields.ts';
import { fieldsOfSlot } from './rules/slots.ts';
import type { Note, Sampler, Slot } from './schemas.ts';
import { noteAt, patternLength, type Song } from './song.ts';

/**
 * The changes that turn one song into another. Some may find their work already done, which
 * `applyChanges` leaves out of its record. A pattern that `to` lacks is left empty.
 */
export function diffSongs(from: Song, to: Song): Change[] {
  // A sampler's kind and slot cannot be updated, so one that has moved is made anew.
  const isKept = (samplerId: string): boolean =>
    isSamePlace(from.samplers.get(samplerId), to.samplers.get(samplerId));

  // What goes comes first, to make room within the song's limits.
  const removals = [
    [...from.slots.keys()].filter((id) => !to.slots.has(id)).map(deleteSlot),
    [...from.samplers.keys()].filter((id) => !isKept(id)).map(deleteSampler),
    notesOf(from)
      .filter((note) => isKept(note.samplerId) && !noteAt(to, note))
      .map(deleteNote),
  ];

  const patterns = PATTERN_NUMBERS.filter(
    (pattern) => from.patterns.has(pattern) || to.patterns.has(pattern),
  );

  return [
    removals.flat(),
    updateSong(from.id, to.settings),
    patterns.map((pattern) => setPatternLength(pattern, patternLength(to, pattern))),
    [...to.samplers.values()].map((sampler) => putSampler(sampler, isKept(sampler.id))),
    notesOf(to).flatMap((note) =>
      putNote(note, isKept(note.samplerId) ? noteAt(from, note) : undefined),
    ),
    [...to.slots.values()].flatMap((slot) => putSlot(slot, from.slots.get(slot.id))),
  ].flat();
}

function isSamePlace(a: Sampler | undefined, b: Sampler | undefined): boolean {
  return a !== undefined && a.kind === b?.kind && a.slot === b.slot;
}

function notesOf(song: Song): Note[] {
  return [...song.tracks.values()].flatMap((track) => [...track.values()]);
}

function putSampler({ id, ...fields }: Sampler, exists: boolean): Change {
  const { kind, slot, ...updatable } = fields;
  return exists ? updateSampler(id, updatable) : createSampler(id, fields);
}

function putNote(note: Note, current: Note | undefined): Change[] {
  const fields = fieldsOfNote(note);
  if (!current) return [createNote(note, fields)];

  const wanted = { ...NO_OVERRIDES, ...fields };
  return hasFields(current, wanted) ? [] : [updateNote(note, wanted)];
}

function hasFields(current: Fields, wanted: Fields): boolean {
  return Object.keys(wanted).every((name) => (current[name] ?? null) === wanted[name]);
}

function putSlot(slot: Slot, current: Slot | undefined): Change[] {
  if (!current) return [createSlot(slot.id, fieldsOfSlot(slot))];

  const unmuted = current.mutedSamplerIds.filter((id) => !slot.mutedSamplerIds.includes(id));
  return [
    updateSlot(slot.id, fieldsOfSlot(slot)),
    ...unmuted.map((samplerId) => setSlotMute(slot.id, samplerId, false)),
  ];
}
