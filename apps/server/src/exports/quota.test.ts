import { EXPORT_QUOTA_BYTES } from '@stepjam/core/api/exports';
import { createSlot } from '@stepjam/core/song';
import { numberedId } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { inviteFriend, sendEdit, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

/** A friend whose quota is filled by an export of someone else's song. */
async function friendWithFullQuota() {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  await server.database.asOwner
    .insertInto('exports')
    .values({ songId: song.id, userId: friend.id, status: 'done', sizeBytes: EXPORT_QUOTA_BYTES })
    .execute();

  return { song, friend };
}

async function exportNewSong(user) {
  const path = `/songs/${(await user.post('/songs', { title: 'Own' })).json().id}`;
  await sendEdit(user, { path }, createSlot(numberedId(1), { pattern: 1, position: 'a0' }));
  return (await user.post(`${path}/exports`, {})).json();
}

test('an export still counts after its maker has left the song', async () => {
  const { song, friend } = await friendWithFullQuota();

  await friend.delete(`${song.path}/participants/${friend.id}`);

  expect(await exportNewSong(friend)).toMatchObject({ code: 'export_quota' });
});

test("a deleted song's exports stop counting at once", async () => {
  const { song, friend } = await friendWithFullQuota();

  await song.creator.delete(song.path);

  expect(await exportNewSong(friend)).toMatchObject({ status: 'queued' });
});
