import type { User } from '@stepjam/core/api/auth';
import { createContext } from 'react';

import { useProvided } from '../ui/useProvided.ts';
import type { Account } from './createAccount.ts';

export const AccountContext = createContext<(Account & { user: User }) | null>(null);

export function useAccount(): Account & { user: User } {
  return useProvided(AccountContext, 'AccountProvider');
}
