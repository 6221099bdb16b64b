import { MAX_CHANGES_IN_ACTIVITY, activityReplySchema } from '@stepjam/core/api/history';
import { createNote, deleteSampler } from '@stepjam/core/song';
import { BASS, bassAt, kickAt } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { inviteFriend, sendEdit, sendEdits, startSong, type TestSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

const steps = Array.from({ length: 120 }, (_, step) => step);

async function activityOf(song: TestSong, reader = song.creator) {
  return activityReplySchema.parse((await reader.get(`${song.path}/activity`)).json()).edits;
}

test('an entry says who changed what', async () => {
  const song = await startSong(server);

  await sendEdit(await inviteFriend(server, song), song, createNote(kickAt(0)));

  expect((await activityOf(song))[0]).toMatchObject({
    user: { displayName: 'friend' },
    changes: [{ entity: 'note', op: 'create' }],
  });
});

test('the latest 100 edits are listed, newest first', async () => {
  const song = await startSong(server);

  await sendEdits(
    song.creator,
    song,
    steps.map((step) => createNote(kickAt(step))),
  );

  const versions = (await activityOf(song)).map(({ version }) => version);
  expect([versions.length, versions[0], versions.at(-1)]).toEqual([100, 121, 22]);
});

test('a large edit is cut short, and leads with what is not a note', async () => {
  const song = await startSong(server);
  await sendEdits(
    song.creator,
    song,
    [40, 43].map((pitch) => steps.map((step) => createNote(bassAt(step, pitch)))),
  );

  await sendEdit(song.creator, song, deleteSampler(BASS));

  const [entry] = await activityOf(song);
  expect([entry?.changeCount, entry?.changes.length, entry?.changes[0]?.entity]).toEqual([
    241,
    MAX_CHANGES_IN_ACTIVITY,
    'sampler',
  ]);
});

test('the edit of a deleted account stays, with no person', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);
  await sendEdit(friend, song, createNote(kickAt(0)));

  await server.database.asOwner.deleteFrom('users').where('id', '=', friend.id).execute();

  expect((await activityOf(song))[0]).toMatchObject({ version: 2, user: null });
});

test("a stranger sees none of the edits of a song's private time", async () => {
  const song = await startSong(server);
  const stranger = await server.signUp('stranger');
  await song.creator.put(`${song.path}/fields`, { visibility: 'public', title: 'For all' });

  await sendEdit(stranger, song, createNote(kickAt(0)));

  expect(await activityOf(song, stranger)).toMatchObject([{ user: { id: stranger.id } }]);
});
