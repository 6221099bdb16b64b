import { StackActions, useNavigation } from '@react-navigation/native';
import type { RemixCredit } from '@stepjam/core/api/songs';
import GitFork from 'lucide-react-native/icons/git-fork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';

export function RemixCreditRow({ original }: { original: RemixCredit }): ReactNode {
  const { t } = useTranslation(['songSettings', 'common']);
  const navigation = useNavigation();
  const { songId, title, creator } = original;
  const name = creator ? creator.displayName || t('common:unnamedUser') : t('common:deletedUser');

  const open = (): void => navigation.dispatch(StackActions.push('SongEditor', { songId }));

  return (
    <RowGroup>
      <ListRow
        icon={GitFork}
        title={t('remix.of', { title })}
        subtitle={t('remix.by', { name })}
        chevron={songId !== null}
        onPress={songId === null ? undefined : open}
      />
    </RowGroup>
  );
}
