import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import { deleteVersion } from '../../../api/history.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { useFailureToast } from '../../../ui/useFailureToast.ts';
import { versionsKey } from './versionsKey.ts';

interface Props {
  songId: string;
  versionId: string;
  name: string;
}

export function DeleteVersionButton({ songId, versionId, name }: Props): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { http, queryClient } = useAccount();
  const { confirm } = usePrompts();
  const showFailure = useFailureToast();

  async function remove(): Promise<void> {
    const result = await deleteVersion(http, songId, versionId);
    if (result.isErr()) return showFailure(result.error);

    void queryClient.invalidateQueries({ queryKey: versionsKey(songId) });
    if (navigation.isFocused()) navigation.goBack();
  }

  function ask(): void {
    confirm({
      title: t('version.deleteQuestion', { name }),
      message: t('version.deleteMessage'),
      confirmLabel: t('version.deleteConfirm'),
      destructive: true,
      onConfirm: () => void remove(),
    });
  }

  return <IconButton icon={Trash} color="quiet" label={t('version.delete')} onPress={ask} />;
}
