import { CLOSE_CODES } from '@stepjam/core/api/socket';
import { createNote } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';
import { beforeAll, describe, expect, test } from 'vitest';

import { openSocket } from '../../../test/socket.ts';
import { inviteFriend, sendEdit, startSong } from '../../../test/songs.ts';
import { useTestServer, type TestServer } from '../../../test/testServer.ts';

const server = useTestServer();

describe.for(['the same', 'another'])('a socket on %s server', (which) => {
  let host: TestServer;

  beforeAll(async () => {
    host = which === 'another' ? await server.startPeer() : server;
  });

  test.for(['private', 'public'] as const)(
    'is silenced by removal from a %s song',
    async (visibility) => {
      const song = await startSong(server, visibility);
      const friend = await inviteFriend(server, song);
      const { closeCode, changeVersions } = await openSocket(host, friend, song);

      await song.creator.delete(`${song.path}/participants/${friend.id}`);
      await sendEdit(song.creator, song, createNote(kickAt(0)));

      expect([await closeCode, changeVersions()]).toEqual([CLOSE_CODES.accessLost, []]);
    },
  );

  test('is silenced when the song that a stranger watches turns private', async () => {
    const song = await startSong(server, 'public');
    const { closeCode, changeVersions } = await openSocket(
      host,
      await server.signUp('stranger'),
      song,
    );

    await song.creator.put(`${song.path}/fields`, { visibility: 'private', title: 'Secret' });

    expect([await closeCode, changeVersions()]).toEqual([CLOSE_CODES.accessLost, []]);
  });

  test('is closed when the song is deleted', async () => {
    const song = await startSong(server);
    const { closeCode } = await openSocket(host, await inviteFriend(server, song), song);

    await song.creator.delete(song.path);

    expect(await closeCode).toBe(CLOSE_CODES.songDeleted);
  });

  test('is silenced by signing out', async () => {
    const song = await startSong(server);
    const friend = await inviteFriend(server, song);
    const { closeCode, changeVersions } = await openSocket(host, friend, song);

    await friend.post('/auth/logout');
    await sendEdit(song.creator, song, createNote(kickAt(0)));

    expect([await closeCode, changeVersions()]).toEqual([CLOSE_CODES.signedOut, []]);
  });

  test('stays open, and is told, when the song of an invited friend turns private', async () => {
    const song = await startSong(server, 'public');
    const { received } = await openSocket(host, await inviteFriend(server, song), song);

    await song.creator.put(`${song.path}/fields`, { visibility: 'private', title: 'Secret' });

    await expect
      .poll(() => [received('details').length, received('change').length])
      .toEqual([1, 1]);
  });
});

describe('a removal that nobody announced', () => {
  async function removeSilently(host: TestServer) {
    const song = await startSong(server);
    const friend = await inviteFriend(server, song);
    const socket = await openSocket(host, friend, song);
    await expect.poll(socket.online).toHaveLength(1);

    await server.database.asOwner
      .deleteFrom('participants')
      .where('userId', '=', friend.id)
      .execute();
    return { song, ...socket };
  }

  test('is found by the next round of checks', async () => {
    const { closeCode } = await removeSilently(server);
    const { accessWatch, rooms } = server.dependencies.live;

    await accessWatch.confirm(rooms.members());

    expect(await closeCode).toBe(CLOSE_CODES.accessLost);
  });

  test("is found before another server's edit is passed on", async () => {
    const { song, closeCode, changeVersions } = await removeSilently(await server.startPeer());

    await sendEdit(song.creator, song, createNote(kickAt(0)));

    expect([await closeCode, changeVersions()]).toEqual([CLOSE_CODES.accessLost, []]);
  });
});
