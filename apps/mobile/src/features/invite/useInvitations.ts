import type { Invitation } from '@stepjam/core/api/invitations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../account/useAccount.ts';
import { listInvitations } from '../../api/invitations.ts';
import { orThrow } from '../../api/orThrow.ts';

export function useInvitations(songId: string): UseQueryResult<Invitation[]> {
  const { http } = useAccount();

  return useQuery({
    queryKey: ['invitations', songId],
    queryFn: () => orThrow(listInvitations(http, songId)),
  });
}
