import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../../account/useAccount.ts';
import { listExports } from '../../../api/exports.ts';
import { orThrow } from '../../../api/orThrow.ts';
import { type Entry, toEntries } from './entries.ts';
import { exportsKey } from './exportCache.ts';

export function useEntries(songId: string): { entries: Entry[]; query: UseQueryResult } {
  const { http, localExports, user } = useAccount();
  const locals = useStore(localExports.store).filter((local) => local.songId === songId);
  const query = useQuery({
    queryKey: exportsKey(songId),
    queryFn: () => orThrow(listExports(http, songId)),
  });

  useEffect(() => localExports.refresh(), [localExports]);

  return { entries: toEntries(locals, query.data ?? [], user.id), query };
}
