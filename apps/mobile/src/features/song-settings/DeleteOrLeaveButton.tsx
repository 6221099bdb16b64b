import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../account/useAccount.ts';
import { orThrow } from '../../api/orThrow.ts';
import { deleteSong, removeParticipant } from '../../api/songAccess.ts';
import { BACK_TO_SONGS } from '../../navigation/actions.ts';
import { useParticipants } from '../../studio/useParticipants.ts';
import { Button } from '../../ui/Button.tsx';
import { usePrompts } from '../../ui/prompts/PromptHost.tsx';
import { space } from '../../ui/theme.ts';
import { useFailureToast } from '../../ui/useFailureToast.ts';

/** The creator deletes the song, and any other participant leaves it. */
export function DeleteOrLeaveButton({
  songId,
  isCreator,
}: {
  songId: string;
  isCreator: boolean;
}): ReactNode {
  const { t } = useTranslation('songSettings');
  const navigation = useNavigation();
  const { http, user } = useAccount();
  const { confirm } = usePrompts();
  const takesPart = useParticipants(songId).data?.some(({ userId }) => userId === user.id);
  const way = isCreator ? 'delete' : 'leave';

  const departure = useMutation({
    mutationFn: () =>
      orThrow(isCreator ? deleteSong(http, songId) : removeParticipant(http, songId, user.id)),
    onError: useFailureToast(),
    onSuccess() {
      if (navigation.isFocused()) navigation.dispatch(BACK_TO_SONGS);
    },
  });

  if (!isCreator && !takesPart) return null;

  return (
    <Button
      variant="danger"
      icon={isCreator ? Trash : LogOut}
      label={t(`${way}.label`)}
      busy={departure.isPending}
      style={styles.button}
      onPress={() =>
        confirm({
          title: t(`${way}.title`),
          message: t(`${way}.message`),
          confirmLabel: t(`${way}.confirm`),
          destructive: true,
          onConfirm: departure.mutate,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { margin: space.lg },
});
