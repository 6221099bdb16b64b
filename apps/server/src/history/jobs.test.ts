import { createNote } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import {
  getVersions,
  saveVersion,
  sendEdit,
  startSong,
  vandalise,
  type TestSong,
} from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';
import { pruneEdits, thinVersions } from './jobs.ts';

const server = useTestServer();

/** Moves a song's rows back to a moment of one day, keeping their order. */
async function age(table: 'edits' | 'songVersions', song: TestSong, days: number) {
  const createdAt = sql<Date>`
    date_trunc('day', now(), 'UTC') - make_interval(days => ${days}) + make_interval(secs => version)
  `;
  await server.database.asOwner
    .updateTable(table)
    .set({ createdAt })
    .where('songId', '=', song.id)
    .execute();
}

/** Version 1 is the creator's work. Four strangers then add versions 1 to 4 as they arrive. */
async function songVisitedByStrangers() {
  const song = await startSong(server, 'public');
  for (const step of [0, 1, 2, 3]) {
    await sendEdit(await server.signUp('stranger'), song, createNote(kickAt(step)));
  }
  return song;
}

async function versionNumbersOf(song: TestSong) {
  return (await getVersions(song)).map(({ version }) => version);
}

test.for([
  { days: 29, kept: 602 },
  { days: 31, kept: 500 },
])('of 602 edits made $days days ago, the log keeps $kept', async ({ days, kept }) => {
  const song = await startSong(server);
  await vandalise(song.creator, song);
  await age('edits', song, days);

  await pruneEdits(server.database);

  const edits = server.database.asOwner
    .selectFrom('edits')
    .select('version')
    .where('songId', '=', song.id);
  expect(await edits.execute()).toHaveLength(kept);
});

test('every version of the last 30 days is kept', async () => {
  const song = await songVisitedByStrangers();
  await age('songVersions', song, 29);

  await thinVersions(server.database);

  expect(await versionNumbersOf(song)).toEqual([4, 3, 2, 1, 0]);
});

test.for([31, 400])(
  "after %i days, a flood of accounts is thinned and the creator's work is not",
  async (days) => {
    const song = await songVisitedByStrangers();
    await age('songVersions', song, days);

    await thinVersions(server.database);

    expect(await versionNumbersOf(song)).toEqual([1, 0]);
  },
);

test('a named version is never thinned', async () => {
  const song = await songVisitedByStrangers();
  await saveVersion(song);
  await age('songVersions', song, 400);

  await thinVersions(server.database);

  expect(await versionNumbersOf(song)).toEqual([5, 1, 0]);
});

test('the versions that outlasted their days are thinned again with their month', async () => {
  const song = await songVisitedByStrangers();
  await server.database.asOwner
    .updateTable('songVersions')
    .set({ createdAt: sql`now() - make_interval(days => 40 - version)` })
    .where('songId', '=', song.id)
    .execute();
  await thinVersions(server.database);
  await age('songVersions', song, 400);

  await thinVersions(server.database);

  expect(await versionNumbersOf(song)).toEqual([1, 0]);
});
