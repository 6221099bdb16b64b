import type { AudioFiles, Download } from '../ports.ts';

/** A file that this account may fetch from `/media/<storagePath>`, or one that anyone may. */
export type RemoteFile = { storagePath: string } | { url: string };

/** The server's audio files, by way of the phone's cache. */
export interface Media extends Pick<AudioFiles, 'read' | 'remove'> {
  /** Gives the file's URI on this phone, downloading it at most once. */
  obtain(file: RemoteFile, signal: AbortSignal): Promise<string>;
}

interface MediaDependencies {
  files: Omit<AudioFiles, 'clear'>;
  serverUrl: string;
  token: string;
}

export function createMedia({ files, serverUrl, token }: MediaDependencies): Media {
  return {
    read: files.read,
    remove: files.remove,

    obtain(file, signal) {
      const isPublic = 'url' in file;
      const url = isPublic ? file.url : `${serverUrl}/media/${file.storagePath}`;
      const headers: Download['headers'] = isPublic ? {} : { Authorization: `Bearer ${token}` };

      // The audio behind an address never changes, so the address is all that its name needs.
      return files.obtain({ name: url.replace(/[^\w.-]/g, '_'), url, headers, signal });
    },
  };
}
