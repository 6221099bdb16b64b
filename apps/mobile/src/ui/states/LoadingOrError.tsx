import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState.tsx';
import { LoadingState } from './LoadingState.tsx';

interface Props {
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for content that has not arrived. */
export function LoadingOrError({ error, onRetry }: Props): ReactNode {
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;
}
