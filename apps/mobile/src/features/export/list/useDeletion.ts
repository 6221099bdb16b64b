import { useMutation } from '@tanstack/react-query';
import { errAsync, okAsync } from 'neverthrow';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import { deleteExport } from '../../../api/exports.ts';
import { orThrow } from '../../../api/orThrow.ts';
import { useRole } from '../../../studio/useRole.ts';
import type { OpenSong } from '../../../sync/types.ts';
import type { Action } from '../../../ui/action.ts';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { useFailureToast } from '../../../ui/useFailureToast.ts';
import type { Entry } from './entries.ts';
import { createExportCache } from './exportCache.ts';

/** Null for anyone but the export's maker and the song's creator. */
export function useDeletion(
  openSong: OpenSong,
  { local, remote }: Entry,
  onDeleted?: () => void,
): Action | null {
  const { t } = useTranslation(['export', 'common']);
  const { http, queryClient, localExports, user } = useAccount();
  const { confirm } = usePrompts();
  const { isCreator } = useRole(openSong);

  async function deleteRemote(exportId: string): Promise<void> {
    const deletion = deleteExport(http, exportId).orElse((failure) =>
      failure.code === 'not_found' ? okAsync() : errAsync(failure),
    );

    await orThrow(deletion);
    createExportCache(queryClient, openSong.id).remove(exportId);
  }

  const { mutate } = useMutation({
    async mutationFn() {
      if (remote) await deleteRemote(remote.id);
      if (local) localExports.remove(local.fileName);
    },
    onSuccess: onDeleted,
    onError: useFailureToast(),
  });

  if (remote && remote.userId !== user.id && !isCreator) return null;

  return {
    label: t('common:delete'),
    onPress: () =>
      confirm({
        title: t('deleting.title'),
        message: t(remote?.published ? 'deleting.published' : 'deleting.message'),
        confirmLabel: t('deleting.confirm'),
        destructive: true,
        onConfirm: () => mutate(),
      }),
  };
}
