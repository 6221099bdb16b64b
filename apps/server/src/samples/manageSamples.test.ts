import { describe, expect, it } from 'vitest';

import { addTrack, beginSample, putChunk, uploadSample, WAV } from '../../test/media.ts';
import { getSong, inviteFriend, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';
import { deleteAccount } from '../account/deleteAccount.ts';

const server = useTestServer();

function filesOf(uploader) {
  return server.dependencies.storage.list(`samples/${uploader.id}`);
}

async function listedIds(viewer, source) {
  const { samples } = (await viewer.get(`/samples?source=${source}`)).json();
  return samples.map(({ id }) => id);
}

describe('changing a sample', () => {
  it('changes only the details that are given', async () => {
    const uploader = await server.signUp('uploader');
    const sample = await uploadSample(uploader, { shared: true, basePitch: 48 });

    const reply = await uploader.patch(`/samples/${sample.id}`, { name: '  Dusty   Rim ' });

    expect(reply.json()).toEqual({ ...sample, name: 'Dusty Rim' });
  });

  it.each(['patch', 'delete'])(
    'is not open to others by %s, even when it is shared',
    async (method) => {
      const sample = await uploadSample(await server.signUp('uploader'), { shared: true });
      const stranger = await server.signUp('stranger');

      const reply = await stranger[method](`/samples/${sample.id}`, { name: 'Mine now' });

      expect(reply.statusCode).toBe(404);
      expect((await stranger.get(`/samples/${sample.id}`)).json()).toEqual(sample);
    },
  );
});

describe('deleting a sample', () => {
  async function usedInAStrangersSong() {
    const uploader = await server.signUp('uploader');
    const sample = await uploadSample(uploader, { shared: true });
    const song = await startSong(server);
    await addTrack(song.creator, song.id, sample.id);
    return { uploader, sample, song };
  }

  it('removes its file if no song uses it', async () => {
    const uploader = await server.signUp('uploader');
    const sample = await uploadSample(uploader);

    await uploader.delete(`/samples/${sample.id}`);

    await expect.poll(() => filesOf(uploader)).toEqual([]);
  });

  it('removes the chunks of one that was still being uploaded', async () => {
    const uploader = await server.signUp('uploader');
    const { id, url } = await beginSample(uploader);
    await putChunk(uploader, url, WAV, 0, 1000);

    await uploader.delete(`/samples/${id}`);

    await expect.poll(() => server.dependencies.storage.list(`uploads/${id}`)).toEqual([]);
  });

  it('leaves a song that uses it sounding the same', async () => {
    const { uploader, sample, song } = await usedInAStrangersSong();
    const before = await getSong(song);

    await uploader.delete(`/samples/${sample.id}`);

    expect(await getSong(song)).toEqual(before);
    expect((await song.creator.get(`/samples/${sample.id}`)).json()).toEqual(sample);
    expect((await song.creator.get(`/media/${sample.storagePath}`)).rawPayload).toEqual(WAV);
  });

  it.each(['mine', 'community'])(
    'hides it from the list "%s" though a song uses it',
    async (source) => {
      const { uploader, sample } = await usedInAStrangersSong();
      expect(await listedIds(uploader, source)).toContain(sample.id);

      await uploader.delete(`/samples/${sample.id}`);

      expect(await listedIds(uploader, source)).not.toContain(sample.id);
    },
  );

  it('keeps it out of further songs, as unsharing would', async () => {
    const { uploader, sample } = await usedInAStrangersSong();
    const laterSong = await startSong(server);

    await uploader.delete(`/samples/${sample.id}`);

    expect(await addTrack(laterSong.creator, laterSong.id, sample.id)).toBeNull();
  });

  it('frees its slot though a song uses it', async () => {
    const { uploader, sample } = await usedInAStrangersSong();
    await Promise.all(Array.from({ length: 29 }, () => uploadSample(uploader)));

    await uploader.delete(`/samples/${sample.id}`);
    await uploadSample(uploader);

    expect(await listedIds(uploader, 'mine')).toHaveLength(30);
  });
});

describe('deleting an account', () => {
  it('spares only the shared samples that songs use, and leaves them without an owner', async () => {
    const song = await startSong(server);
    const friend = await inviteFriend(server, song);
    const sharedAndUsed = await uploadSample(friend, { shared: true });
    await addTrack(friend, song.id, sharedAndUsed.id);
    await addTrack(friend, song.id, (await uploadSample(friend)).id);
    await uploadSample(friend, { shared: true });

    await deleteAccount(server.dependencies, friend.id);

    const spared = (await song.creator.get(`/samples/${sharedAndUsed.id}`)).json();
    expect(spared).toEqual({ ...sharedAndUsed, ownerId: null, ownerName: null });
    await expect.poll(() => filesOf(friend)).toEqual([sharedAndUsed.storagePath]);
  });
});
