import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { useTimeAgo } from '../../i18n/useTimeAgo.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ErrorBanner } from '../../ui/ErrorBanner.tsx';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { colors, space } from '../../ui/theme.ts';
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
  const query = useEntries(filter, search);
  const { data: entries, error, refetch } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const retry = (): void => void refetch();

  if (!entries) return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />;

  const isSearching = search.trim() !== '';
  const canLoadMore = query.hasNextPage && !error;

  function loadMore(): void {
    if (canLoadMore && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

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
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.quiet}
            onRefresh={() => void refresh()}
          />
        }
        onEndReached={loadMore}
        ListFooterComponent={canLoadMore ? <LoadingState /> : null}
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
