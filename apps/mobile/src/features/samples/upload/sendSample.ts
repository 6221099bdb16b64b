import { sampleSchema, type Sample, type SampleDetails } from '@stepjam/core/api/samples';
import { errAsync, type ResultAsync } from 'neverthrow';

import type { Account } from '../../../account/createAccount.ts';
import { createSample, updateSample } from '../../../api/samples.ts';
import { fileOfBytes, upload, type UploadFailure } from '../../../api/upload.ts';
import type { PickedWav } from './pickWav.ts';

/** In the account's stored cache, so that it outlasts the app and goes at sign-out. */
const UNFINISHED_KEY = ['unfinished-upload'];

interface Unfinished {
  fileKey: string;
  sampleId: string;
}

interface Sending {
  wav: Pick<PickedWav, 'fileKey' | 'bytes'>;
  details: SampleDetails;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Uploads a file or, if it is the one that was last left unfinished, the rest of it. */
export function sendSample(
  { http, queryClient }: Pick<Account, 'http' | 'queryClient'>,
  { wav, details, onProgress, signal }: Sending,
): ResultAsync<Sample, UploadFailure> {
  const { fileKey, bytes } = wav;

  function setUnfinished(unfinished: Unfinished | null): void {
    queryClient.setQueryData(UNFINISHED_KEY, unfinished);
  }

  function sendAudio(sampleId: string): ResultAsync<Sample, UploadFailure> {
    const path = `/samples/${sampleId}/content`;
    return upload(http, {
      path,
      file: fileOfBytes(bytes),
      replySchema: sampleSchema,
      onProgress,
      signal,
    });
  }

  function begin(): ResultAsync<Sample, UploadFailure> {
    return createSample(http, { ...details, sizeBytes: bytes.length })
      .andTee((sampleId) => setUnfinished({ fileKey, sampleId }))
      .andThen(sendAudio);
  }

  /** Since it began, the form may have changed, or the server may have let the upload expire. */
  function resume(sampleId: string): ResultAsync<Sample, UploadFailure> {
    return sendAudio(sampleId)
      .andThen(() => updateSample(http, sampleId, details))
      .orElse((failure) => (failure.code === 'not_found' ? begin() : errAsync(failure)));
  }

  const unfinished = queryClient.getQueryData<Unfinished | null>(UNFINISHED_KEY);
  const sent = unfinished?.fileKey === fileKey ? resume(unfinished.sampleId) : begin();
  return sent.andTee(() => setUnfinished(null));
}
