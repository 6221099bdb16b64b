import { slowHash } from '../auth/slowHash.ts';
import type { Database } from '../db/database.ts';
import { unauthenticated, type Caller } from '../http/authentication.ts';

export async function setPassword(
  database: Database,
  caller: Caller,
  password: string,
): Promise<void> {
  const passwordHash = await slowHash(password);

  await database.asOwner.transaction().execute(async (tx) => {
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', caller.userId).execute();

    // The address's owner may have just taken the account back, and ended this session.
    await tx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .executeTakeFirstOrThrow(() => unauthenticated());
  });
}
