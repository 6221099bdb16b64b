import type { ResultAsync } from 'neverthrow';
import { useState } from 'react';

import type { ApiFailure } from '../../api/failure.ts';

interface LastFailure {
  failure: ApiFailure | null;
  /** Waits for a call, and keeps its failure until the next one starts. */
  attempt: (call: ResultAsync<unknown, ApiFailure>) => Promise<void>;
}

export function useLastFailure(): LastFailure {
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  return {
    failure,
    async attempt(call) {
      setFailure(null);
      await call.orTee(setFailure);
    },
  };
}
