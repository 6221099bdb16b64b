import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { revertEdits } from '../../api/history.ts';
import { removeParticipant } from '../../api/songAccess.ts';
import { usePrompts } from '../../ui/prompts/PromptHost.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

interface Someone {
  userId: string;
  name: string;
}

export function useAskToRemove(songId: string, onRemoved: () => void): (person: Someone) => void {
  const { t } = useTranslation(['songSettings', 'common']);
  const { http } = useAccount();
  const { openMenu } = usePrompts();
  const showFailure = useFailureToast();

  function remove({ userId }: Someone, afterwards: () => void): void {
    void removeParticipant(http, songId, userId).map(onRemoved).match(afterwards, showFailure);
  }

  function revert({ userId, name }: Someone): void {
    const retry = { label: t('common:retry'), onPress: () => revert({ userId, name }) };

    void revertEdits(http, songId, { userId }).match(
      () => showToast(t('remove.reverted', { name }), { tone: 'success' }),
      () => showToast(t('remove.notReverted', { name }), { tone: 'error', action: retry }),
    );
  }

  return (person) =>
    openMenu({
      title: t('remove.title', { name: person.name }),
      subtitle: t('remove.message'),
      items: [
        {
          icon: UserMinus,
          label: t('remove.keepEdits'),
          destructive: true,
          onPress: () => remove(person, () => showToast(t('remove.done', { name: person.name }))),
        },
        {
          icon: Undo2,
          label: t('remove.revertEdits'),
          detail: t('remove.revertDetail'),
          destructive: true,
          // Removing comes first, so that no edit of theirs can follow the revert.
          onPress: () => remove(person, () => revert(person)),
        },
      ],
    });
}
