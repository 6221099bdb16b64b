import {
  EXPORT_QUOTA_BYTES,
  MAX_EXPORT_BYTES,
  MAX_EXPORTS_PER_USER,
} from '@stepjam/core/api/exports';
import { createSlot, updateSong } from '@stepjam/core/song';
import { numberedId } from '@stepjam/core/test/songs';
import { describe, expect, it } from 'vitest';

import { beginExport, OGG, putChunk, uploadExport, uploadOffset, WAV } from '../../test/media.ts';
import { inviteFriend, sendEdit, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

describe('making an export', () => {
  it('needs a pattern in the arranger, not just empty slots', async () => {
    const song = await startSong(server);
    await sendEdit(song.creator, song, createSlot(numberedId(1), { pattern: 0, position: 'a0' }));

    expect((await song.creator.post(`${song.path}/exports`, {})).json()).toEqual({
      code: 'empty_arrangement',
      message: 'Add a pattern to the arranger first',
    });
  });

  it('goes from queued, through rendering, to done', async () => {
    const { creator, id: songId } = await startSong(server);

    const queued = await beginExport(creator, songId);
    const rendering = (
      await creator.patch(`/exports/${queued.id}`, { status: 'rendering' })
    ).json();
    const done = (await putChunk(creator, queued.url, OGG)).json();

    expect([queued.status, rendering.status, done.status]).toEqual(['queued', 'rendering', 'done']);
  });

  it("stores the OGG unchanged under the song's prefix", async () => {
    const { creator, id: songId } = await startSong(server);

    const { id, audioPath } = await uploadExport(creator, songId);

    expect(audioPath).toBe(`exports/${songId}/${id}.ogg`);
    expect((await creator.get(`/media/${audioPath}`)).rawPayload).toEqual(OGG);
  });

  it('resumes its upload after it was marked as failed', async () => {
    const { creator, id: songId } = await startSong(server);
    const { id, url } = await beginExport(creator, songId);
    await putChunk(creator, url, OGG, 0, 1000);
    await creator.patch(`/exports/${id}`, { status: 'failed' });

    expect(await uploadOffset(creator, url)).toBe(1000);
    expect((await putChunk(creator, url, OGG, 1000)).json().status).toBe('done');
  });

  it('fails when the file is no OGG', async () => {
    const { creator, id: songId } = await startSong(server);
    const { id, url } = await beginExport(creator, songId);

    expect((await putChunk(creator, url, WAV)).json().code).toBe('invalid_ogg');
    expect((await creator.get(`/exports/${id}`)).json()).toMatchObject({
      status: 'failed',
      audioPath: null,
    });
  });

  it('takes another file after a refusal', async () => {
    const { creator, id: songId } = await startSong(server);
    const { url } = await beginExport(creator, songId);
    await putChunk(creator, url, WAV);

    expect((await putChunk(creator, url, OGG)).json()).toMatchObject({
      status: 'done',
      sizeBytes: OGG.length,
    });
  });

  it('cannot be marked as failed once it is done', async () => {
    const { creator, id: songId } = await startSong(server);
    const { id } = await uploadExport(creator, songId);

    expect((await creator.patch(`/exports/${id}`, { status: 'failed' })).json().code).toBe(
      'export_finished',
    );
  });

  it('cannot be published before it is done', async () => {
    const { creator, id: songId } = await startSong(server);
    const { id } = await beginExport(creator, songId);

    const reply = await creator.put(`/exports/${id}/publication`, { published: true });

    expect(reply.json().code).toBe('export_unfinished');
  });

  it('takes its file with it when it is deleted', async () => {
    const { creator, id: songId } = await startSong(server);
    const { id } = await uploadExport(creator, songId);

    await creator.delete(`/exports/${id}`);

    await expect.poll(() => server.dependencies.storage.list(`exports/${songId}`)).toEqual([]);
  });
});

describe('who may do what', () => {
  it('lets an editor export, but only the creator publish that', async () => {
    const song = await startSong(server);
    const friend = await inviteFriend(server, song);
    const url = `/exports/${(await uploadExport(friend, song.id)).id}/publication`;

    expect((await friend.put(url, { published: true })).statusCode).toBe(403);
    expect((await song.creator.put(url, { published: true })).json().published).toBe(true);
  });

  it('keeps an editor from publishing by the policies alone', async () => {
    const song = await startSong(server);
    const friend = await inviteFriend(server, song);
    const { id: exportId } = await uploadExport(friend, song.id);

    const published = server.database.asUser(friend.id, (tx) =>
      tx.insertInto('publications').values({ exportId }).execute(),
    );

    await expect(published).rejects.toThrow('row-level security');
  });

  it("keeps an editor from filling someone else's export", async () => {
    const song = await startSong(server);
    const { url } = await beginExport(song.creator, song.id);

    expect((await putChunk(await inviteFriend(server, song), url, OGG)).statusCode).toBe(403);
  });

  it("keeps an editor from deleting someone else's export", async () => {
    const song = await startSong(server);
    const friend = await inviteFriend(server, song);
    const { id } = await uploadExport(song.creator, song.id);

    expect((await friend.delete(`/exports/${id}`)).statusCode).toBe(403);
  });

  it("hides the creator's exports from someone who joined a public song by editing it", async () => {
    const song = await startSong(server, 'public');
    const { audioPath } = await uploadExport(song.creator, song.id);
    const stranger = await server.signUp('stranger');
    await sendEdit(stranger, song, updateSong(song.id, { bpm: 90 }));

    expect((await stranger.get(`${song.path}/exports`)).json().exports).toEqual([]);
    expect((await stranger.get(`/media/${audioPath}`)).statusCode).toBe(404);
  });
});

describe('the limits', () => {
  function addEarlierExports({ id: songId, creator }, sizes) {
    const rows = sizes.map((sizeBytes) => ({ songId, userId: creator.id, sizeBytes }));
    return server.database.asOwner.insertInto('exports').values(rows).execute();
  }

  it('refuse a file that is too large at its first chunk', async () => {
    const { creator, id: songId } = await startSong(server);
    const { url } = await beginExport(creator, songId);

    const reply = await putChunk(creator, url, new Uint8Array(MAX_EXPORT_BYTES + 1), 0, 1000);

    expect([reply.statusCode, reply.json().code]).toEqual([413, 'too_large']);
  });

  it('give the last of the quota to one of three racing uploads', async () => {
    const song = await startSong(server);
    await addEarlierExports(song, [EXPORT_QUOTA_BYTES - OGG.length]);
    const racers = await Promise.all([1, 2, 3].map(() => beginExport(song.creator, song.id)));

    const replies = await Promise.all(racers.map(({ url }) => putChunk(song.creator, url, OGG)));

    const outcomes = replies.map((reply) => reply.json().status ?? reply.json().code);
    expect(outcomes.sort()).toEqual(['done', 'export_quota', 'export_quota']);
  });

  it('refuse one export more than a person may keep', async () => {
    const song = await startSong(server);
    await addEarlierExports(song, Array(MAX_EXPORTS_PER_USER - 1).fill(1));
    await beginExport(song.creator, song.id);

    expect((await song.creator.post(`${song.path}/exports`, {})).json().code).toBe('export_quota');
  });
});
