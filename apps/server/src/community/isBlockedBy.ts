import { sql, type RawBuilder } from 'kysely';

/** Whether the viewer has blocked the person whose id is in a column. */
export function isBlockedBy(viewerId: string, personColumn: string): RawBuilder<boolean> {
  return sql`${sql.ref(personColumn)} in (select blocked_id from blocks where blocker_id = ${viewerId})`;
}
