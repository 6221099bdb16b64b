import { languageSchema, type User } from '@stepjam/core/api/auth';
import type { Selectable } from 'kysely';

import type { Users } from '../db/schema.ts';

export function toUser(row: Selectable<Users>): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    language: languageSchema.parse(row.language),
    hasPassword: row.passwordHash !== null,
    isEmailConfirmed: row.emailConfirmedAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}
