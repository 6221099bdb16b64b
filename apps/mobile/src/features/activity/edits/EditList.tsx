import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useTimeAgo } from '../../../i18n/useTimeAgo.ts';
import { useRole } from '../../../studio/useRole.ts';
import { useSongState } from '../../../studio/useSong.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { EmptyState } from '../../../ui/states/EmptyState.tsx';
import { ErrorBanner } from '../../../ui/states/ErrorBanner.tsx';
import { ErrorState } from '../../../ui/states/ErrorState.tsx';
import { LoadingState } from '../../../ui/states/LoadingState.tsx';
import { useRewrite } from '../useRewrite.ts';
import { Conflicts } from './Conflicts.tsx';
import { EditRow } from './EditRow.tsx';
import { SinceYouLeft } from './SinceYouLeft.tsx';
import { useActivity } from './useActivity.ts';

export function EditList({ openSong }: { openSong: OpenSong }): ReactNode {
  const { t } = useTranslation('activity');
  const timeAgo = useTimeAgo();
  const { entries, wording, isPending, error, retry } = useActivity(openSong);
  const absence = useSongState(openSong, (state) => state.absence);
  const conflicts = useSongState(openSong, (state) => state.conflicts);
  const { isParticipant } = useRole(openSong);
  const rewrite = useRewrite(openSong.id);

  function placeholder(): ReactElement {
    if (isPending) return <LoadingState />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState icon={PencilLine} title={t('noEdits.title')} message={t('noEdits.message')} />
    );
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={({ version }) => String(version)}
      renderItem={({ item }) => (
        <EditRow
          songId={openSong.id}
          entry={item}
          timeAgo={timeAgo(item.ts)}
          revert={isParticipant ? rewrite.revert : undefined}
        />
      )}
      ListHeaderComponent={
        <>
          {error && entries.length > 0 && <ErrorBanner error={error} onRetry={retry} />}
          {conflicts.length > 0 && (
            <Conflicts
              conflicts={conflicts}
              wording={wording}
              rewrite={rewrite}
              onDismiss={openSong.dismissConflicts}
            />
          )}
          {absence && <SinceYouLeft openSong={openSong} absence={absence} entries={entries} />}
        </>
      }
      ListEmptyComponent={placeholder()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
