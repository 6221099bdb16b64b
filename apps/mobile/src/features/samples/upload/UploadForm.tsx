import { wavRefusalSchema } from '@stepjam/core/samples';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiFailure } from '../../../api/failure.ts';
import { useFailureMessage } from '../../../i18n/useFailureMessage.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { ProgressBar } from '../../../ui/ProgressBar.tsx';
import { Text } from '../../../ui/Text.tsx';
import { size, space } from '../../../ui/theme.ts';
import { SampleForm } from '../form/SampleForm.tsx';
import { describeRefusal } from './describeRefusal.ts';
import { FileCard } from './FileCard.tsx';
import type { PickedWav } from './pickWav.ts';
import { suggestDetails } from './suggestDetails.ts';
import { useUpload } from './useUpload.ts';

interface Props {
  wav: PickedWav;
  onChooseAnother: () => void;
}

export function UploadForm({ wav, onChooseAnother }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const messageOf = useFailureMessage();
  const { fraction, failure, send, pause } = useUpload(wav);

  const isSending = pause !== null;
  const canResume = !isSending && fraction > 0;

  function explain(cause: ApiFailure): string {
    const refusal = cause.kind === 'refused' && wavRefusalSchema.safeParse(cause.details).data;
    return refusal ? describeRefusal(t, refusal).message : messageOf(cause);
  }

  const status = (
    <>
      {failure && <Banner tone="error" message={explain(failure)} testID="upload-failure" />}
      {(isSending || canResume) && (
        <View style={styles.progress}>
          <View style={styles.bar}>
            <ProgressBar label={t('upload.progress')} fraction={fraction} />
          </View>
          <Text aria-hidden variant="label">
            {Math.round(fraction * 100)}%
          </Text>
          {isSending && <Button compact label={t('upload.pause')} onPress={pause} />}
        </View>
      )}
    </>
  );

  return (
    <SampleForm
      details={suggestDetails(wav.fileName, wav.basePitch)}
      heading={<FileCard wav={wav} onChooseAnother={onChooseAnother} />}
      status={status}
      submitLabel={t(canResume ? 'upload.resume' : 'upload.submit')}
      onSubmit={send}
    />
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1 },
});
