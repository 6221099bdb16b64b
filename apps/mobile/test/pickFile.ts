import type { PickFile } from '../src/services/pickFile.ts';

/** A file picker in which this file is always chosen. */
export function createPickFile(name: string, bytes: Uint8Array): PickFile {
  const read = () => Promise.resolve(bytes);
  return () => Promise.resolve({ name, sizeBytes: bytes.length, modifiedAtMs: 0, read });
}
