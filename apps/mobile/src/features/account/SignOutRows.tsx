import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { useSignOut } from '../../account/useSignOut.ts';
import { logOutEverywhere } from '../../api/auth.ts';
import { useUnsentCount } from '../../studio/useUnsentCount.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { usePrompts } from '../../ui/prompts/PromptHost.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

export function SignOutRows(): ReactNode {
  const { t } = useTranslation('account');
  const { http } = useAccount();
  const { confirm } = usePrompts();
  const signOut = useSignOut();
  const showFailure = useFailureToast();
  const unsentCount = useUnsentCount();
  const unsentWarning = unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : null;

  function signOutHere(): void {
    if (unsentWarning === null) return signOut();

    confirm({
      title: t('signOut.unsentTitle'),
      message: unsentWarning,
      confirmLabel: t('signOut.anyway'),
      cancelLabel: t('signOut.stay'),
      destructive: true,
      onConfirm: signOut,
    });
  }

  function signOutEverywhere(): void {
    confirm({
      title: t('signOutEverywhere.title'),
      message: unsentWarning ?? t('signOutEverywhere.message'),
      confirmLabel: t('signOutEverywhere.confirm'),
      cancelLabel: t('signOut.stay'),
      destructive: true,
      onConfirm: () => void logOutEverywhere(http).match(signOut, showFailure),
    });
  }

  return (
    <>
      <ListRow icon={LogOut} title={t('signOut.label')} testID="sign-out" onPress={signOutHere} />
      <ListRow
        icon={MonitorSmartphone}
        title={t('signOutEverywhere.label')}
        onPress={signOutEverywhere}
      />
    </>
  );
}
