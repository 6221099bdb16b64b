import { useNavigation, usePreventRemove } from '@react-navigation/native';

import type { Question } from './ConfirmSheet.tsx';
import { usePrompts } from './PromptHost.tsx';

type Wording = Pick<Question, 'title' | 'confirmLabel' | 'cancelLabel'>;

/** Asks before the screen is left, by any way back, while leaving would lose something. */
export function useLeavePrompt(wouldLoseWork: boolean, wording: Wording): void {
  const navigation = useNavigation();
  const { confirm } = usePrompts();

  usePreventRemove(wouldLoseWork, ({ data: { action } }) => {
    const leave = (): void => navigation.dispatch(action);

    // Anything but going back is the app moving on, as it does once a form has been saved.
    if (action.type !== 'GO_BACK' && action.type !== 'POP') return leave();

    confirm({ ...wording, destructive: true, onConfirm: leave });
  });
}
