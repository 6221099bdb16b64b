import { languageSchema } from '@stepjam/core/api/auth';
import { sql, type Kysely } from 'kysely';
import { z } from 'zod';

import type { DB, LinkPurpose } from '../db/schema.ts';
import { matchesSlowHash, slowHash } from './slowHash.ts';
import { createToken, hashToken } from './tokens.ts';

const NOW = sql<Date>`now()`;
const EXPIRY = sql<Date>`now() + interval '15 minutes'`;

export const recipientSchema = z.object({ email: z.string(), language: languageSchema });
export type Recipient = z.infer<typeof recipientSchema>;

interface NewLink extends Recipient {
  purpose: LinkPurpose;
  code?: string;
}

/** Makes a link and hands its token to `send`. Call it in a job, so that the queue holds no secret. */
export async function issueLink(
  db: Kysely<DB>,
  { code, ...link }: NewLink,
  send: (token: string) => Promise<void>,
): Promise<void> {
  const token = createToken();
  const tokenHash = hashToken(token);
  const codeHash = code ? await slowHash(code) : null;
  await db
    .insertInto('mailedLinks')
    .values({ ...link, tokenHash, codeHash, expiresAt: EXPIRY })
    .execute();

  try {
    await send(token);
  } catch (error) {
    // Each retry makes a new code, and the unsent ones would only give a guess more to hit.
    await spendLink(db, link.purpose, tokenHash);
    throw error;
  }
}

/** Uses a link up. Of two callers at the same moment, one gets its recipient and the other null. */
export async function spendLink(
  db: Kysely<DB>,
  purpose: LinkPurpose,
  tokenHash: string,
): Promise<Recipient | null> {
  const link = await db
    .deleteFrom('mailedLinks')
    .where('tokenHash', '=', tokenHash)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', NOW)
    .returning(['email', 'language'])
    .executeTakeFirst();

  return link ? recipientSchema.parse(link) : null;
}

/** The token hash of the link that was mailed to this address with this code. */
export async function findLinkByCode(
  db: Kysely<DB>,
  email: string,
  code: string,
): Promise<string | null> {
  const links = await db
    .selectFrom('mailedLinks')
    .select(['tokenHash', 'codeHash'])
    .where('email', '=', email)
    .where('expiresAt', '>', NOW)
    .execute();

  for (const { tokenHash, codeHash } of links) {
    if (codeHash && (await matchesSlowHash(code, codeHash))) return tokenHash;
  }

  return null;
}

export async function deleteExpiredLinks(db: Kysely<DB>): Promise<void> {
  await db.deleteFrom('mailedLinks').where('expiresAt', '<=', NOW).execute();
}
