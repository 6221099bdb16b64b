import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '../api/failure.ts';
import { failureOf } from '../api/orThrow.ts';

/** Words a failed call, or the error of a query or mutation, in the reader's language. */
export function useFailureMessage(): (problem: ApiFailure | Error) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    (problem) => {
      const failure = failureOf(problem);
      const details = failure?.kind === 'refused' ? failure.details : undefined;

      return t(failure?.code ?? 'internal_error', { replace: details ?? {} });
    },
    [t],
  );
}
