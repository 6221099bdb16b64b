import { sql } from 'kysely';
import { expect, it } from 'vitest';

import {
  addTrack,
  beginExport,
  beginSample,
  OGG,
  putChunk,
  uploadExport,
  uploadOffset,
  uploadSample,
  WAV,
} from '../../test/media.ts';
import { startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';
import { sweepMedia } from './jobs.ts';
import { createRemovalJob } from './removeFromStorage.ts';

const server = useTestServer();

async function sweepAfter(hours) {
  const db = server.database.asOwner;
  const earlier = sql<Date>`now() - make_interval(hours => ${hours})`;

  await db.updateTable('uploads').set({ updatedAt: earlier }).execute();
  await db.updateTable('exports').set({ createdAt: earlier }).execute();
  await sweepMedia(db);
}

function filesIn(folder) {
  return () => server.dependencies.storage.list(folder);
}

async function abandonUpload() {
  const uploader = await server.signUp('uploader');
  const { id, url } = await beginSample(uploader);
  await putChunk(uploader, url, WAV, 0, 1000);
  return { uploader, id, url };
}

it('lets an upload be resumed for a day', async () => {
  const { uploader, url } = await abandonUpload();

  await sweepAfter(23);

  expect(await uploadOffset(uploader, url)).toBe(1000);
});

it('removes an upload and its chunks after a day of silence', async () => {
  const { uploader, id, url } = await abandonUpload();

  await sweepAfter(25);

  expect((await putChunk(uploader, url, WAV, 1000)).statusCode).toBe(404);
  await expect.poll(filesIn(`uploads/${id}`)).toEqual([]);
});

it('removes an export that never finished, and keeps one that did', async () => {
  const { creator, id, path } = await startSong(server);
  const finished = await uploadExport(creator, id);
  await beginExport(creator, id);

  await sweepAfter(25);

  expect((await creator.get(`${path}/exports`)).json().exports).toMatchObject([
    { id: finished.id },
  ]);
});

it('removes the exports of a deleted song', async () => {
  const { creator, id, path } = await startSong(server);
  await uploadExport(creator, id);
  await creator.delete(path);

  await sweepAfter(0);

  await expect.poll(filesIn(`exports/${id}`)).toEqual([]);
});

it('removes a deleted sample only once the last song that used it is gone', async () => {
  const { creator, id } = await startSong(server);
  const sample = await uploadSample(creator);
  await addTrack(creator, id, sample.id);
  await creator.delete(`/samples/${sample.id}`);
  await sweepAfter(25);
  expect((await creator.get(`/media/${sample.storagePath}`)).statusCode).toBe(200);

  await server.database.asOwner.deleteFrom('songs').where('id', '=', id).execute();
  await sweepAfter(25);

  await expect.poll(filesIn(`samples/${creator.id}`)).toEqual([]);
});

it("spares an export's file from a removal that was queued for an earlier try", async () => {
  const { creator, id } = await startSong(server);
  const { audioPath } = await uploadExport(creator, id);

  await createRemovalJob(server.dependencies).run({ path: audioPath });

  expect((await creator.get(`/media/${audioPath}`)).rawPayload).toEqual(OGG);
});
