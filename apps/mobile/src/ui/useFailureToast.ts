import type { ApiFailure } from '../api/failure.ts';
import { useFailureMessage } from '../i18n/useFailureMessage.ts';
import { showToast } from './toast.tsx';

/** Tells of a failed action that has no form to show it in. */
export function useFailureToast(): (problem: ApiFailure | Error) => void {
  const messageOf = useFailureMessage();

  return (problem) => showToast(messageOf(problem), { tone: 'error' });
}
