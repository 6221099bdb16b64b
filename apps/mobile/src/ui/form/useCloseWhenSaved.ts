import { useCloseWhen } from '../../navigation/useCloseWhen.ts';
import { useDiscardPrompt } from './useDiscardPrompt.ts';

interface FormState {
  isChanged: boolean;
  isSaved: boolean;
}

/** Goes back once a form is saved. Until then, leaving it with changes asks first. */
export function useCloseWhenSaved({ isChanged, isSaved }: FormState): void {
  useDiscardPrompt(isChanged && !isSaved);
  useCloseWhen(isSaved);
}
