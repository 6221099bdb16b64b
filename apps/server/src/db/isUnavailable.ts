import { DatabaseError } from 'pg';

/** SQLSTATE classes: connection failures, deadlocks, lack of resources, and shutdowns. */
const TEMPORARY_CLASSES = /^(08|40|53|57)/;

/** The driver gives its own connection failures a message but no code. */
const CONNECTION_FAILURES =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|connect ENOENT/;

/** Whether the failure is the database's and not the query's, so that trying again may work. */
export function isUnavailable(error: Error): boolean {
  // A host with several addresses, as localhost has, fails once for each.
  if (error instanceof AggregateError) return error.errors.some(isUnavailable);

  return error instanceof DatabaseError
    ? TEMPORARY_CLASSES.test(error.code ?? '')
    : CONNECTION_FAILURES.test(error.message);
}
