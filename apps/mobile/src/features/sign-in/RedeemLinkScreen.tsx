import type { SignInReply } from '@stepjam/core/api/auth';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionState } from '../../account/useSession.ts';
import { redeemMagicLink } from '../../api/auth.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/states/EmptyState.tsx';
import { ErrorState } from '../../ui/states/ErrorState.tsx';
import { LoadingState } from '../../ui/states/LoadingState.tsx';
import { useCompleteSignIn } from './useCompleteSignIn.ts';
import { useSignInHttp } from './useSignInHttp.ts';

/** Where a sign-in link lands, whether or not someone is signed in already. */
export function RedeemLinkScreen({ route }: ScreenProps<'RedeemLink'>): ReactNode {
  const { t } = useTranslation('signIn');

  return (
    <Screen>
      <Header leading="close" title={t('link.title')} />
      <Redemption token={route.params.token} />
    </Screen>
  );
}

function Redemption({ token }: { token: string }): ReactNode {
  const { t } = useTranslation('signIn');
  const completeSignIn = useCompleteSignIn();
  const { signIn } = useSessionState();
  const http = useSignInHttp();
  const { failure, attempt } = useLastFailure();
  const [otherAccount, setOtherAccount] = useState<SignInReply | null>(null);

  function onRedeemed(reply: SignInReply): void {
    // Anyone can send a link, so it must not move this phone to another account unasked.
    if (signIn && signIn.user.id !== reply.user.id) setOtherAccount(reply);
    else completeSignIn(reply);
  }

  function redeem(): void {
    void attempt(redeemMagicLink(http, { token }).map(onRedeemed));
  }

  const redeemOnArrival = useEffectEvent(redeem);
  useEffect(() => redeemOnArrival(), []);

  if (otherAccount) {
    return (
      <EmptyState
        icon={UsersRound}
        title={t('link.otherAccount')}
        message={t('link.otherAccountMessage', {
          theirs: otherAccount.user.email,
          mine: signIn?.user.email,
        })}
        action={{ label: t('link.switch'), onPress: () => completeSignIn(otherAccount) }}
      />
    );
  }

  if (!failure) return <LoadingState message={t('link.signingIn')} />;
  if (failure.isTemporary) return <ErrorState error={failure} onRetry={redeem} />;
  return <EmptyState icon={Link2Off} title={t('link.spent')} message={t('link.spentMessage')} />;
}
