import { useInfiniteQuery } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useAccount } from '../../../account/useAccount.ts';
import { listVersions } from '../../../api/history.ts';
import { orThrow } from '../../../api/orThrow.ts';
import { useRole } from '../../../studio/useRole.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { Button } from '../../../ui/Button.tsx';
import { Footer } from '../../../ui/Footer.tsx';
import { EmptyState } from '../../../ui/states/EmptyState.tsx';
import { ErrorBanner } from '../../../ui/states/ErrorBanner.tsx';
import { ErrorState } from '../../../ui/states/ErrorState.tsx';
import { LoadingState } from '../../../ui/states/LoadingState.tsx';
import { useLiveRefetch } from '../useLiveRefetch.ts';
import { SaveVersionSheet } from './SaveVersionSheet.tsx';
import { VersionRow } from './VersionRow.tsx';
import { versionsKey } from './versionsKey.ts';

export function VersionList({ openSong }: { openSong: OpenSong }): ReactNode {
  const { t } = useTranslation('activity');
  const { http } = useAccount();
  const { isParticipant } = useRole(openSong);
  const [isNaming, setIsNaming] = useState(false);

  const { data, isPending, error, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: versionsKey(openSong.id),
    queryFn: ({ pageParam }) => orThrow(listVersions(http, openSong.id, pageParam || undefined)),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
  });
  useLiveRefetch(openSong, refetch);

  const versions = data?.pages.flatMap((page) => page.versions) ?? [];
  const retry = (): void => void refetch();

  function placeholder(): ReactElement {
    if (isPending) return <LoadingState />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        icon={ArchiveRestore}
        title={t('versions.none.title')}
        message={t('versions.none.message')}
      />
    );
  }

  return (
    <>
      {error && versions.length > 0 && <ErrorBanner error={error} onRetry={retry} />}
      <FlatList
        data={versions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <VersionRow songId={openSong.id} version={item} />}
        ListEmptyComponent={placeholder()}
        onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
        contentContainerStyle={styles.content}
      />

      {isParticipant && (
        <Footer>
          <Button
            variant="primary"
            icon={BookmarkPlus}
            label={t('versions.save')}
            onPress={() => setIsNaming(true)}
          />
        </Footer>
      )}
      {isNaming && <SaveVersionSheet songId={openSong.id} onClose={() => setIsNaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
