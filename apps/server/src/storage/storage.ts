import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where audio files live. It has no append, so that a bucket fits as well as a disk. */
export interface Storage {
  /** Stores the whole file or, if it fails, nothing. */
  put(path: string, content: Uint8Array | Readable): Promise<void>;
  /** Null when there is no such file. */
  get(path: string, range?: ByteRange): Promise<Readable | null>;
  /** The paths of the files directly inside a folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder of files. Removing what is not there succeeds. */
  remove(path: string): Promise<void>;
}

/** The disk or the bucket failed, so the same request may work later. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Media storage failed', { cause });
    this.name = 'StorageError';
  }
}

const SAFE_PATH = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;

/** False for any path that could lead out of the media folder. */
export function isSafePath(path: string): boolean {
  return SAFE_PATH.test(path);
}

export function assertSafePath(path: string): void {
  if (!isSafePath(path)) throw new RangeError(`Not a storage path: ${JSON.stringify(path)}`);
}

/** Opens a file that the database says is there, so that its absence is a fault of the storage. */
export async function openFile(
  storage: Storage,
  path: string,
  range?: ByteRange,
): Promise<Readable> {
  const content = await storage.get(path, range);
  if (!content) throw new StorageError(new Error(`${path} is missing`));
  return content;
}
