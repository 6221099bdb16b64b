import { durationMsOf } from '@stepjam/core/samples';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shownSeconds } from '../../../i18n/amounts.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { RowGroup } from '../../../ui/RowGroup.tsx';
import type { PickedWav } from './pickWav.ts';

interface Props {
  wav: PickedWav;
  onChooseAnother: () => void;
}

export function FileCard({ wav: { fileName, pcm }, onChooseAnother }: Props): ReactNode {
  const { t } = useTranslation('samples');

  const facts = [
    t('seconds', { seconds: shownSeconds(durationMsOf(pcm)) }),
    t(pcm.channelCount === 1 ? 'upload.mono' : 'upload.stereo'),
    t('upload.format', { bitDepth: pcm.bitDepth, kilohertz: pcm.sampleRateHz / 1000 }),
  ];

  return (
    <RowGroup>
      <ListRow
        icon={AudioLines}
        title={fileName}
        subtitle={facts.join(' · ')}
        actions={
          <IconButton
            icon={FolderOpen}
            color="quiet"
            label={t('upload.chooseAnother')}

            onPress={onChooseAnother}
          />
        }
      />
    </RowGroup>
  );
}
