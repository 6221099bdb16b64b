import type { Participant } from '@stepjam/core/api/songs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../account/useAccount.ts';
import { participantsQuery } from './participantsQuery.ts';

export function useParticipants(songId: string): UseQueryResult<Participant[]> {
  const { http } = useAccount();

  return useQuery(participantsQuery(http, songId));
}
