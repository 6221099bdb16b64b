import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { useTestDatabase } from '../../test/testDatabase.ts';

const db = useTestDatabase();
const whoAmI = sql`select current_user = 'stepjam_user' as is_restricted, current_user_id() as id`;

test('a transaction for a user runs as the restricted role, with their id', async () => {
  const id = await db.createUser();

  const { rows } = await db.database.asUser(id, (tx) => whoAmI.execute(tx));

  expect(rows).toEqual([{ isRestricted: true, id }]);
});

test('neither the role nor the id stays on the connection', async () => {
  await db.database.asUser(await db.createUser(), (tx) => whoAmI.execute(tx));

  const { rows } = await whoAmI.execute(db.database.asOwner);

  expect(rows).toEqual([{ isRestricted: false, id: null }]);
});

test.each([
  'select email from users',
  'select password_hash from users',
  'select * from sessions',
  'select * from mailed_links',
  'select * from graphile_worker.jobs',
])('the restricted role cannot %s', async (query) => {
  const reading = db.database.asUser(await db.createUser(), (tx) => sql.raw(query).execute(tx));

  await expect(reading).rejects.toThrow('permission denied');
});

test('every table open to the restricted role has row-level security, bar display names', async () => {
  const { rows } = await sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity
      and has_any_column_privilege('stepjam_user', oid, 'select, insert, update')
  `.execute(db.database.asOwner);

  expect(rows).toEqual([{ relname: 'users' }]);
});

test('every foreign key has an index, so that no delete scans a table', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where connamespace = 'public'::regnamespace and contype = 'f' and not exists (
      select from pg_index
      where indrelid = conrelid and (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey
    )
  `.execute(db.database.asOwner);

  expect(rows).toEqual([]);
});
