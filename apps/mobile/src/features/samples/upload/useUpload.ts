import { useNavigation } from '@react-navigation/native';
import type { Sample, SampleDetails } from '@stepjam/core/api/samples';
import type { ResultAsync } from 'neverthrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import type { ApiFailure } from '../../../api/failure.ts';
import type { UploadFailure } from '../../../api/upload.ts';
import { showToast } from '../../../ui/toast.tsx';
import { rememberSample } from '../useMySamples.ts';
import type { PickedWav } from './pickWav.ts';
import { sendSample } from './sendSample.ts';

interface Upload {
  /** The share of the file that the server holds. */
  fraction: number;
  failure: ApiFailure | null;
  /** Starts the upload, or resumes it. It carries on if the screen is left. */
  send: (details: SampleDetails) => ResultAsync<Sample, UploadFailure>;
  /** Given while it is under way. */
  pause: (() => void) | null;
}

export function useUpload(wav: PickedWav): Upload {
  const { t } = useTranslation('samples');
  const navigation = useNavigation();
  const account = useAccount();
  const [fraction, setFraction] = useState(0);
  const [failure, setFailure] = useState<ApiFailure | null>(null);
  const [running, setRunning] = useState<AbortController | null>(null);

  function finish(sample: Sample): void {
    rememberSample(account.queryClient, sample);
    showToast(t('upload.done', { name: sample.name }), { tone: 'success' });
  }

  function halt(cause: UploadFailure, name: string): void {
    setRunning(null);
    if (cause.kind === 'stopped') return;

    if (navigation.isFocused()) setFailure(cause);
    else showToast(t('upload.interrupted', { name }), { tone: 'error' });
  }

  return {
    fraction,
    failure,
    pause: running && (() => running.abort()),

    send(details) {
      const controller = new AbortController();
      setRunning(controller);
      setFailure(null);

      return sendSample(account, {
        wav,
        details,
        onProgress: setFraction,
        signal: controller.signal,
      })
        .andTee(finish)
        .orTee((cause) => halt(cause, details.name));
    },
  };
}
