import { MAX_STEPS, PATTERN_NUMBERS, createNote } from '@stepjam/core/song';
import { bassAt, kickAt } from '@stepjam/core/test/songs';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';

import { openSocket } from '../../../test/socket.ts';
import { inviteFriend, postEdits, sendEdit, startSong } from '../../../test/songs.ts';
import { createTestClient } from '../../../test/testClient.ts';
import { useTestServer, type TestServer } from '../../../test/testServer.ts';
import { createSongCache } from '../../songs/songCache.ts';
import { writeUnderLock } from '../write/writeUnderLock.ts';

const server = useTestServer({ LOG_LEVEL: 'silent' });
let peer: TestServer;

beforeAll(async () => {
  peer = await server.startPeer();
});

test("a friend's socket gets an edit as it really happened", async () => {
  const song = await startSong(server);
  const { received } = await openSocket(server, await inviteFriend(server, song), song);

  await sendEdit(song.creator, song, [createNote(kickAt(0)), createNote(kickAt(0))]);

  await expect
    .poll(() => received('change'))
    .toMatchObject([
      {
        songId: song.id,
        version: 2,
        userId: song.creator.id,
        seq: 1,
        changes: [{ entity: 'note', op: 'create', fields: { velocity: 100 } }],
      },
    ]);
});

test('edits made at once on two servers reach the sockets of both in order, once each', async () => {
  const song = await startSong(server);
  const sockets = [
    await openSocket(server, song.creator, song),
    await openSocket(peer, song.creator, song),
  ];
  const onPeer = createTestClient(peer.app, song.creator.token);
  const steps = Array.from({ length: 20 }, (_, step) => step);

  await Promise.all(
    steps.map((step) => sendEdit(step % 2 ? onPeer : song.creator, song, createNote(kickAt(step)))),
  );

  for (const { changeVersions } of sockets) {
    await expect.poll(changeVersions).toEqual(steps.map((step) => step + 2));
  }
});

test('a very large edit is announced by its version alone', async () => {
  const song = await startSong(server);
  const { received } = await openSocket(server, song.creator, song);
  const notes = PATTERN_NUMBERS.flatMap((pattern) =>
    Array.from({ length: MAX_STEPS }, (_, step) => [
      kickAt(step, pattern),
      bassAt(step, 40, pattern),
    ]),
  );

  await sendEdit(
    song.creator,
    song,
    notes.flat().map((place) => createNote(place)),
  );

  await expect.poll(() => received('heartbeat').at(-1)?.version).toBe(2);
  expect(received('change')).toEqual([]);
});

test('an edit whose server died before announcing it still reaches a socket', async () => {
  const song = await startSong(server);
  const { changeVersions } = await openSocket(server, song.creator, song);
  const edits = [{ seq: 1, changes: [createNote(kickAt(0))] }];
  const request = { songId: song.id, userId: song.creator.id, clientId: 'phone', edits };

  await server.database.asUser(request.userId, (tx) =>
    writeUnderLock(tx, createSongCache(), request),
  );

  await expect.poll(changeVersions).toEqual([2]);
});

test('edits cross between servers again after every database connection is cut', async () => {
  const song = await startSong(server);
  const { changeVersions } = await openSocket(peer, song.creator, song);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
  `.execute(server.database.asOwner);
  const tryToEdit = () => postEdits(song.creator, song, [createNote(kickAt(0))]);
  await expect.poll(tryToEdit).toHaveProperty('statusCode', 200);

  await expect.poll(changeVersions).toEqual([2]);
});
