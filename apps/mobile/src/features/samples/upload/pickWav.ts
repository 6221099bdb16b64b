import { checkWavSize, readWav, type Wav, type WavRefusal } from '@stepjam/core/samples';
import { okAsync, ResultAsync } from 'neverthrow';

import type { PickedFile, PickFile } from '../../../services/pickFile.ts';

export interface PickedWav extends Wav {
  fileName: string;
  /** The same whenever this file is picked, for as long as it is not saved again. */
  fileKey: string;
  bytes: Uint8Array;
}

export type FileRefusal = WavRefusal | { reason: 'unreadable' };

const UNREADABLE: FileRefusal = { reason: 'unreadable' };

/** Asks for a file and judges it by the server's own rules. Null when none is chosen. */
export function pickWav(pickFile: PickFile): ResultAsync<PickedWav | null, FileRefusal> {
  return ResultAsync.fromPromise(pickFile(), () => UNREADABLE).andThen((file) =>
    file ? readPicked(file) : okAsync(null),
  );
}

function readPicked(file: PickedFile): ResultAsync<PickedWav, FileRefusal> {
  const fileKey = `${file.sizeBytes}/${file.modifiedAtMs}/${file.name}`;

  // The size comes first, so that a film picked by mistake is never read into memory.
  return checkWavSize(file.sizeBytes)
    .asyncAndThen(() => ResultAsync.fromPromise(file.read(), () => UNREADABLE))
    .andThen((bytes) =>
      readWav(bytes).map((wav) => ({ ...wav, fileName: file.name, fileKey, bytes })),
    );
}
