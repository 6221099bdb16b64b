import type { LoginRequest, SignInReply } from '@stepjam/core/api/auth';

import type { Database } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { enqueue } from '../jobs/job.ts';
import { MAIL_CONFIRMATION } from './jobs.ts';
import { insertSession } from './sessions.ts';
import { matchesSlowHash, slowHash } from './slowHash.ts';
import { toUser } from './toUser.ts';

/** Signs in, or creates the account if the address has none. */
export async function signInWithPassword(
  database: Database,
  login: Required<LoginRequest>,
): Promise<SignInReply> {
  const account = await database.asOwner
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', login.email)
    .executeTakeFirst();

  // The loser of two first sign-ins at once finds the account on its second look.
  if (!account) {
    return (await createAccount(database, login)) ?? signInWithPassword(database, login);
  }

  const { id, passwordHash } = account;
  if (!passwordHash || !(await matchesSlowHash(login.password, passwordHash))) {
    throw wrongPassword();
  }

  return database.asOwner.transaction().execute(async (tx) => {
    // The address's owner may have had the password dropped while it was being checked.
    const user = await tx
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => wrongPassword());

    return { token: await insertSession(tx, id), user: toUser(user), created: false };
  });
}

async function createAccount(
  database: Database,
  { email, password, language }: Required<LoginRequest>,
): Promise<SignInReply | null> {
  const passwordHash = await slowHash(password);

  return database.asOwner.transaction().execute(async (tx) => {
    const user = await tx
      .insertInto('users')
      .values({ email, passwordHash, language })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) return null;

    await enqueue(tx, MAIL_CONFIRMATION, { email, language });
    return { token: await insertSession(tx, user.id), user: toUser(user), created: true };
  });
}

function wrongPassword(): ApiError {
  return new ApiError(401, 'wrong_password', 'Wrong password. You can also sign in with a link.');
}
