import { readdirSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { createEmptyDatabase } from '../../dev/throwawayDatabase.ts';
import { createLogger } from '../monitoring/logger.ts';
import { createDatabase } from './database.ts';
import { migrate, MIGRATIONS_DIRECTORY } from './migrate.ts';

const logger = createLogger('silent');

test('processes that start together on an empty database run each migration once', async () => {
  const empty = await createEmptyDatabase();
  const database = createDatabase(empty.url, 1, logger);
  onTestFinished(() => database.close().then(() => empty.drop()));

  await Promise.all([1, 2, 3].map(() => migrate(empty.url, logger)));

  const ran = await database.asOwner
    .selectFrom('migrations')
    .select('name')
    .orderBy('id')
    .execute();
  expect(ran.map(({ name }) => `${name}.sql`)).toEqual(readdirSync(MIGRATIONS_DIRECTORY));
});
