import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioFiles } from '../audio/ports.ts';
import { filesToEvict, MAX_CACHED_BYTES } from '../audio/samples/eviction.ts';

/** In the cache, which the phone empties when it runs short of room. */
const FOLDER_NAME = 'audio.v1';

export const audioFiles: AudioFiles = {
  async obtain({ name, url, headers, signal }) {
    const folder = new Directory(Paths.cache, FOLDER_NAME);
    const file = new File(folder, name);
    if (file.exists) return file.uri;

    // Android leaves half a file when a download breaks, so it gets its name only once it is whole.
    const partialUri = new File(folder, `${randomUUID()}.partial`).uri;
    folder.create({ idempotent: true });
    makeRoom(folder, file.extension);

    try {
      const whole = await File.downloadFileAsync(url, new File(partialUri), { headers, signal });
      await whole.move(file, { overwrite: true });
      return file.uri;
    } finally {
      remove(partialUri);
    }
  },

  read: (uri) => new File(uri).arrayBuffer(),
  remove,

  clear() {
    const folder = new Directory(Paths.cache, FOLDER_NAME);
    if (folder.exists) folder.delete();
  },
};

function makeRoom(folder: Directory, extension: string): void {
  if ((folder.size ?? 0) <= MAX_CACHED_BYTES) return;

  const files = folder.list().filter((entry) => entry instanceof File);
  const ofSameKind = files.filter((file) => file.extension === extension);

  for (const file of filesToEvict(ofSameKind)) file.delete();
}

function remove(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
