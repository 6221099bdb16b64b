import { Blob, resolveObjectURL } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath, URL } from 'node:url';

import type { AudioFiles } from '../src/audio/ports.ts';

/** Keeps its files in memory. */
export function createAudioFiles(fetch: typeof globalThis.fetch): AudioFiles {
  const urisByName = new Map<string, string>();

  return {
    async obtain({ name, url, headers, signal }) {
      const cachedUri = urisByName.get(name);
      if (cachedUri && resolveObjectURL(cachedUri)) return cachedUri;

      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`The server answered ${response.status}`);

      const uri = URL.createObjectURL(new Blob([await response.arrayBuffer()]));
      urisByName.set(name, uri);
      return uri;
    },

    read: readLocalFile,
    remove: (uri) => URL.revokeObjectURL(uri),
    clear: () => urisByName.forEach((uri) => URL.revokeObjectURL(uri)),
  };
}

/** Reads a `blob:` or a `file:` URI. */
async function readLocalFile(uri: string): Promise<ArrayBuffer> {
  const blob = resolveObjectURL(uri) ?? new Blob([await readFile(fileURLToPath(uri))]);
  return blob.arrayBuffer();
}
