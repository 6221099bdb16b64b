import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from '../ui/Screen.tsx';
import { EmptyState } from '../ui/states/EmptyState.tsx';

/** Starting again builds the account anew from what the phone has stored, its outbox included. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon={Disc3}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
