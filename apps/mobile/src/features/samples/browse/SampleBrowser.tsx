import { MAX_SEARCH_LENGTH } from '@stepjam/core/api/paging';
import { SAMPLE_CATEGORIES, type Sample } from '@stepjam/core/api/samples';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../../ui/SearchField.tsx';
import { Segmented } from '../../../ui/Segmented.tsx';
import { space } from '../../../ui/theme.ts';
import { SampleList } from './SampleList.tsx';
import { ShelfChips, type Shelf } from './ShelfChips.tsx';
import { UploadBar } from './UploadBar.tsx';
import { SAMPLE_SOURCES, type SampleSource } from './useSampleList.ts';

const SOUND_SHELVES: Shelf[] = ['all', ...SAMPLE_CATEGORIES];

interface Props {
  initialShelf?: Shelf;
  /** Shown as one more shelf of the built-in sounds. */
  kits?: ReactNode;
  selectedId?: string;
  onPress: (sample: Sample) => void;
}

/** The three sources of sounds, with search and categories: the body of both library and picker. */
export function SampleBrowser({
  initialShelf = 'all',
  kits,
  selectedId,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('samples');
  const [source, setSource] = useState<SampleSource>('builtin');
  const [search, setSearch] = useState('');
  const [shelf, setShelf] = useState(initialShelf);

  function changeSource(next: SampleSource): void {
    setSource(next);
    setShelf('all');
  }

  function changeSearch(text: string): void {
    // A new search looks everywhere: "snare" should not come up empty because Kicks was open.
    if (search === '') setShelf('all');
    setSearch(text);
  }

  return (
    <View style={styles.browser}>
      <View style={styles.controls}>
        <Segmented
          label={t('sources.label')}
          options={SAMPLE_SOURCES.map((value) => ({
            value,
            label: t(`sources.${value}`),
            testID: `source-${value}`,
          }))}
          value={source}
          onChange={changeSource}
        />
        <SearchField
          label={t('search')}
          value={search}
          maxLength={MAX_SEARCH_LENGTH}
          testID="search-sounds"
          onChangeText={changeSearch}
        />
      </View>
      <ShelfChips
        shelves={kits && source === 'builtin' ? ['kits', ...SOUND_SHELVES] : SOUND_SHELVES}
        value={shelf}
        onChange={setShelf}
      />

      {source === 'mine' && <UploadBar />}
      {shelf === 'kits' ? (
        kits
      ) : (
        <SampleList
          source={source}
          filter={{ search, category: shelf === 'all' ? undefined : shelf }}
          selectedId={selectedId}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
  controls: { gap: 6, paddingHorizontal: space.md },
});
