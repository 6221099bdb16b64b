import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { useSignOut } from '../../account/useSignOut.ts';
import { deleteAccount } from '../../api/auth.ts';
import { orThrow } from '../../api/orThrow.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { usePrompts } from '../../ui/prompts/PromptHost.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation('account');
  const { http } = useAccount();
  const { confirm } = usePrompts();
  const signOut = useSignOut();

  const deletion = useMutation({
    mutationFn: () => orThrow(deleteAccount(http)),
    onError: useFailureToast(),
    onSuccess() {
      signOut();
      showToast(t('delete.done'));
    },
  });

  function ask(): void {
    confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      destructive: true,
      onConfirm: deletion.mutate,
    });
  }

  return (
    <ListRow
      icon={Trash}
      color="danger"
      title={t('delete.label')}
      disabled={deletion.isPending}
      onPress={ask}
    />
  );
}
