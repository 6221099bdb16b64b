import { appendFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ExportFiles } from '../src/services/exportFiles.ts';

const ROOT = mkdtempSync(join(tmpdir(), 'stepjam-exports-'));
afterAll(() => rmSync(ROOT, { recursive: true }));

/** Real files, in a folder that goes when the tests end. */
export function createExportFiles(): ExportFiles {
  const folder = mkdtempSync(join(ROOT, 'phone-'));
  const pathOf = (name: string) => join(folder, name);

  return {
    append: (name, bytes) => appendFileSync(pathOf(name), bytes),

    async read(name, offset, length) {
      const file = await readFile(pathOf(name));
      return new Uint8Array(file.subarray(offset, offset + length));
    },

    uriOf: (name) => pathToFileURL(pathOf(name)).href,
    names: () => readdirSync(folder),
    remove: (name) => rmSync(pathOf(name), { force: true }),
  };
}
