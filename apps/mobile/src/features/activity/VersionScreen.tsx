import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { getVersion } from '../../api/history.ts';
import { orThrow } from '../../api/orThrow.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useOpenSong } from '../../studio/useOpenSong.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { LoadingOrError } from '../../ui/states/LoadingOrError.tsx';
import { VersionDetail } from './versions/VersionDetail.tsx';

export function VersionScreen({ route }: ScreenProps<'Version'>): ReactNode {
  const { songId, versionId } = route.params;
  const { t } = useTranslation('activity');
  const { http } = useAccount();
  const openSong = useOpenSong(songId);

  const {
    data: version,
    error,
    refetch,
  } = useQuery({
    queryKey: ['version', versionId],
    queryFn: () => orThrow(getVersion(http, songId, versionId)),
    // A version never changes, and may be megabytes long.
    staleTime: Infinity,
    gcTime: 0,
  });

  return (
    <Screen>
      {version ? (
        <VersionDetail openSong={openSong} version={version} />
      ) : (
        <>
          <Header title={t('version.title')} />
          {<LoadingOrError error={error} onRetry={() => void refetch()} />}
        </>
      )}
    </Screen>
  );
}
