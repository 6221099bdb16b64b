import {
  cellKey,
  fromContent,
  songContentSchema,
  trackKey,
  type Note,
  type Song,
  type Tone,
  type Track,
  type TrackPlace,
} from '@stepjam/core/song';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';

interface TrackRow extends TrackPlace {
  notes: [number, number, number, number, number, number, Partial<Tone>?][];
}

/** Takes several queries, so the transaction must hold the song's lock or read one snapshot. */
export async function loadSong(tx: Tx, songId: string): Promise<Song> {
  const rowsOf = (table: 'patterns' | 'samplers' | 'slots'): Promise<object[]> =>
    tx.selectFrom(table).selectAll().where('songId', '=', songId).execute();

  const withoutNotes = songContentSchema.parse({
    ...(await tx.selectFrom('songs').selectAll().where('id', '=', songId).executeTakeFirst()),
    patterns: await rowsOf('patterns'),
    samplers: await rowsOf('samplers'),
    arrangement: await rowsOf('slots'),
    notes: [],
  });

  return { ...fromContent(songId, withoutNotes), tracks: await loadTracks(tx, songId) };
}

/**
 * One row a track: the driver takes far longer over a row than over a few numbers of JSON. That is
 * joined as text, in about half the time of `json_agg` over `json_build_array`.
 */
async function loadTracks(tx: Tx, songId: string): Promise<Map<string, Track>> {
  const note = sql`concat_ws(',', step, pitch, length_steps, velocity, pitch_offset, roll, overrides)`;

  const { rows } = await sql<TrackRow>`
    select pattern, sampler_id, ('[[' || string_agg(${note}, '],[') || ']]')::json as notes
    from notes
    where song_id = ${songId}
    group by sampler_id, pattern
  `.execute(tx);

  return new Map(rows.map((row) => [trackKey(row), toTrack(row)]));
}

function toTrack({ pattern, samplerId, notes }: TrackRow): Track {
  const track = new Map<number, Note>();

  for (const [step, pitch, lengthSteps, velocity, pitchOffset, roll, overrides] of notes) {
    const note = { pattern, samplerId, step, pitch, lengthSteps, velocity, pitchOffset, roll };
    track.set(cellKey(note), overrides ? { ...note, ...overrides } : note);
  }
  return track;
}
