import { z } from 'zod';

import type { Change, ChangeOutcome, ChangeTarget } from '../change.ts';
import { DEFAULT_NOTE } from '../defaults.ts';
import { noteKey, parseNoteKey } from '../keys.ts';
import { DRUM_PITCH, MAX_NOTES_PER_TRACK } from '../limits.ts';
import type { NoteFields } from '../makeChange.ts';
import { fieldsOfNote } from '../noteFields.ts';
import { noteBasicsSchema, toneSchema, type Note, type NotePlace } from '../schemas.ts';
import { noteAt, trackOf } from '../song.ts';
import type { Draft } from './draft.ts';
import { isAsExpected, recordCreate, recordDelete, updateFields } from './fields.ts';
import { ensurePattern } from './patterns.ts';

const resettableTone = Object.entries(toneSchema.shape).map(
  ([name, schema]) => [name, schema.nullable()] as const,
);
const fieldsSchema: z.ZodType<NoteFields> = z
  .strictObject({ ...noteBasicsSchema.shape, ...Object.fromEntries(resettableTone) })
  .partial();

export function applyNoteChange(draft: Draft, change: Change): ChangeOutcome {
  const place = parseNoteKey(change.entityId);
  const wanted = fieldsSchema.safeParse(change.fields).data;
  if (!place || !wanted) return 'invalid_change';

  const note = noteAt(draft.song, place);
  switch (change.op) {
    case 'create':
      return note ? 'done' : addNote(draft, place, wanted);

    case 'update':
      if (!note) return 'target_deleted';
      return updateFields(draft, {
        target: targetOf(place),
        current: note,
        wanted,
        expect: change.expect,
        write: (changed) =>
          draft.setNote(place, toNote(place, fieldsOfNote({ ...note, ...changed }))),
      });

    case 'delete':
      if (!note) return 'done';
      if (!isAsExpected(note, change.expect)) return 'changed_since';
      removeNote(draft, note);
      return 'done';
  }
}

export function removeNote(draft: Draft, note: Note): void {
  draft.setNote(note, undefined);
  recordDelete(draft, targetOf(note), fieldsOfNote(note));
}

function addNote(draft: Draft, place: NotePlace, wanted: NoteFields): ChangeOutcome {
  const sampler = draft.song.samplers.get(place.samplerId);
  if (!sampler) return 'target_deleted';
  if (sampler.kind === 'drum' && place.pitch !== DRUM_PITCH) return 'invalid_change';
  if (trackOf(draft.song, place).size >= MAX_NOTES_PER_TRACK) return 'note_limit';

  ensurePattern(draft, place.pattern);
  const fields = fieldsOfNote({ ...DEFAULT_NOTE, ...wanted });
  draft.setNote(place, toNote(place, fields));
  recordCreate(draft, targetOf(place), fields);
  return 'done';
}

/** Spreading the place too would give each note a hidden class of its own in V8, and slow every read. */
function toNote(place: NotePlace, fields: Omit<Note, keyof NotePlace>): Note {
  const { pattern, samplerId, step, pitch } = place;
  return { pattern, samplerId, step, pitch, ...fields };
}

function targetOf(place: NotePlace): ChangeTarget {
  return { entity: 'note', entityId: noteKey(place) };
}
