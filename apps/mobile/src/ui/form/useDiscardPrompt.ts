import { useTranslation } from 'react-i18next';

import { useLeavePrompt } from '../prompts/useLeavePrompt.ts';

export function useDiscardPrompt(hasUnsavedText: boolean): void {
  const { t } = useTranslation();

  useLeavePrompt(hasUnsavedText, {
    title: t('discard.title'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
  });
}
