import { NoResultError } from 'kysely';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const POLICY_VIOLATION = '42501';

/**
 * Whether a row or a right went between a route's check and its write, as when a song or an account
 * is deleted at that moment. Sent again, the request gets its proper refusal.
 */
export function wasOvertaken(error: Error): boolean {
  if (!(error instanceof DatabaseError)) return error instanceof NoResultError;
  return error.code === FOREIGN_KEY_VIOLATION || error.code === POLICY_VIOLATION;
}
