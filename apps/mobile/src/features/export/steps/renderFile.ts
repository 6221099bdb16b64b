import { SAMPLE_RATE } from '@stepjam/core/music';
import type { Song } from '@stepjam/core/song';
import type { Result } from 'neverthrow';

import type { LocalExport } from '../../../account/localExports.ts';
import { EncodingError, type ExportFailure } from '../failure.ts';
import type { ExportDependencies } from './dependencies.ts';
import type { Progress } from './progress.ts';
import { renderOgg } from './renderOgg.ts';

interface FileRequest extends Progress {
  song: Song;
  artists: readonly string[];
  exportId: string | null;
}

/** Renders a song into a file on this phone. If that fails, nothing of the file is left. */
export async function renderFile(
  { services, account }: ExportDependencies,
  { exportId, ...request }: FileRequest,
): Promise<Result<LocalExport, ExportFailure>> {
  const { audioEngine: engine, openPage, exportFiles, createId } = services;
  const { samples, localExports } = account;

  const fileName = `${createId()}.ogg`;
  let sizeBytes = 0;

  function write(bytes: Uint8Array<ArrayBuffer>): void {
    try {
      exportFiles.append(fileName, bytes);
      sizeBytes += bytes.length;
    } catch (cause) {
      throw new EncodingError('storage_full', cause);
    }
  }

  function record({ frames }: { frames: number }): Result<LocalExport, ExportFailure> {
    const local: LocalExport = {
      fileName,
      songId: request.song.id,
      exportId,
      sizeBytes,
      durationMs: Math.ceil((frames * 1000) / SAMPLE_RATE),
      createdAt: new Date().toISOString(),
    };

    return localExports
      .save(local)
      .map(() => local)
      .mapErr((code) => new EncodingError(code));
  }

  localExports.prune();
  const rendered = await renderOgg({ engine, samples, openPage }, { ...request, write });

  return rendered
    .andThen(record)
    .andTee(localExports.prune)
    .orTee(() => localExports.remove(fileName));
}
