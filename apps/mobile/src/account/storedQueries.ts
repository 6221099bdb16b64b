import {
  type Query,
  QueryCache,
  type QueryCacheNotifyEvent,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { Folder } from '../sync/folder.ts';
import type { AppSignals } from '../sync/ports.ts';

const KEEP_FOR_MS = 90 * 24 * 60 * 60 * 1000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface StoredQueries {
  client: QueryClient;
  /** Stores replies and refreshes what is on screen, until the returned function is called. */
  start(): () => void;
  erase(): void;
}

/**
 * One account's lists, each stored by itself. TanStack's persister would rewrite them all at every
 * change, and forget a list as soon as refreshing it failed: just when it is needed.
 */
export function createStoredQueries(folder: Folder, appSignals: AppSignals): StoredQueries {
  const cache = new QueryCache();
  const client = new QueryClient({
    queryCache: cache,
    defaultOptions: {
      // A failure shows at once, beside what was known before, and the screen offers the retry.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  let isErased = false;

  function restore(name: string): void {
    const stored = folder.read<StoredQuery>(name);
    if (!stored || Date.now() - stored.updatedAt > KEEP_FOR_MS) return folder.remove(name);

    client.setQueryData(stored.queryKey, stored.data, { updatedAt: stored.updatedAt });
  }

  function saveReply(event: QueryCacheNotifyEvent): void {
    if (event.type !== 'updated' || event.action.type !== 'success') return;

    const query = cache.get(event.query.queryHash);
    if (query) save(query);
  }

  function save({ queryHash, queryKey, state, options }: Query): void {
    // Paged lists are searches and feeds, without end. Others opt out by setting a `gcTime`.
    const isPassing = 'getNextPageParam' in options || options.gcTime !== Infinity;
    if (isErased || isPassing) return;

    const stored: StoredQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    // A full phone only costs the offline copy.
    void folder.write(encodeURIComponent(queryHash), stored);
  }

  folder.names().forEach(restore);

  return {
    client,

    start() {
      const stopSaving = cache.subscribe(saveReply);
      const stopRefreshing = appSignals.subscribe((signal) => {
        if (signal !== 'background') void client.refetchQueries({ type: 'active', stale: true });
      });

      return () => {
        stopSaving();
        stopRefreshing();
      };
    },

    erase() {
      isErased = true;
      folder.clear();
    },
  };
}
