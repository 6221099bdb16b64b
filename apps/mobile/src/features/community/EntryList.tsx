import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useTimeAgo } from '../../i18n/useTimeAgo.ts';
import { EmptyState } from '../../ui/states/EmptyState.tsx';
import { ErrorBanner } from '../../ui/states/ErrorBanner.tsx';
import { LoadingOrError } from '../../ui/states/LoadingOrError.tsx';
import { LoadingState } from '../../ui/states/LoadingState.tsx';
import { space } from '../../ui/theme.ts';
import { useRefreshControl } from '../../ui/useRefreshControl.tsx';
import { EntryCard } from './EntryCard.tsx';
import { useEntries, type Filter } from './useEntries.ts';
import { useEntryMenu } from './useEntryMenu.ts';
import type { Listening } from './useListening.ts';

interface Props {
  filter: Filter;
  search: string;
  listening: Listening;
}

export function EntryList({ filter, search, listening }: Props): ReactNode {
  const { t } = useTranslation('community');
  const timeAgo = useTimeAgo();
  const openMenu = useEntryMenu();
  const { items: entries, error, refetch, loadMore } = useEntries(filter, search);
  const refreshControl = useRefreshControl(refetch);
  const retry = (): void => void refetch();

  if (!entries) return <LoadingOrError error={error} onRetry={retry} />;

  const isSearching = search.trim() !== '';

  return (
    <>
      {error && <ErrorBanner error={error} onRetry={retry} />}
      <FlatList
        // Another list opens at its top.
        key={`${filter}/${isSearching}`}
        data={entries}
        renderItem={({ item }) => (
          <EntryCard
            entry={item}
            listedAgo={timeAgo(item.listedAt)}
            listening={listening}
            onOpenMenu={() => openMenu(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        testID="community-list"
        refreshControl={refreshControl}
        onEndReached={loadMore}
        ListFooterComponent={loadMore && <LoadingState />}
        ListEmptyComponent={
          isSearching ? (
            <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
          ) : (
            <EmptyState icon={Globe} title={t('empty.title')} message={t('empty.message')} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
