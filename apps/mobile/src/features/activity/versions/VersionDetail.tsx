import { useNavigation } from '@react-navigation/native';
import type { VersionReply } from '@stepjam/core/api/history';
import { fromContent } from '@stepjam/core/song';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useAccount } from '../../../account/useAccount.ts';
import { backToEditor } from '../../../navigation/actions.ts';
import { useRemix } from '../../../studio/useRemix.ts';
import { useRole } from '../../../studio/useRole.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { Button } from '../../../ui/Button.tsx';
import { Footer } from '../../../ui/Footer.tsx';
import { Header } from '../../../ui/Header.tsx';
import { useRewrite } from '../useRewrite.ts';
import { DeleteVersionButton } from './DeleteVersionButton.tsx';
import { useVersionText } from './useVersionText.ts';
import { VersionParts } from './VersionParts.tsx';
import { VersionPlayer } from './VersionPlayer.tsx';

export function VersionDetail({
  openSong,
  version,
}: {
  openSong: OpenSong;
  version: VersionReply;
}): ReactNode {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { user } = useAccount();
  const { isCreator } = useRole(openSong);
  const { title, facts } = useVersionText(version);

  const [songId, versionId] = [openSong.id, version.id];
  const rewrite = useRewrite(songId);
  const remix = useRemix(versionId);
  const song = useMemo(() => fromContent(songId, version.content), [songId, version]);
  const isNamedByMe = version.reason === 'named' && version.user?.id === user.id;

  async function restore(): Promise<void> {
    const isRestored = await rewrite.restore({ versionId }, t('version.restored'));
    if (isRestored && navigation.isFocused()) {
      navigation.dispatch(backToEditor({ songId }));
    }
  }

  return (
    <>
      <Header title={title} subtitle={facts}>
        {isNamedByMe && <DeleteVersionButton songId={songId} versionId={versionId} name={title} />}
      </Header>

      <ScrollView>
        <VersionPlayer version={version} song={song} />
        <VersionParts openSong={openSong} versionId={versionId} song={song} rewrite={rewrite} />
      </ScrollView>

      <Footer>
        {isCreator && (
          <Button
            variant="primary"
            label={t('version.restore')}
            busy={rewrite.isBusy}
            onPress={() => void restore()}
          />
        )}
        <Button
          label={t('version.openAsNew')}
          busy={remix.isPending}
          onPress={() => remix.mutate(songId)}
        />
      </Footer>
    </>
  );
}
