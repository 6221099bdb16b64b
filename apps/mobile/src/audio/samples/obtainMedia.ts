import type { AudioFiles } from '../ports.ts';

/** Gives the URI on this phone of a file that the server keeps, downloading it at most once. */
export type ObtainMedia = (storagePath: string, signal: AbortSignal) => Promise<string>;

interface MediaDependencies {
  files: AudioFiles;
  serverUrl: string;
  token: string;
}

export function createObtainMedia({ files, serverUrl, token }: MediaDependencies): ObtainMedia {
  // The audio behind a path never changes, so the path is all that a cached file needs for a name.
  return (storagePath, signal) =>
    files.obtain({
      name: storagePath.replaceAll('/', '_'),
      url: `${serverUrl}/media/${storagePath}`,
      headers: { Authorization: `Bearer ${token}` },
      signal,
    });
}
