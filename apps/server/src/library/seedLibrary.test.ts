import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { useTestDatabase } from '../../test/testDatabase.ts';
import { createDiskStorage } from '../storage/diskStorage.ts';
import { recipesOf } from './recipes/recipe.ts';
import { seedLibrary } from './seedLibrary.ts';
import { cowbell } from './synths/metals.ts';

const RECIPES = recipesOf('percussion', {
  'Long Bell': { source: cowbell(0.4) },
  'Short Bell': { source: cowbell(0.1) },
});

const testDatabase = useTestDatabase();

async function emptyLibrary() {
  const db = testDatabase.database.asOwner;
  await db.deleteFrom('samples').execute();

  const directory = await mkdtemp(join(tmpdir(), 'stepjam-library-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const storage = createDiskStorage(directory);
  const rows = () => db.selectFrom('samples').selectAll().orderBy('name').execute();
  return { db, storage, rows, put: vi.spyOn(storage, 'put') };
}

describe('seedLibrary', () => {
  it('stores a file and a row for each recipe', async () => {
    const library = await emptyLibrary();

    await seedLibrary(library, RECIPES);

    const paths = ['builtin/long-bell.wav', 'builtin/short-bell.wav'];
    expect((await library.rows()).map((row) => row.storagePath)).toEqual(paths);
    expect((await library.storage.list('builtin')).toSorted()).toEqual(paths);
  });

  it('reports its progress after each sound', async () => {
    const onProgress = vi.fn();

    await seedLibrary({ ...(await emptyLibrary()), onProgress }, RECIPES);

    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });

  it('adds a new recipe and leaves the seeded ones as they are', async () => {
    const library = await emptyLibrary();
    await seedLibrary(library, RECIPES.slice(0, 1));
    const before = await library.rows();

    await seedLibrary(library, RECIPES);

    expect(await library.rows()).toMatchObject([...before, { name: 'Short Bell' }]);
  });

  it('builds each sound once when two servers start together', async () => {
    const library = await emptyLibrary();

    await Promise.all([seedLibrary(library, RECIPES), seedLibrary(library, RECIPES)]);

    expect(library.put).toHaveBeenCalledTimes(RECIPES.length);
  });

  it('gives a new database the stored audio, even if the recipe has changed', async () => {
    const library = await emptyLibrary();
    await seedLibrary(library, RECIPES);
    const [original] = await library.rows();
    await library.db.deleteFrom('samples').execute();

    await seedLibrary(library, recipesOf('percussion', { 'Long Bell': { source: cowbell(2) } }));

    expect(await library.rows()).toMatchObject([
      { id: original?.id, sizeBytes: original?.sizeBytes },
    ]);
  });

  it('fills a new media folder beside a database that is already seeded', async () => {
    const library = await emptyLibrary();
    await seedLibrary(library, RECIPES);
    await library.storage.remove('builtin');

    await seedLibrary(library, RECIPES);

    expect(await library.storage.list('builtin')).toHaveLength(RECIPES.length);
  });

  it('lists no sound whose file could not be stored', async () => {
    const library = await emptyLibrary();
    library.put.mockRejectedValue(new Error('The disk is full'));

    await expect(seedLibrary(library, RECIPES)).rejects.toThrow('The disk is full');

    expect(await library.rows()).toEqual([]);
  });
});
