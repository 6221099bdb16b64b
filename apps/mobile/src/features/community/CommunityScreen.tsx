import { MAX_SEARCH_LENGTH } from '@stepjam/core/api/paging';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { TabHeader } from '../../ui/TabHeader.tsx';
import { space } from '../../ui/theme.ts';
import { EntryList } from './EntryList.tsx';
import { NowPlaying } from './NowPlaying.tsx';
import { FILTERS, type Filter } from './useEntries.ts';
import { useListening } from './useListening.ts';

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const listening = useListening();
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState('');

  return (
    <Screen aboveTabBar testID="community">
      <TabHeader title={t('common:tabs.community')} />
      <View style={styles.controls}>
        <Segmented
          label={t('filters.label')}
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        <SearchField
          label={t('search')}
          value={search}
          maxLength={MAX_SEARCH_LENGTH}
          testID="search-community"
          onChangeText={setSearch}
        />
      </View>

      <EntryList filter={filter} search={search} listening={listening} />
      {listening.entry && (
        <NowPlaying
          entry={listening.entry}
          isLoading={listening.isLoading}
          onStop={listening.stop}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: space.md, paddingBottom: space.md },
});
