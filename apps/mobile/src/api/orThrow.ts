import type { ResultAsync } from 'neverthrow';

import type { ApiFailure } from './failure.ts';

class ApiFailureError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`The call failed: ${failure.code}`);
    this.failure = failure;
  }
}

/** Adapts a call to TanStack Query, which learns of a failure only by a throw. */
export async function orThrow<Value>(call: ResultAsync<Value, ApiFailure>): Promise<Value> {
  const result = await call;
  if (result.isErr()) throw new ApiFailureError(result.error);

  return result.value;
}

/** The failure that `orThrow` threw, or null for any other error. */
export function failureOf(problem: ApiFailure | Error): ApiFailure | null {
  if (problem instanceof ApiFailureError) return problem.failure;
  return problem instanceof Error ? null : problem;
}
