import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useLayoutEffect, useMemo, useState } from 'react';

import { getAccount, updateAccount } from '../api/auth.ts';
import { useServices } from '../services/useServices.ts';
import { createAccount } from './createAccount.ts';
import type { SignIn } from './session.ts';
import { AccountContext } from './useAccount.ts';
import { useSession } from './useSession.ts';

/** Key it by the token, so that every sign-in gets an account of its own. */
export function AccountProvider({
  signIn,
  children,
}: {
  signIn: SignIn;
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const session = useSession();
  const [account] = useState(() => createAccount(services, session, signIn));
  const value = useMemo(() => ({ ...account, user: signIn.user }), [account, signIn.user]);

  // A layout effect, so that the account is running before any screen's effect uses it.
  useLayoutEffect(() => account.start(), [account]);

  // The name or the language may have been changed on another phone.
  useEffect(() => {
    const before = session.store.getState();

    void getAccount(account.http).map((user) => {
      // A slow reply must not undo a change that was made here in the meantime.
      if (session.store.getState() === before) session.updateUser(user);
    });
  }, [account, session]);

  const unsentLanguage = signIn.isLanguageUnsent ? signIn.user.language : null;
  useEffect(() => {
    if (unsentLanguage === null) return undefined;

    const send = (): void =>
      void updateAccount(account.http, { language: unsentLanguage }).map(session.updateUser);

    send();
    return services.appSignals.subscribe(send);
  }, [account, session, services, unsentLanguage]);

  return (
    <AccountContext value={value}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
