import { StackActions, useNavigation } from '@react-navigation/native';
import type { RemixCredit } from '@stepjam/core/api/songs';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePersonName } from '../../i18n/usePersonName.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';

export function RemixCreditRow({ original }: { original: RemixCredit }): ReactNode {
  const { t } = useTranslation('songSettings');
  const nameOf = usePersonName();
  const navigation = useNavigation();
  const { songId, title, creator } = original;

  const open = (): void => navigation.dispatch(StackActions.push('SongEditor', { songId }));

  return (
    <RowGroup>
      <ListRow
        icon={Shuffle}
        title={t('remix.of', { title })}
        subtitle={t('remix.by', { name: nameOf(creator) })}
        chevron={songId !== null}
        onPress={songId === null ? undefined : open}
      />
    </RowGroup>
  );
}
