import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '../../api/failure.ts';
import { failureOf } from '../../api/orThrow.ts';
import { useFailureMessage } from '../../i18n/useFailureMessage.ts';
import { EmptyState } from './EmptyState.tsx';

interface Props {
  error: ApiFailure | Error;
  onRetry: () => void;
}

/** Stands in for content that could not be loaded, offline or otherwise. */
export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const reason = useFailureMessage()(error);
  const retry = { label: t('retry'), onPress: onRetry, testID: 'retry' };

  if (failureOf(error)?.kind === 'no_answer') {
    return (
      <EmptyState
        icon={CloudOff}
        title={reason}
        message={t('failure.checkConnection')}
        action={retry}
      />
    );
  }

  return (
    <EmptyState icon={CircleAlert} title={t('failure.title')} message={reason} action={retry} />
  );
}
