import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

import { createThrowawayDatabase } from './throwawayDatabase.ts';

const SCHEMA_FILE = fileURLToPath(new URL('../src/db/schema.ts', import.meta.url));

const database = await createThrowawayDatabase();

try {
  const dialect = new PostgresDialect();
  const db = await dialect.introspector.connect({ connectionString: database.url, dialect });
  const source = await generate({
    db,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    outFile: null,
  });
  await db.destroy();

  const style = await resolveConfig(SCHEMA_FILE);
  await writeFile(SCHEMA_FILE, await format(source, { ...style, filepath: SCHEMA_FILE }));
} finally {
  await database.drop();
}
