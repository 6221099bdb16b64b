import { logOut } from '../api/auth.ts';
import { useAccount } from './useAccount.ts';
import { useSession } from './useSession.ts';

/** Leaves nothing of the account on this phone. It works offline too. */
export function useSignOut(): () => void {
  const account = useAccount();
  const session = useSession();

  return () => {
    account.erase();
    session.end();
    void logOut(account.http);
  };
}
