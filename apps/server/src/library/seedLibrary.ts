import { buffer } from 'node:stream/consumers';

import { decodePcm, durationMsOf, frameCountOf, peaksOf, readWav } from '@stepjam/core/samples';
import { sql, type Insertable, type Kysely } from 'kysely';

import type { DB, Samples } from '../db/schema.ts';
import type { Storage } from '../storage/storage.ts';
import { createBuilder, type Builder } from './createBuilder.ts';
import { loopOf } from './mastering/loop.ts';
import type { OnProgress } from './progressBar.ts';
import { ALL_RECIPES } from './recipes/allRecipes.ts';
import { LIBRARY_FOLDER, soundId, soundPath, type Recipe } from './recipes/recipe.ts';

interface SeedDependencies {
  db: Kysely<DB>;
  storage: Storage;
  onProgress?: OnProgress;
}

/** Adds the built-in sounds that lack a row or a file. Other servers wait, then find nothing to do. */
export async function seedLibrary(
  { db, storage, onProgress }: SeedDependencies,
  recipes: readonly Recipe[] = ALL_RECIPES,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    // Building leaves this transaction idle for longer than a request's may be.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(tx);
    await sql`select pg_advisory_xact_lock(hashtext('seed library'))`.execute(tx);

    const ids = recipes.map(({ name }) => soundId(name));
    const seeded = await tx.selectFrom('samples').select('id').where('id', 'in', ids).execute();
    const seededIds = new Set(seeded.map(({ id }) => id));
    const storedPaths = new Set(await storage.list(LIBRARY_FOLDER));

    const missing = recipes.filter(
      ({ name }) => !seededIds.has(soundId(name)) || !storedPaths.has(soundPath(name)),
    );
    if (missing.length === 0) return;

    const builder = createBuilder();
    for (const [index, recipe] of missing.entries()) {
      const row = describeSound(recipe, await findOrBuild(recipe, storage, builder));
      await tx
        .insertInto('samples')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
      onProgress?.(index + 1, missing.length);
    }
  });
}

/** Songs depend on stored audio, so it is never replaced, even if its recipe has since changed. */
async function findOrBuild(
  recipe: Recipe,
  storage: Storage,
  builder: Builder,
): Promise<Uint8Array> {
  const stored = await storage.get(soundPath(recipe.name));
  if (stored) return buffer(stored);

  const file = await builder.build(recipe);
  await storage.put(soundPath(recipe.name), file);
  return file;
}

function describeSound(recipe: Recipe, file: Uint8Array): Insertable<Samples> {
  const storagePath = soundPath(recipe.name);
  const wav = readWav(file);
  if (wav.isErr()) throw new Error(`${storagePath} is damaged. Remove it to have it built again.`);

  const { pcm } = wav.value;
  const loop = recipe.loops ? loopOf(frameCountOf(pcm)) : null;

  return {
    id: soundId(recipe.name),
    source: 'builtin',
    origin: recipe.source.origin,
    name: recipe.name,
    category: recipe.category,
    storagePath,
    durationMs: durationMsOf(pcm),
    sizeBytes: file.length,
    shared: true,
    basePitch: recipe.source.pitch,
    loopStartSeconds: loop?.startSeconds,
    loopEndSeconds: loop?.endSeconds,
    peaks: peaksOf(decodePcm(pcm)),
  };
}
