import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MissingSample } from '../../../audio/render/loadSounds.ts';
import { useFailureMessage } from '../../../i18n/useFailureMessage.ts';
import { useSong } from '../../../studio/useSong.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { awaitsNetwork, type ExportFailure } from '../failure.ts';

interface Props {
  openSong: OpenSong;
  failure: ExportFailure;
  /** Only the upload failed. */
  hasFile: boolean;
  onRetry: () => void;
}

export function Failed({ openSong, failure, hasFile, onRetry }: Props): ReactNode {
  const { t } = useTranslation(['export', 'errors', 'music', 'common']);
  const messageOf = useFailureMessage();
  const samplers = useSong(openSong, (song) => song.samplers);

  function describeSample({ sampleName, samplerId }: MissingSample): string {
    if (sampleName !== null) return t('failures.sample_unavailable', { name: sampleName });

    const { kind = 'drum', slot } = samplers.get(samplerId) ?? {};
    return t('failures.sample_unknown', { kind: t(`music:kinds.${kind}`), slot });
  }

  function describe(): string {
    if (awaitsNetwork(failure)) return t('failures.offline');

    switch (failure.code) {
      case 'sample_unavailable':
        return describeSample(failure);
      case 'empty_arrangement':
        return t('errors:empty_arrangement');
      case 'cancelled':
      case 'render_failed':
        return t('failures.render_failed');
      case 'encoder_died':
      case 'no_webassembly':
      case 'storage_full':
      case 'unreadable_file':
        return t(`failures.${failure.code}`);
      default:
        return messageOf(failure);
    }
  }

  return (
    <>
      <Banner tone={awaitsNetwork(failure) ? 'offline' : 'error'} message={describe()} />
      <Button
        variant="primary"
        label={hasFile ? t('retryUpload') : t('common:retry')}
        testID="retry-export"
        onPress={onRetry}
      />
    </>
  );
}
