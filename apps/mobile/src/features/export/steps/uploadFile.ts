import { type Export, exportSchema } from '@stepjam/core/api/exports';
import { err, type Result } from 'neverthrow';

import type { LocalExport } from '../../../account/localExports.ts';
import { upload } from '../../../api/upload.ts';
import type { ExportFailure } from '../failure.ts';
import { beginExport } from './beginExport.ts';
import type { ExportDependencies } from './dependencies.ts';
import { giveUp } from './giveUp.ts';
import type { Progress } from './progress.ts';

/** Carries on with the export that an earlier try began, if the server still has it. */
export async function uploadFile(
  dependencies: ExportDependencies,
  file: LocalExport,
  progress: Progress,
): Promise<Result<Export, ExportFailure>> {
  const locals = dependencies.account.localExports.store.getState();
  const exportId = locals.find(({ fileName }) => fileName === file.fileName)?.exportId;
  if (!exportId) return sendAsNew(dependencies, file, progress);

  const sent = await send(dependencies, { ...file, exportId }, progress);
  const isGone = sent.isErr() && sent.error.code === 'not_found';

  return isGone && !progress.signal.aborted ? sendAsNew(dependencies, file, progress) : sent;
}

async function sendAsNew(
  dependencies: ExportDependencies,
  file: LocalExport,
  progress: Progress,
): Promise<Result<Export, ExportFailure>> {
  const { account, openSong } = dependencies;
  const begun = await beginExport(account.http, openSong);
  if (begun.isErr()) return err(begun.error);

  const exportId = begun.value;
  if (progress.signal.aborted) {
    giveUp(dependencies, exportId, 'cancelled');
    return err({ code: 'cancelled' });
  }

  account.localExports.save({ ...file, exportId });
  return send(dependencies, { ...file, exportId }, progress);
}

async function send(
  dependencies: ExportDependencies,
  file: LocalExport & { exportId: string },
  progress: Progress,
): Promise<Result<Export, ExportFailure>> {
  const { services, account } = dependencies;
  const { exportId, fileName, sizeBytes } = file;
  const { signal } = progress;

  // A stalled chunk can take a minute to end, by when the same file may have gone up again.
  function cancelAtOnce(): void {
    account.localExports.save({ ...file, exportId: null });
    giveUp(dependencies, exportId, 'cancelled');
  }

  signal.addEventListener('abort', cancelAtOnce);
  const sent = await upload(account.http, {
    ...progress,
    path: `/exports/${exportId}/content`,
    file: { sizeBytes, read: (...range) => services.exportFiles.read(fileName, ...range) },
    replySchema: exportSchema,
  });
  signal.removeEventListener('abort', cancelAtOnce);

  if (sent.isErr() && !signal.aborted) giveUp(dependencies, exportId, 'failed');
  return sent;
}
