import { deleteExport, setExportStatus } from '../../../api/exports.ts';
import { createExportCache } from '../list/exportCache.ts';
import type { ExportDependencies } from './dependencies.ts';

/** If this does not get through either, the server clears the export away by itself. */
export function giveUp(
  { account: { http, queryClient }, openSong }: ExportDependencies,
  exportId: string,
  reason: 'cancelled' | 'failed',
): void {
  const told =
    reason === 'cancelled'
      ? deleteExport(http, exportId)
      : setExportStatus(http, exportId, 'failed');

  void told.then(createExportCache(queryClient, openSong.id).refresh);
}
