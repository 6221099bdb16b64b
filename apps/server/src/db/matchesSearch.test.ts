import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { useTestDatabase } from '../../test/testDatabase.ts';
import { matchesSearch } from './matchesSearch.ts';

const db = useTestDatabase();

function planOf(table: string, column: string, search: string) {
  return db.database.asOwner.transaction().execute(async (tx) => {
    // The planner would rather scan a table as small as this.
    await sql`set local enable_seqscan = off`.execute(tx);

    const query = sql`explain select from ${sql.table(table)} where ${matchesSearch(column, search)}`;
    return JSON.stringify((await query.execute(tx)).rows);
  });
}

describe.each([
  { table: 'listings', column: 'searchTitle' },
  { table: 'samples', column: 'searchName' },
])('in $table', ({ table, column }) => {
  test.each(['q', 'zt', '🎻', '!!!'])('an index finds %s, which has no trigram', async (search) => {
    expect(await planOf(table, column, search)).toContain(`${table}_by_short_piece`);
  });
});
