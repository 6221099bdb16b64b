import { z } from 'zod';

import { DEFAULT_NOTE, fieldsOfNote, hasOverrides, noteSchema, type Note } from '../song/index.ts';
import { songReplySchema, type SongReply } from './sync.ts';

/** Step, pitch, velocity and length. A note with more to it than that ends with all its fields. */
const packedNoteSchema = z.tuple([
  noteSchema.shape.step,
  noteSchema.shape.pitch,
  noteSchema.shape.velocity,
  noteSchema.shape.lengthSteps,
  noteSchema.omit({ pattern: true, samplerId: true, step: true, pitch: true }).optional(),
]);
type PackedNote = z.infer<typeof packedNoteSchema>;

export const packedTrackSchema = noteSchema
  .pick({ pattern: true, samplerId: true })
  .extend({ notes: z.array(packedNoteSchema) });
export type PackedTrack = z.infer<typeof packedTrackSchema>;

/** `GET /songs/:id?notes=packed`: a large song in a tenth of the text. */
export const packedSongSchema = songReplySchema
  .omit({ notes: true })
  .extend({ tracks: z.array(packedTrackSchema) });
export type PackedSong = z.infer<typeof packedSongSchema>;

export function packSong({ notes, ...song }: SongReply): PackedSong {
  return { ...song, tracks: packNotes(notes) };
}

export function unpackSong({ tracks, ...song }: PackedSong): SongReply {
  return { ...song, notes: unpackNotes(tracks) };
}

export function packNotes(notes: readonly Note[]): PackedTrack[] {
  const tracks: PackedTrack[] = [];
  let track: PackedTrack | undefined;

  for (const note of notes) {
    if (track?.pattern !== note.pattern || track.samplerId !== note.samplerId) {
      track = { pattern: note.pattern, samplerId: note.samplerId, notes: [] };
      tracks.push(track);
    }
    track.notes.push(packNote(note));
  }

  return tracks;
}

export function unpackNotes(tracks: readonly PackedTrack[]): Note[] {
  return tracks.flatMap((track) => track.notes.map((note) => unpackNote(track, note)));
}

function packNote(note: Note): PackedNote {
  const isPlain =
    note.pitchOffset === DEFAULT_NOTE.pitchOffset &&
    note.roll === DEFAULT_NOTE.roll &&
    !hasOverrides(note);

  return isPlain
    ? [note.step, note.pitch, note.velocity, note.lengthSteps]
    : [note.step, note.pitch, note.velocity, note.lengthSteps, fieldsOfNote(note)];
}

function unpackNote({ pattern, samplerId }: PackedTrack, packed: PackedNote): Note {
  const [step, pitch, velocity, lengthSteps, fields] = packed;
  const { pitchOffset, roll } = DEFAULT_NOTE;

  const note = { pattern, samplerId, step, pitch, lengthSteps, velocity, pitchOffset, roll };
  return fields ? { ...note, ...fields } : note;
}
