import type { Sample } from '@stepjam/core/api/samples';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../../ui/states/EmptyState.tsx';
import { ErrorBanner } from '../../../ui/states/ErrorBanner.tsx';
import { LoadingOrError } from '../../../ui/states/LoadingOrError.tsx';
import { LoadingState } from '../../../ui/states/LoadingState.tsx';
import type { SampleFilter } from './filterSamples.ts';
import { SampleBlock } from './SampleBlock.tsx';
import { useSampleList, type SampleSource } from './useSampleList.ts';

const ROWS_PER_BLOCK = 12;
const EMPTY_ICONS = { search: SearchX, mine: AudioLines, community: Globe };

interface Props {
  source: SampleSource;
  filter: SampleFilter;
  selectedId?: string;
  onPress: (sample: Sample) => void;
}

export function SampleList({ source, filter, selectedId, onPress }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const { items: samples, error, refetch, loadMore } = useSampleList(source, filter);
  const retry = (): void => void refetch();

  if (!samples) return <LoadingOrError error={error} onRetry={retry} />;

  const isNarrowed = filter.search.trim() !== '' || filter.category !== undefined;
  const emptiness = isNarrowed || source === 'builtin' ? 'search' : source;

  return (
    <>
      {error && <ErrorBanner error={error} onRetry={retry} />}
      <FlatList
        // Another shelf opens at its top.
        key={`${source}/${filter.category}/${isNarrowed}`}
        data={inBlocks(samples)}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <SampleBlock samples={item} selectedId={selectedId} onPress={onPress} />
        )}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        testID="sample-list"
        onEndReached={loadMore}
        ListFooterComponent={loadMore && <LoadingState />}
        ListEmptyComponent={
          <EmptyState
            icon={EMPTY_ICONS[emptiness]}
            title={t(`empty.${emptiness}.title`)}
            message={t(`empty.${emptiness}.message`)}
          />
        }
      />
    </>
  );
}

function inBlocks(samples: Sample[]): Sample[][] {
  return Array.from({ length: Math.ceil(samples.length / ROWS_PER_BLOCK) }, (_, block) =>
    samples.slice(block * ROWS_PER_BLOCK, (block + 1) * ROWS_PER_BLOCK),
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
