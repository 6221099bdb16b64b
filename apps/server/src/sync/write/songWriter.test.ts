import { randomUUID } from 'node:crypto';

import {
  applyEdit,
  createNote,
  deleteNote,
  fromContent,
  toContent,
  type Change,
} from '@stepjam/core/song';
import { arbitraryChange } from '@stepjam/core/test/arbitraryChanges';
import { bassAt, kickAt } from '@stepjam/core/test/songs';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import {
  getContent,
  getSong,
  getSteps,
  inviteFriend,
  startSong,
  storedContent,
  type TestSong,
} from '../../../test/songs.ts';
import { createTestClient } from '../../../test/testClient.ts';
import { useTestServer, type TestServer } from '../../../test/testServer.ts';
import { lockSong } from '../../songs/access.ts';

const server = useTestServer();
let peer: TestServer;

beforeAll(async () => {
  peer = await server.startPeer();
});

/** A client's first edit goes under the song's lock. From then on, a server plans from memory. */
function createPhone(song: TestSong, user = song.creator) {
  const clientId = randomUUID();
  let last = { seq: 0, changes: new Array<Change>() };

  function resend(to = server) {
    return createTestClient(to.app, user.token).post(`${song.path}/edits`, {
      clientId,
      edits: [last],
    });
  }

  function send(changes: Change | Change[], to = server) {
    last = { seq: last.seq + 1, changes: [changes].flat() };
    return resend(to);
  }

  return { send, resend };
}

test('after random edits through two servers, the tables hold what the rules say', async () => {
  const song = await startSong(server);
  const phone = createPhone(song);
  const edits = fc.sample(fc.array(arbitraryChange(song.id), { maxLength: 6 }), {
    seed: 1,
    numRuns: 200,
  });
  let expected = fromContent(song.id, await getContent(song));

  for (const [index, changes] of edits.entries()) {
    await phone.send(changes, index % 7 < 4 ? server : peer);
    expected = applyEdit(expected, changes).unwrapOr({ song: expected }).song;

    expect(await storedContent(server, song)).toEqual(toContent(expected));
  }
});

test('edits sent at once to several songs on two servers each land once', async () => {
  const songs = await Promise.all([1, 2, 3].map(() => startSong(server)));

  async function playTenNotes(song: TestSong, pitch: number) {
    const phone = createPhone(song);
    for (let step = 0; step < 10; step++) {
      await phone.send(createNote(bassAt(step, pitch)), pitch % 2 === 0 ? server : peer);
    }
  }
  await Promise.all(
    songs.flatMap((song) => [40, 41, 42, 43].map((pitch) => playTenNotes(song, pitch))),
  );

  for (const song of songs) {
    expect((await getSong(song)).version).toBe(41);
    expect((await storedContent(server, song)).notes).toHaveLength(40);
  }
});

test('an edit that another server has handled is not applied again from memory', async () => {
  const song = await startSong(server);
  const [phone, other] = [createPhone(song), createPhone(song)];
  await phone.send(createNote(kickAt(0)));
  await phone.send(createNote(kickAt(4)), peer);
  await other.send(deleteNote(kickAt(4)));

  await phone.resend();

  expect(await getSteps(song)).toEqual([0]);
});

test('an edit that looks needless in memory still lands if another server changed the song', async () => {
  const song = await startSong(server);
  const phone = createPhone(song);
  await phone.send(createNote(kickAt(0)));
  await createPhone(song).send(deleteNote(kickAt(0)), peer);

  await phone.send(createNote(kickAt(0)));

  expect(await getSteps(song)).toEqual([0]);
});

test('a friend removed through another server is refused at their very next edit', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);
  const phone = createPhone(song, friend);
  await phone.send(createNote(kickAt(0)));

  await createTestClient(peer.app, song.creator.token).delete(
    `${song.path}/participants/${friend.id}`,
  );

  expect((await phone.send(createNote(kickAt(4)))).statusCode).toBe(403);
});

test('someone who left a public song joins it again with their next edit', async () => {
  const song = await startSong(server, 'public');
  const stranger = await server.signUp('stranger');
  const phone = createPhone(song, stranger);
  await phone.send(createNote(kickAt(0)));
  await stranger.delete(`${song.path}/participants/${stranger.id}`);

  await phone.send(createNote(kickAt(4)));

  expect((await getSong(song, stranger)).role).toBe('editor');
});

test('many edits waiting for a locked song do not hold up another song', async () => {
  const [busy, quiet] = [await startSong(server), await startSong(server)];
  const busyPhone = createPhone(busy);
  await busyPhone.send(createNote(kickAt(0)));

  const { waiting, quietReply } = await peer.database.asUser(busy.creator.id, async (tx) => {
    await lockSong(tx, busy.id, 'edit');
    return {
      waiting: Array.from({ length: 20 }, (_, step) => busyPhone.send(createNote(kickAt(step)))),
      quietReply: await createPhone(quiet).send(createNote(kickAt(0))),
    };
  });
  await Promise.all(waiting);

  expect(quietReply.statusCode).toBe(200);
});
