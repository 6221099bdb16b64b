import type { Participant, Visibility } from '@stepjam/core/api/songs';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { orThrow } from '../../api/orThrow.ts';
import { listParticipants, setVisibility } from '../../api/songAccess.ts';
import { usePersonName } from '../../i18n/usePersonName.ts';
import { useParticipants } from '../../studio/useParticipants.ts';
import type { OpenSong } from '../../sync/types.ts';
import { usePrompts } from '../../ui/prompts/PromptHost.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';
import { VisibilityPicker } from '../../ui/VisibilityPicker.tsx';

interface Props {
  openSong: OpenSong;
  visibility: Visibility;
  isCreator: boolean;
}

/** Never queued, and always asked about, so that a song cannot go public by accident. */
export function VisibilitySetting({ openSong, visibility, isCreator }: Props): ReactNode {
  const { t } = useTranslation('songSettings');
  const nameOf = usePersonName();
  const { http } = useAccount();
  const { confirm } = usePrompts();
  const participants = useParticipants(openSong.id);
  const showFailure = useFailureToast();

  const change = useMutation({
    mutationFn: (next: Visibility) => orThrow(setVisibility(http, openSong.id, next)),
    onError: showFailure,
    onSuccess() {
      openSong.refresh();
      return participants.refetch();
    },
  });

  function askToGoPublic(): void {
    confirm({
      title: t('goPublic.title'),
      message: t('goPublic.message'),
      confirmLabel: t('goPublic.confirm'),
      onConfirm: () => change.mutate('public'),
    });
  }

  function askToGoPrivate(everyone: Participant[]): void {
    const names = everyone.filter(({ joinedByEditing }) => joinedByEditing).map(nameOf);

    confirm({
      title: t('goPrivate.title'),
      message:
        names.length > 0
          ? t('goPrivate.losingAccess', { count: names.length, names: names.join(', ') })
          : t('goPrivate.message'),
      confirmLabel: t('goPrivate.confirm'),
      onConfirm: () => change.mutate('private'),
    });
  }

  function choose(next: Visibility): void {
    if (next === visibility) return;
    if (next === 'public') return askToGoPublic();

    // Someone may have joined since the list on screen was loaded.
    void listParticipants(http, openSong.id).match(askToGoPrivate, showFailure);
  }

  return (
    <VisibilityPicker
      value={visibility}
      disabled={!isCreator || change.isPending}
      onChange={choose}
    />
  );
}
