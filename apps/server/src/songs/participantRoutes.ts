import {
  participantParamsSchema,
  participantsReplySchema,
  songParamsSchema,
} from '@stepjam/core/api/songs';

import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { AccessChanges } from './accessChanges.ts';
import { leaveSong, listParticipants, removeParticipant } from './participants.ts';

interface ParticipantDependencies {
  database: Database;
  accessChanges: AccessChanges;
}

export function registerParticipantRoutes(app: App, dependencies: ParticipantDependencies): void {
  const { database, accessChanges } = dependencies;

  app.get(
    '/songs/:id/participants',
    {
      schema: {
        summary: 'List the people who take part in a song',
        params: songParamsSchema,
        response: { 200: participantsReplySchema },
      },
    },
    async (request) => ({
      participants: await database.asUser(callerOf(request).userId, (tx) =>
        listParticipants(tx, request.params.id),
      ),
    }),
  );

  app.delete(
    '/songs/:id/participants/:userId',
    { schema: { summary: 'Remove a participant, or leave', params: participantParamsSchema } },
    async (request, reply) => {
      const caller = callerOf(request);
      const { id: songId, userId } = request.params;

      await database.asUser(caller.userId, (tx) =>
        userId === caller.userId
          ? leaveSong(tx, songId, userId)
          : removeParticipant(tx, songId, userId),
      );
      await accessChanges.announce({ songId });
      return reply.status(204).send();
    },
  );
}
