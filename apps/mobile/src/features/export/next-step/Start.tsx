import { useNavigation } from '@react-navigation/native';
import { playedSlots } from '@stepjam/core/music';
import Download from 'lucide-react-native/icons/download';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { backToEditor } from '../../../navigation/actions.ts';
import { useRemix } from '../../../studio/useRemix.ts';
import { useRole } from '../../../studio/useRole.ts';
import { useSong } from '../../../studio/useSong.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Text } from '../../../ui/Text.tsx';

interface Props {
  openSong: OpenSong;
  onStart: () => void;
}

export function Start({ openSong, onStart }: Props): ReactNode {
  const { t } = useTranslation(['export', 'errors']);
  const navigation = useNavigation();
  const remix = useRemix();
  const { isParticipant } = useRole(openSong);
  const isEmpty = useSong(openSong, (song) => playedSlots(song).length === 0);

  if (!isParticipant) {
    return (
      <>
        <Banner message={t('participantsOnly')} />
        <Button
          variant="primary"
          icon={Shuffle}
          label={t('remix')}
          busy={remix.isPending}
          onPress={() => remix.mutate(openSong.id)}
        />
      </>
    );
  }

  if (isEmpty) {
    const toArranger = backToEditor({ songId: openSong.id, tab: 'arranger' });

    return (
      <>
        <Banner message={t('errors:empty_arrangement')} />
        <Button
          variant="primary"
          label={t('openArranger')}
          onPress={() => navigation.dispatch(toArranger)}
        />
      </>
    );
  }

  return (
    <>
      <Text variant="detail" color="quiet">
        {t('intro')}
      </Text>
      <Button
        variant="primary"
        icon={Download}
        label={t('start')}
        testID="start-export"
        onPress={onStart}
      />
    </>
  );
}
