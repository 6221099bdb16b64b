import { type Export, exportSchema } from '@stepjam/core/api/exports';
import type { Participant } from '@stepjam/core/api/songs';
import { errAsync, type Result, type ResultAsync } from 'neverthrow';

import type { LocalExport } from '../../../account/localExports.ts';
import { deleteExport, setExportStatus } from '../../../api/exports.ts';
import { upload } from '../../../api/upload.ts';
import { participantsQuery } from '../../../studio/participantsQuery.ts';
import { type ExportFailure, isFileLost } from '../failure.ts';
import { createExportCache } from '../list/exportCache.ts';
import { beginExport } from './beginExport.ts';
import type { ExportDependencies } from './dependencies.ts';
import type { Progress } from './progress.ts';
import { renderFile } from './renderFile.ts';

/** The steps of an export. Each keeps the server's status true, and tidies up if it is stopped. */
export interface Exporter {
  isOffline(): boolean;
  keepAwake(): () => void;
  reportError(error: unknown): void;
  /** Null if the server did not take it. The song is rendered all the same. */
  queue(signal: AbortSignal): Promise<string | null>;
  render(exportId: string | null, progress: Progress): Promise<Result<LocalExport, ExportFailure>>;
  upload(file: LocalExport, progress: Progress): ResultAsync<Export, ExportFailure>;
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

  /** If this does not get through either, the server clears the export away by itself. */
  function giveUp(exportId: string, signal: AbortSignal): void {
    const told = signal.aborted
      ? deleteExport(http, exportId)
      : setExportStatus(http, exportId, 'failed');

    void told.then(cache.refresh);
  }

  function send(
    file: LocalExport,
    exportId: string,
    progress: Progress,
  ): ResultAsync<Export, ExportFailure> {
    const { fileName, sizeBytes } = file;

    return upload(http, {
      ...progress,
      path: `/exports/${exportId}/content`,
      file: { sizeBytes, read: (...range) => services.exportFiles.read(fileName, ...range) },
      replySchema: exportSchema,
    }).orTee(() => giveUp(exportId, progress.signal));
  }

  function sendAsNew(file: LocalExport, progress: Progress): ResultAsync<Export, ExportFailure> {
    return beginExport(http, openSong)
      .andTee((exportId) => localExports.save({ ...file, exportId }))
      .andThen((exportId) => send(file, exportId, progress));
  }

  /** An earlier try may have begun an export, which may since have been cancelled or cleared away. */
  function resume(file: LocalExport, progress: Progress): ResultAsync<Export, ExportFailure> {
    const saved = localExports.store.getState().find(({ fileName }) => fileName === file.fileName);
    if (!saved?.exportId) return sendAsNew(file, progress);

    return send(file, saved.exportId, progress).orElse((failure) =>
      failure.code === 'not_found' ? sendAsNew(file, progress) : errAsync(failure),
    );
  }

  return {
    isOffline: () => openSong.store.getState().isOffline,
    keepAwake: services.keepAwake,
    reportError: services.reportError,

    async queue(signal) {
      const exportId = await beginExport(http, openSong).unwrapOr(null);
      if (!exportId) return null;

      await queryClient.prefetchQuery(participants);
      if (signal.aborted) giveUp(exportId, signal);
      return exportId;
    },

    async render(exportId, progress) {
      const { signal } = progress;
      const song = openSong.store.getState().savedSong;
      if (exportId) await setExportStatus(http, exportId, 'rendering');

      const request = { ...progress, song, exportId, artists: artists() };
      const rendered = await renderFile(dependencies, request);

      return rendered.orTee((failure) => {
        if (exportId) giveUp(exportId, signal);
        if ('cause' in failure && !signal.aborted) services.reportError(failure.cause ?? failure);
      });
    },

    upload: (file, progress) =>
      resume(file, progress)
        .andTee(cache.put)
        .orTee((failure) => isFileLost(failure) && localExports.remove(file.fileName)),
  };
}
