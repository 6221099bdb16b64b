import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import { setPublished } from '../../../api/exports.ts';
import { orThrow } from '../../../api/orThrow.ts';
import { useRole } from '../../../studio/useRole.ts';
import type { OpenSong } from '../../../sync/types.ts';
import type { Action } from '../../../ui/action.ts';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { useFailureToast } from '../../../ui/useFailureToast.ts';
import type { Entry } from './entries.ts';
import { createExportCache } from './exportCache.ts';

/** Only the song's creator is given an action, and only for an export that is done. */
interface Publication {
  publish?: Action;
  unpublish?: Action;
  isBusy: boolean;
}

export function usePublication(openSong: OpenSong, { remote }: Entry): Publication {
  const { t } = useTranslation('export');
  const { http, queryClient } = useAccount();
  const { confirm } = usePrompts();
  const { isCreator } = useRole(openSong);

  const { mutate, isPending: isBusy } = useMutation({
    mutationFn: ({ id, published }: { id: string; published: boolean }) =>
      orThrow(setPublished(http, id, published)),
    onSuccess: createExportCache(queryClient, openSong.id).put,
    onError: useFailureToast(),
  });

  function askToUnpublish(id: string): void {
    confirm({
      title: t('unpublishing.title'),
      message: t('unpublishing.message'),
      confirmLabel: t('unpublishing.confirm'),
      destructive: true,
      onConfirm: () => mutate({ id, published: false }),
    });
  }

  if (!isCreator || remote?.status !== 'done') return { isBusy };

  const { id } = remote;
  if (remote.published) {
    return { isBusy, unpublish: { label: t('unpublish'), onPress: () => askToUnpublish(id) } };
  }

  const onPress = (): void => mutate({ id, published: true });
  return { isBusy, publish: { label: t('publish'), testID: 'publish-export', onPress } };
}
