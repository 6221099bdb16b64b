import type { Participant } from '@stepjam/core/api/songs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../account/useAccount.ts';
import { orThrow } from '../../api/orThrow.ts';
import { listParticipants } from '../../api/songAccess.ts';

export function useParticipants(songId: string): UseQueryResult<Participant[]> {
  const { http } = useAccount();

  return useQuery({
    queryKey: ['participants', songId],
    queryFn: () => orThrow(listParticipants(http, songId)),
  });
}
