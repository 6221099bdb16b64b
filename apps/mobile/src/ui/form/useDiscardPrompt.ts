import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../prompts/PromptHost.tsx';

/** Asks before the screen is left, by any way back, while it holds text that is not saved. */
export function useDiscardPrompt(hasUnsavedText: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    const leave = (): void => navigation.dispatch(action);

    // Anything but going back is the app moving on, as it does once the text has been saved.
    if (action.type !== 'GO_BACK' && action.type !== 'POP') return leave();

    confirm({
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
      onConfirm: leave,
    });
  });
}
