import { mkdirSync, readdirSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { MIGRATED, type Template } from '../dev/throwawayDatabase.ts';
import { createDatabase } from '../src/db/database.ts';
import { createProgressBar } from '../src/library/progressBar.ts';
import { ALL_RECIPES } from '../src/library/recipes/allRecipes.ts';
import { seedLibrary } from '../src/library/seedLibrary.ts';
import { createLogger } from '../src/monitoring/logger.ts';
import { createDiskStorage } from '../src/storage/diskStorage.ts';

/** Building the library's audio is slow, so it is kept from run to run. */
const CACHE = fileURLToPath(new URL('../../../node_modules/.cache/stepjam-media', import.meta.url));
const CACHED_AUDIO = join(CACHE, 'builtin');

export const SEEDED: Template = {
  name: 'seeded',

  inputs() {
    // The template outlives the cache, and its rows are of no use without their files.
    mkdirSync(CACHED_AUDIO, { recursive: true });
    return [...MIGRATED.inputs(), JSON.stringify(ALL_RECIPES), ...readdirSync(CACHED_AUDIO)];
  },

  async build(databaseUrl) {
    await MIGRATED.build(databaseUrl);

    const database = createDatabase(databaseUrl, 1, createLogger('silent'));
    const storage = createDiskStorage(CACHE);
    await seedLibrary({
      db: database.asOwner,
      storage,
      onProgress: createProgressBar(process.stderr),
    });
    await database.close();
  },
};

/** Gives a media folder the files that a clone of the seeded template refers to. */
export function copyLibraryAudio(mediaDirectory: string): Promise<void> {
  return cp(CACHED_AUDIO, join(mediaDirectory, 'builtin'), { recursive: true });
}
