import { StackActions, useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BACK_TO_SONGS } from '../../navigation/actions.ts';
import type { SongState } from '../../sync/types.ts';
import { Header } from '../../ui/Header.tsx';
import { EmptyState } from '../../ui/states/EmptyState.tsx';
import { LoadingState } from '../../ui/states/LoadingState.tsx';
import { showToast } from '../../ui/toast.tsx';

const CLOSE_SCREENS_ABOVE = StackActions.popTo('SongEditor', undefined, { merge: true });

interface Props {
  status: Exclude<SongState['status'], 'ready'>;
  onRetry: () => void;
}

export function SongUnavailable({ status, onRetry }: Props): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();

  useEffect(() => {
    if (status === 'denied') navigation.dispatch(CLOSE_SCREENS_ABOVE);

    if (status === 'deleted') {
      showToast(t('deleted'));
      navigation.dispatch(BACK_TO_SONGS);
    }
  }, [status, navigation, t]);

  return (
    <>
      <Header title="" />
      {status === 'loading' && <LoadingState message={t('opening')} />}
      {status === 'unreachable' && (
        <EmptyState
          icon={CloudOff}
          title={t('unreachable.title')}
          message={t('unreachable.message')}
          action={{ label: t('common:retry'), onPress: onRetry, testID: 'retry' }}
        />
      )}
      {status === 'denied' && (
        <EmptyState
          icon={Lock}
          title={t('denied.title')}
          message={t('denied.message')}
          action={{ label: t('denied.back'), onPress: () => navigation.dispatch(BACK_TO_SONGS) }}
          testID="access-denied"
        />
      )}
    </>
  );
}
