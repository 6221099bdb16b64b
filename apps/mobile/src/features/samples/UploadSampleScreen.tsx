import { MAX_SAMPLES_PER_USER } from '@stepjam/core/samples';
import FileX from 'lucide-react-native/icons/file-x';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../services/useServices.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { EmptyState } from '../../ui/states/EmptyState.tsx';
import { describeRefusal } from './upload/describeRefusal.ts';
import { pickWav, type FileRefusal, type PickedWav } from './upload/pickWav.ts';
import { UploadForm } from './upload/UploadForm.tsx';
import { UsedCount } from './UsedCount.tsx';
import { useMySamples } from './useMySamples.ts';

interface Choice {
  wav?: PickedWav;
  refusal?: FileRefusal;
}

export function UploadSampleScreen(): ReactNode {
  const { t } = useTranslation('samples');
  const { pickFile } = useServices();
  const used = useMySamples().data?.length;
  const [{ wav, refusal }, setChoice] = useState<Choice>({});

  function refuse(cause: FileRefusal): void {
    setChoice({ refusal: cause });
    AccessibilityInfo.announceForAccessibility(describeRefusal(t, cause).title);
  }

  function chooseFile(): void {
    void pickWav(pickFile).match((picked) => picked && setChoice({ wav: picked }), refuse);
  }

  const prompt = refusal
    ? { icon: FileX, ...describeRefusal(t, refusal) }
    : { icon: Upload, title: t('upload.intro'), message: t('upload.rules') };
  const chooseLabel = t(refusal ? 'upload.chooseAnother' : 'upload.choose');

  return (
    <Screen testID="upload-sample">
      <Header leading="close" title={t('upload.title')}>
        {used !== undefined && <UsedCount used={used} max={MAX_SAMPLES_PER_USER} />}
      </Header>

      {wav ? (
        <UploadForm key={wav.fileKey} wav={wav} onChooseAnother={chooseFile} />
      ) : (
        <ScrollBody>
          {used === MAX_SAMPLES_PER_USER && <Banner tone="warning" message={t('upload.full')} />}
          <EmptyState
            {...prompt}
            action={{ label: chooseLabel, testID: 'choose-file', onPress: chooseFile }}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
