import {
  fromContent,
  songContentSchema,
  type Note,
  type Song,
  type Tone,
} from '@stepjam/core/song';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';

type NoteRow = Omit<Note, keyof Tone> & { overrides: Partial<Tone> | null };

const contentWithoutNotesSchema = songContentSchema.omit({ notes: true });

/** Takes several queries, so the transaction must hold the song's lock or read one snapshot. */
export async function loadSong(tx: Tx, songId: string): Promise<Song> {
  const rowsOf = (table: 'patterns' | 'samplers' | 'slots'): Promise<object[]> =>
    tx.selectFrom(table).selectAll().where('songId', '=', songId).execute();

  const content = contentWithoutNotesSchema.parse({
    ...(await tx.selectFrom('songs').selectAll().where('id', '=', songId).executeTakeFirst()),
    patterns: await rowsOf('patterns'),
    samplers: await rowsOf('samplers'),
    arrangement: await rowsOf('slots'),
  });

  return fromContent(songId, { ...content, notes: await loadNotes(tx, songId) });
}

/** The query names the fields itself: renaming them row by row would double the time it takes. */
async function loadNotes(tx: Tx, songId: string): Promise<Note[]> {
  const { rows } = await sql<NoteRow>`
    select pattern, sampler_id as "samplerId", step, pitch, length_steps as "lengthSteps",
      velocity, pitch_offset as "pitchOffset", roll, overrides
    from notes
    where song_id = ${songId}
  `.execute(tx.withoutPlugins());

  return rows.map(toNote);
}

function toNote(row: NoteRow): Note {
  const { pattern, samplerId, step, pitch, lengthSteps, velocity, pitchOffset, roll } = row;
  const note = { pattern, samplerId, step, pitch, lengthSteps, velocity, pitchOffset, roll };
  return row.overrides ? { ...note, ...row.overrides } : note;
}
