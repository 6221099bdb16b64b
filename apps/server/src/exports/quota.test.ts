import { EXPORT_QUOTA_BYTES } from '@stepjam/core/api/exports';
import { createSlot } from '@stepjam/core/song';
import { numberedId } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { inviteFriend, sendEdit, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

/** A friend whose quota is filled by two exports of someone else's song. */
async function friendWithFullQuota() {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  const half = { songId: song.id, userId: friend.id, sizeBytes: EXPORT_QUOTA_BYTES / 2 };
  const [older, newer] = await server.database.asOwner
    .insertInto('exports')
    .values([1, 2].map((ms) => ({ ...half, status: 'done', createdAt: new Date(ms) })))
    .returning('id')
    .execute();

  const path = `/songs/${(await friend.post('/songs', { title: 'Own' })).json().id}`;
  await sendEdit(friend, { path }, createSlot(numberedId(1), { pattern: 1, position: 'a0' }));

  return {
    song,
    older,
    newer,
    leave: () => friend.delete(`${song.path}/participants/${friend.id}`),
    publish: ({ id }) => song.creator.put(`/exports/${id}/publication`, { published: true }),
    exportOwnSong: async () => (await friend.post(`${path}/exports`, {})).json(),
    keptExports: async () => (await song.creator.get(`${song.path}/exports`)).json().exports,
  };
}

test('published exports still count after their maker has left the song', async () => {
  const { older, newer, publish, leave, exportOwnSong } = await friendWithFullQuota();
  await publish(older);
  await publish(newer);

  await leave();

  expect(await exportOwnSong()).toMatchObject({ code: 'export_quota' });
});

test('the oldest export in a song that its maker has left gives way to a new one', async () => {
  const { newer, leave, exportOwnSong, keptExports } = await friendWithFullQuota();
  await leave();

  expect(await exportOwnSong()).toMatchObject({ status: 'queued' });
  expect(await keptExports()).toMatchObject([newer]);
});

test('an export that was left behind stays while its maker has room', async () => {
  const { song, older, newer, leave, exportOwnSong, keptExports } = await friendWithFullQuota();
  await song.creator.delete(`/exports/${newer.id}`);
  await leave();

  await exportOwnSong();

  expect(await keptExports()).toMatchObject([older]);
});

test("a deleted song's exports make room at once, published or not", async () => {
  const { song, older, newer, publish, exportOwnSong } = await friendWithFullQuota();
  await publish(older);
  await publish(newer);

  await song.creator.delete(song.path);

  expect(await exportOwnSong()).toMatchObject({ status: 'queued' });
});
