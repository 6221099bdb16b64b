import { randomBytes, randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import { beforeEach, expect, it } from 'vitest';

import { openFile, StorageError, type Storage } from '../src/storage/storage.ts';

/** More than one part of a multipart upload. */
const LARGE_FILE = randomBytes(6 * 1024 * 1024);
const BEAT = Buffer.from('boom bap');

/** What the server relies on from any storage. */
export function itBehavesAsStorage(currentStorage: () => Storage): void {
  let storage: Storage;
  let folder: string;
  let path: string;

  beforeEach(() => {
    storage = currentStorage();
    folder = `samples/${randomUUID()}`;
    path = `${folder}/beat.wav`;
  });

  it('gives back the bytes that it was given', async () => {
    await storage.put(path, new Uint8Array(BEAT));

    expect(await text(await openFile(storage, path))).toBe('boom bap');
  });

  it('gives back a range, both ends included', async () => {
    await storage.put(path, BEAT);

    expect(await text(await openFile(storage, path, { start: 2, end: 5 }))).toBe('om b');
  });

  it('stores a large file from a stream', async () => {
    await storage.put(path, Readable.from([LARGE_FILE, BEAT]));

    const stored = await buffer(await openFile(storage, path));
    expect(stored.equals(Buffer.concat([LARGE_FILE, BEAT]))).toBe(true);
  });

  it('replaces a file that is stored again', async () => {
    await storage.put(path, BEAT);
    await storage.put(path, Buffer.from('trap'));

    expect(await text(await openFile(storage, path))).toBe('trap');
  });

  it('answers null for a file that is not there', async () => {
    expect(await storage.get(path)).toBeNull();
  });

  it('shows nothing of a file until all of it is stored', async () => {
    const content = new PassThrough();
    const stored = storage.put(path, content);
    await new Promise((resolve) => content.write(LARGE_FILE, resolve));

    const halfway = await storage.get(path);
    content.end();
    await stored;

    expect(halfway).toBeNull();
  });

  it('keeps nothing of a stream that breaks off', async () => {
    function* breakingOff() {
      yield LARGE_FILE;
      throw new Error('The source went away');
    }

    await expect(storage.put(path, Readable.from(breakingOff()))).rejects.toThrow(StorageError);
    expect(await storage.list(folder)).toEqual([]);
  });

  it('lists only the files directly inside a folder', async () => {
    await storage.put(path, BEAT);
    await storage.put(`${folder}/deeper/beat.wav`, BEAT);
    await storage.put(`${folder}-beside/beat.wav`, BEAT);

    expect(await storage.list(folder)).toEqual([path]);
  });

  it('removes one file and leaves its neighbour', async () => {
    await storage.put(path, BEAT);
    await storage.put(`${folder}/other.wav`, BEAT);

    await storage.remove(path);

    expect(await storage.list(folder)).toEqual([`${folder}/other.wav`]);
  });

  it('removes a folder with its files', async () => {
    await storage.put(path, BEAT);

    await storage.remove(folder);

    expect(await storage.get(path)).toBeNull();
  });

  it('lets a file that is not there be removed', async () => {
    await expect(storage.remove(path)).resolves.toBeUndefined();
  });

  it.each(['../beat.wav', 'samples/../../beat.wav', '/beat.wav', 'samples\\beat.wav', ''])(
    'refuses the path "%s"',
    async (unsafePath) => {
      await expect(storage.get(unsafePath)).rejects.toThrow(RangeError);
    },
  );
}
