import type { Export } from '@stepjam/core/api/exports';
import type { QueryClient } from '@tanstack/react-query';

/** Changes to the server's list of a song's exports, as this phone knows it. */
interface ExportCache {
  put(changed: Export): void;
  remove(exportId: string): void;
  refresh(): void;
}

export function exportsKey(songId: string): string[] {
  return ['exports', songId];
}

export function createExportCache(queryClient: QueryClient, songId: string): ExportCache {
  const queryKey = exportsKey(songId);

  function refresh(): void {
    // A reply that is already on its way may be older than the change.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }

  function replace(exportId: string, replacements: Export[]): void {
    queryClient.setQueryData<Export[]>(queryKey, (known = []) => [
      ...replacements,
      ...known.filter(({ id }) => id !== exportId),
    ]);
    refresh();
  }

  return {
    put: (changed) => replace(changed.id, [changed]),
    remove: (exportId) => replace(exportId, []),
    refresh,
  };
}
