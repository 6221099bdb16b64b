import type { SignInReply } from '@stepjam/core/api/auth';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../../account/useSession.ts';
import { logOut } from '../../api/auth.ts';
import { showToast } from '../../ui/toast.tsx';
import { useSignInHttp } from './useSignInHttp.ts';

/** Takes up the sign-in that a link or a code has earned, and retires the one before it. */
export function useCompleteSignIn(): (reply: SignInReply) => void {
  const { t } = useTranslation('signIn');
  const session = useSession();
  const { signIn: previous } = useSessionState();
  const http = useSignInHttp();

  return (reply) => {
    session.begin(reply);

    if (previous) void logOut(http);
    if (previous?.user.id === reply.user.id) showToast(t('link.confirmed'), { tone: 'success' });
  };
}
