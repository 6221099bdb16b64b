import type { RedeemRequest, SignInReply } from '@stepjam/core/api/auth';
import { sql, type Selectable } from 'kysely';

import type { Database, Tx } from '../db/database.ts';
import type { Users } from '../db/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Caller } from '../http/authentication.ts';
import { findLinkByCode, spendLink, type Recipient } from './mailedLinks.ts';
import { deleteSessionsOf, insertSession, type Sessions } from './sessions.ts';
import { hashToken } from './tokens.ts';
import { toUser } from './toUser.ts';

interface Proof {
  user: Selectable<Users>;
  created: boolean;
  endedSessionIds: string[];
}

/** Signs in with a mailed link or its code, creating the account if the address has none. */
export async function signInWithLink(
  { database, sessions }: { database: Database; sessions: Sessions },
  request: RedeemRequest,
  caller: Caller | null,
): Promise<SignInReply> {
  const tokenHash =
    'token' in request
      ? hashToken(request.token)
      : await findLinkByCode(database.asOwner, request.email, request.code);
  if (!tokenHash) throw new ApiError(400, 'wrong_code', 'That code is wrong, used or expired.');

  const { token, user, created, endedSessionIds } = await database.asOwner
    .transaction()
    .execute(async (tx) => {
      const recipient = await spendLink(tx, 'sign_in', tokenHash);
      if (!recipient) throw new ApiError(410, 'link_expired', 'That link is used or expired.');

      const proof = await proveAddress(tx, recipient, caller);
      return { ...proof, token: await insertSession(tx, proof.user.id) };
    });

  await sessions.announceEnded(endedSessionIds);
  return { token, user: toUser(user), created };
}

async function proveAddress(tx: Tx, recipient: Recipient, caller: Caller | null): Promise<Proof> {
  const emailConfirmedAt = sql<Date>`now()`;

  const newUser = await tx
    .insertInto('users')
    .values({ ...recipient, emailConfirmedAt })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (newUser) return { user: newUser, created: true, endedSessionIds: [] };

  const known = await tx
    .selectFrom('users')
    .selectAll()
    .where('email', '=', recipient.email)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (known.emailConfirmedAt) return { user: known, created: false, endedSessionIds: [] };

  // Anyone can register any address with a password. Unless the proof comes from inside that
  // account, whoever registered it may be someone else, and must not keep a way in.
  const isFromInside = caller?.userId === known.id;
  const user = await tx
    .updateTable('users')
    .set({ emailConfirmedAt, passwordHash: isFromInside ? known.passwordHash : null })
    .where('id', '=', known.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const endedSessionIds = isFromInside ? [] : await deleteSessionsOf(tx, known.id);
  return { user, created: false, endedSessionIds };
}
