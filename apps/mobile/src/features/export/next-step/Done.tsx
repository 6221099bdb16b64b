import Globe from 'lucide-react-native/icons/globe';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenSong } from '../../../sync/types.ts';
import { AlertText } from '../../../ui/AlertText.tsx';
import { Button } from '../../../ui/Button.tsx';
import type { Entry } from '../list/entries.ts';
import { usePublication } from '../list/usePublication.ts';
import { useSharing } from '../list/useSharing.ts';

export function Done({ openSong, entry }: { openSong: OpenSong; entry: Entry }): ReactNode {
  const { t } = useTranslation('export');
  const { shareLink } = useSharing(openSong, entry);
  const { publish, isBusy } = usePublication(openSong, entry);

  if (shareLink) {
    return (
      <>
        <AlertText color="quiet">{t('done.published')}</AlertText>
        <Button variant="primary" icon={Share} {...shareLink} />
      </>
    );
  }

  return (
    <>
      <AlertText color="quiet">{t(publish ? 'done.creator' : 'done.participant')}</AlertText>
      {publish && <Button variant="primary" icon={Globe} busy={isBusy} {...publish} />}
    </>
  );
}
