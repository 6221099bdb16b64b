import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { sendMagicLink } from '../../api/auth.ts';
import { Banner } from '../../ui/Banner.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

export function ConfirmAddressBanner(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { http, user } = useAccount();
  const showFailure = useFailureToast();

  function sendLink(): void {
    const { email } = user;
    void sendMagicLink(http, { email }).match(
      () => navigation.navigate('EnterCode', { email }),
      showFailure,
    );
  }

  return (
    <Banner
      message={t('unconfirmed.message')}
      action={{ label: t('unconfirmed.action'), onPress: sendLink }}
    />
  );
}
