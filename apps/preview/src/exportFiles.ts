import type { ExportFiles } from '@stepjam/mobile/src/services/exportFiles.ts';

/** Keeps its files in memory, so a reload is like the phone emptying its cache. */
export function createExportFiles(): ExportFiles {
  const files = new Map<string, Blob>();
  const blobOf = (name: string): Blob => files.get(name) ?? new Blob();

  return {
    append: (name, bytes) => void files.set(name, new Blob([blobOf(name), bytes])),

    async read(name, offset, length) {
      const range = blobOf(name).slice(offset, offset + length);
      return new Uint8Array(await range.arrayBuffer());
    },

    uriOf: (name) => URL.createObjectURL(blobOf(name)),
    names: () => [...files.keys()],
    remove: (name) => void files.delete(name),
  };
}
