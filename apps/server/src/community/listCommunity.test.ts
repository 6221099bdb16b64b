import { PAGE_SIZE } from '@stepjam/core/api/paging';
import { beforeAll, beforeEach, expect, it } from 'vitest';

import { bringIn } from '../../test/invitations.ts';
import { publishExport, uploadExport } from '../../test/media.ts';
import type { TestUser } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
let creator: TestUser;
let stranger: TestUser;

beforeAll(async () => {
  creator = await server.signUp('creator');
  stranger = await server.signUp('stranger');
});

beforeEach(async () => {
  await server.database.asOwner.deleteFrom('songs').execute();
});

async function createSong(title, visibility = 'public') {
  return (await creator.post('/songs', { title, visibility })).json().id;
}

async function page(query = {}, viewer = stranger) {
  return (await viewer.request({ url: '/community', query })).json();
}

async function listed(query = {}) {
  return (await page(query)).entries.map(({ kind, title }) => `${kind}: ${title}`);
}

it('lists public songs and published renders together, newest first', async () => {
  await createSong('First');
  await publishExport(creator, await createSong('Second', 'private'));
  await createSong('Third');

  expect(await listed()).toEqual(['song: Third', 'render: Second', 'song: First']);
});

it.each(['song', 'render'])('can list the kind "%s" alone', async (kind) => {
  await publishExport(creator, await createSong('Both'));

  expect(await listed({ kind })).toEqual([`${kind}: Both`]);
});

it('lists a public song with renders once, as its latest render', async () => {
  const songId = await createSong('Takes');
  await publishExport(creator, songId);
  const { publicUrl } = await publishExport(creator, songId);

  expect((await page()).entries).toMatchObject([{ kind: 'render', render: { publicUrl } }]);
});

it('lists a public song as itself again once its render is deleted', async () => {
  const { id } = await publishExport(creator, await createSong('Takes'));

  await creator.delete(`/exports/${id}`);

  expect(await listed()).toEqual(['song: Takes']);
});

it('leaves out a private song and its unpublished export', async () => {
  await uploadExport(creator, await createSong('Secret', 'private'));

  expect(await listed()).toEqual([]);
});

it('leaves out a deleted song and its render', async () => {
  const songId = await createSong('Gone');
  await publishExport(creator, songId);

  await creator.delete(`/songs/${songId}`);

  expect(await listed()).toEqual([]);
});

it('keeps only the render of a song that turns private', async () => {
  const songId = await createSong('Withdrawn');
  await publishExport(creator, songId);

  await creator.put(`/songs/${songId}/fields`, { visibility: 'private' });

  expect(await listed()).toEqual(['render: Withdrawn']);
});

it('leaves out a render that was unpublished', async () => {
  const { id } = await publishExport(creator, await createSong('Secret', 'private'));

  await creator.put(`/exports/${id}/publication`, { published: false });

  expect(await listed()).toEqual([]);
});

it('hides a song that has passed to someone whom the viewer blocks', async () => {
  const [leaver, heir] = [await server.signUp('leaver'), await server.signUp('heir')];
  const { id } = (await leaver.post('/songs', { title: 'Heirloom', visibility: 'public' })).json();
  await bringIn(leaver, id, heir);
  await stranger.put(`/blocks/${heir.id}`);

  await leaver.delete('/me');

  expect([(await page({}, creator)).entries.length, await listed()]).toEqual([1, []]);
});

it('counts a song as new from when it was first made public', async () => {
  const oldSketch = await createSong('Old sketch', 'private');
  const switchedTwice = await createSong('Switched twice');

  await creator.put(`/songs/${oldSketch}/fields`, { visibility: 'public' });
  await creator.put(`/songs/${switchedTwice}/fields`, { visibility: 'private' });
  await creator.put(`/songs/${switchedTwice}/fields`, { visibility: 'public' });

  expect(await listed()).toEqual(['song: Old sketch', 'song: Switched twice']);
});

it("offers a render's private song only to those who may open it", async () => {
  const songId = await createSong('Secret', 'private');
  await publishExport(creator, songId);

  expect((await page({}, stranger)).entries[0].song).toBeNull();
  expect((await page({}, creator)).entries[0].song.id).toBe(songId);
});

it('gives a public song its latest published render to play', async () => {
  const songId = await createSong('Takes');
  await publishExport(creator, songId);
  const latest = await publishExport(creator, songId);
  await uploadExport(creator, songId);

  expect((await page({ kind: 'song' })).entries[0].render.publicUrl).toBe(latest.publicUrl);
});

it('searches the current titles, ignoring case and accents', async () => {
  await createSong('Night Bus');
  const songId = await createSong('Untitled');
  await publishExport(creator, songId);
  await creator.put(`/songs/${songId}/fields`, { title: 'Città vuota' });

  expect(await listed({ search: 'CITTA' })).toEqual(['render: Città vuota']);
});

it('pages through both kinds without a gap or a repeat, while new songs arrive', async () => {
  const expected = [];
  for (let take = 0; take <= PAGE_SIZE / 2; take++) {
    await createSong(`Take ${take}`);
    await publishExport(creator, await createSong(`Take ${take}`, 'private'));
    expected.unshift(`render: Take ${take}`, `song: Take ${take}`);
  }

  const firstPage = await listed();
  const { nextCursor } = await page();
  await createSong('Newcomer');

  expect([...firstPage, ...(await listed({ cursor: nextCursor }))]).toEqual(expected);
});
