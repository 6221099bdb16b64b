import { sql } from 'kysely';

import type { Tx } from './database.ts';

/** Makes the caller's transactions take turns, so that two cannot both take their last place. */
export async function lockAllowance(tx: Tx, allowance: 'songs' | 'uploads'): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtext(${allowance}), hashtext(current_user_id()::text))
  `.execute(tx);
}
