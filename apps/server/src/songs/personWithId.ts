import type { Person } from '@stepjam/core/api/songs';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** A column for a select list, which is null where the account has been deleted. */
export function personWithId(userId: Expression<string | null>): RawBuilder<Person | null> {
  return sql`(
    select json_build_object('id', id, 'displayName', display_name) from users where id = ${userId}
  )`;
}
