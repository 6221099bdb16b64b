import type { UpdateAccountRequest } from '@stepjam/core/api/auth';
import type { ResultAsync } from 'neverthrow';

import { updateAccount } from '../api/auth.ts';
import type { ApiFailure } from '../api/failure.ts';
import { useAccount } from './useAccount.ts';
import { useSession } from './useSession.ts';

export function useUpdateAccount(): (
  fields: UpdateAccountRequest,
) => ResultAsync<void, ApiFailure> {
  const { http } = useAccount();
  const session = useSession();

  return (fields) => updateAccount(http, fields).map(session.updateUser);
}
