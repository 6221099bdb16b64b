import { createNote, fieldsOfNote, type Change, type Note } from '@stepjam/core/song';

/** Creates a note that was copied or moved, with its velocity, roll and overrides. */
export function recreateNote(note: Note): Change {
  return createNote(note, fieldsOfNote(note));
}
