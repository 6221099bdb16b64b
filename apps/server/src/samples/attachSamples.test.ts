import { randomUUID } from 'node:crypto';

import { createSampler, deleteSampler, updateSampler } from '@stepjam/core/song';
import { describe, expect, it } from 'vitest';

import { addTrack, beginSample, putChunk, uploadSample, WAV } from '../../test/media.ts';
import { getSong, inviteFriend, sendEdit, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';
import { attachSamples } from './attachSamples.ts';

const server = useTestServer();

async function canHear(listener, { storagePath }) {
  return (await listener.get(`/media/${storagePath}`)).statusCode === 200;
}

describe("a stranger's unshared upload", () => {
  async function setUp(details = {}) {
    const uploader = await server.signUp('uploader');
    const { creator: stranger, id: songId } = await startSong(server);
    return { uploader, stranger, songId, sample: await uploadSample(uploader, details) };
  }

  it('cannot be fetched', async () => {
    const { stranger, sample } = await setUp();

    expect(await canHear(stranger, sample)).toBe(false);
  });

  it('cannot be overwritten while it is under way', async () => {
    const { uploader, stranger } = await setUp();
    const { url } = await beginSample(uploader);

    expect((await putChunk(stranger, url, WAV)).statusCode).toBe(404);
  });

  it('cannot be added to a song by its id', async () => {
    const { stranger, songId, sample } = await setUp();

    expect(await addTrack(stranger, songId, sample.id)).toBeNull();
    expect(await canHear(stranger, sample)).toBe(false);
  });

  it('can be added once it is shared', async () => {
    const { uploader, stranger, songId, sample } = await setUp();
    await uploader.patch(`/samples/${sample.id}`, { shared: true });

    expect(await addTrack(stranger, songId, sample.id)).toBe(sample.id);
  });

  it('stays in a song that took it while it was shared, and only there', async () => {
    const { uploader, stranger, songId, sample } = await setUp({ shared: true });
    await addTrack(stranger, songId, sample.id);

    await uploader.patch(`/samples/${sample.id}`, { shared: false });

    expect(await canHear(stranger, sample)).toBe(true);
    expect(await canHear(await server.signUp('latecomer'), sample)).toBe(false);
  });
});

describe("a friend's unshared upload in our song", () => {
  async function setUp() {
    const song = await startSong(server);
    const friend = await inviteFriend(server, song);
    const sample = await uploadSample(friend);
    await addTrack(friend, song.id, sample.id);
    return { song, creator: song.creator, sample };
  }

  it('can be looked up by its id', async () => {
    const { creator, sample } = await setUp();

    expect((await creator.get(`/samples/${sample.id}`)).json()).toEqual(sample);
  });

  it('can be heard by exactly those who can read the song', async () => {
    const { creator, sample } = await setUp();
    const stranger = await server.signUp('stranger');

    expect(await canHear(creator, sample)).toBe(true);
    expect(await canHear(stranger, sample)).toBe(false);
  });

  it('can be heard by anyone once the song is public', async () => {
    const { song, creator, sample } = await setUp();
    const stranger = await server.signUp('stranger');

    await creator.put(`${song.path}/fields`, { visibility: 'public' });

    expect(await canHear(stranger, sample)).toBe(true);
  });

  it('can be brought back after its track was deleted', async () => {
    const { song, creator, sample } = await setUp();
    const { samplers } = await getSong(song);
    await sendEdit(
      creator,
      song,
      samplers.map(({ id }) => deleteSampler(id)),
    );

    expect(await addTrack(creator, song.id, sample.id)).toBe(sample.id);
  });

  it('cannot be carried into another song', async () => {
    const { creator, sample } = await setUp();
    const otherSong = (await creator.post('/songs', { title: 'Other' })).json();

    expect(await addTrack(creator, otherSong.id, sample.id)).toBeNull();
  });
});

describe('my unshared upload stays mine alone', () => {
  async function setUp() {
    const song = await startSong(server, 'public');
    return {
      song,
      stranger: await server.signUp('stranger'),
      sample: await uploadSample(song.creator),
    };
  }

  it('if the edit that names it is refused', async () => {
    const { song, stranger, sample } = await setUp();
    const tooManyDrums = Array.from({ length: 9 }, () =>
      createSampler(randomUUID(), { kind: 'drum', sampleId: sample.id }),
    );

    await sendEdit(song.creator, song, tooManyDrums);

    expect(await canHear(stranger, sample)).toBe(false);
  });

  it('if the track that was to play it is gone', async () => {
    const { song, stranger, sample } = await setUp();

    await sendEdit(song.creator, song, updateSampler(randomUUID(), { sampleId: sample.id }));

    expect(await canHear(stranger, sample)).toBe(false);
  });
});

describe('the policies alone', () => {
  it('keep a sample out of a song that its owner may not edit', async () => {
    const song = await startSong(server);
    const stranger = await server.signUp('stranger');
    const sample = await uploadSample(stranger);

    await server.database.asUser(stranger.id, (tx) => attachSamples(tx, song.id, [sample.id]));

    expect(await canHear(song.creator, sample)).toBe(false);
  });

  it("refuse a sample whose path is under someone else's prefix", async () => {
    const { id: ownerId } = await server.signUp('uploader');
    const id = randomUUID();
    const details = { source: 'user', name: 'Rim', category: 'percussion', shared: false } as const;
    const audio = {
      storagePath: `samples/${randomUUID()}/${id}.wav`,
      durationMs: 1,
      sizeBytes: 1,
      peaks: [],
    };

    const inserted = server.database.asUser(ownerId, (tx) =>
      tx
        .insertInto('samples')
        .values({ id, ownerId, ...details, ...audio })
        .execute(),
    );

    await expect(inserted).rejects.toThrow('row-level security');
  });
});
