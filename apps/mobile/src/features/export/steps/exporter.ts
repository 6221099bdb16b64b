import type { Export } from '@stepjam/core/api/exports';
import type { Participant } from '@stepjam/core/api/songs';
import { err, type Result } from 'neverthrow';

import type { LocalExport } from '../../../account/localExports.ts';
import { setExportStatus } from '../../../api/exports.ts';
import { participantsQuery } from '../../../studio/participantsQuery.ts';
import { type ExportFailure, isFileLost, toExportFailure } from '../failure.ts';
import { createExportCache } from '../list/exportCache.ts';
import { beginExport } from './beginExport.ts';
import type { ExportDependencies } from './dependencies.ts';
import { giveUp } from './giveUp.ts';
import type { Progress } from './progress.ts';
import { renderFile } from './renderFile.ts';
import { uploadFile } from './uploadFile.ts';

/** The steps of an export. None throws, and each keeps the server's status true. */
export interface Exporter {
  isOffline(): boolean;
  keepAwake(): () => void;
  /** Null if the server did not take it. The song is rendered all the same. */
  queue(signal: AbortSignal): Promise<string | null>;
  render(exportId: string | null, progress: Progress): Promise<Result<LocalExport, ExportFailure>>;
  upload(file: LocalExport, progress: Progress): Promise<Result<Export, ExportFailure>>;
}

export function createExporter(dependencies: ExportDependencies): Exporter {
  const { services, account, userName, openSong } = dependencies;
  const { http, queryClient, localExports } = account;
  const cache = createExportCache(queryClient, openSong.id);
  const participants = participantsQuery(http, openSong.id);

  function artists(): string[] {
    const known = queryClient.getQueryData<Participant[]>(participants.queryKey);
    return known?.map(({ displayName }) => displayName).filter(Boolean) ?? [userName];
  }

  function reportFault(failure: ExportFailure): void {
    if ('cause' in failure) services.reportError(failure.cause ?? failure);
  }

  return {
    isOffline: () => openSong.store.getState().isOffline,
    keepAwake: services.keepAwake,

    async queue(signal) {
      const exportId = await beginExport(http, openSong).unwrapOr(null);
      if (!exportId) return null;

      await queryClient.prefetchQuery(participants);
      if (signal.aborted) giveUp(dependencies, exportId, 'cancelled');
      return exportId;
    },

    async render(exportId, progress) {
      const { signal } = progress;
      const song = openSong.store.getState().savedSong;
      if (exportId) await setExportStatus(http, exportId, 'rendering');

      const request = { ...progress, song, exportId, artists: artists() };
      const rendered = await renderFile(dependencies, request).catch(toFailed);

      return rendered.orTee((failure) => {
        if (exportId) giveUp(dependencies, exportId, signal.aborted ? 'cancelled' : 'failed');
        if (!signal.aborted) reportFault(failure);
      });
    },

    async upload(file, progress) {
      const sent = await uploadFile(dependencies, file, progress).catch(toFailed);

      return sent.andTee(cache.put).orTee((failure) => {
        if (isFileLost(failure)) localExports.remove(file.fileName);
        reportFault(failure);
      });
    },
  };
}

function toFailed(cause: unknown): Result<never, ExportFailure> {
  return err(toExportFailure(cause));
}
