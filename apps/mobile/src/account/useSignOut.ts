import { useServices } from '../services/useServices.ts';
import { sendSignOut } from './signOuts.ts';
import { useAccount } from './useAccount.ts';
import { useSession } from './useSession.ts';

/** Leaves nothing of the account on this phone. It works offline too. */
export function useSignOut(): () => void {
  const services = useServices();
  const account = useAccount();
  const session = useSession();

  return () => {
    account.erase();
    session.end();
    sendSignOut(services, account.token);
  };
}
