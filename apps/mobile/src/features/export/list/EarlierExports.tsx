import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SectionTitle } from '../../../ui/SectionTitle.tsx';
import { ErrorBanner } from '../../../ui/states/ErrorBanner.tsx';
import { LoadingState } from '../../../ui/states/LoadingState.tsx';
import type { Entry } from './entries.ts';
import type { EntryProps } from './EntryMenuButton.tsx';
import { EntryRow } from './EntryRow.tsx';

interface Props extends Pick<EntryProps, 'openSong' | 'onUpload'> {
  entries: readonly Entry[];
  query: UseQueryResult;
  /** What scrolls above the list. */
  children: ReactNode;
}

export function EarlierExports({ entries, query, children, ...row }: Props): ReactNode {
  const { t } = useTranslation('export');
  const { error, isPending, refetch } = query;

  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => <EntryRow entry={item} {...row} />}
      ListHeaderComponent={
        <>
          {children}
          {(entries.length > 0 || error) && <SectionTitle>{t('earlier')}</SectionTitle>}
          {isPending && <LoadingState />}
          {error && <ErrorBanner error={error} onRetry={() => void refetch()} />}
        </>
      }
    />
  );
}
