import type { Participant } from '@stepjam/core/api/songs';

import type { Http } from '../api/http.ts';
import { orThrow } from '../api/orThrow.ts';
import { listParticipants } from '../api/songAccess.ts';

interface ParticipantsQuery {
  queryKey: string[];
  queryFn: () => Promise<Participant[]>;
}

export function participantsQuery(http: Http, songId: string): ParticipantsQuery {
  return {
    queryKey: ['participants', songId],
    queryFn: () => orThrow(listParticipants(http, songId)),
  };
}
