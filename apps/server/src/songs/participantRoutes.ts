import {
  participantParamsSchema,
  participantsReplySchema,
  songParamsSchema,
  type Participant,
} from '@stepjam/core/api/songs';
import { sql } from 'kysely';

import type { Database, Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import { lockSong, requireAccess } from './access.ts';
import type { AccessChanges } from './accessChanges.ts';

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
    (request) =>
      database.asUser(callerOf(request).userId, async (tx) => {
        await requireAccess(tx, request.params.id, 'read');
        return { participants: await listParticipants(tx, request.params.id) };
      }),
  );

  app.delete(
    '/songs/:id/participants/:userId',
    { schema: { summary: 'Remove a participant, or leave', params: participantParamsSchema } },
    async (request, reply) => {
      const caller = callerOf(request);
      const { id: songId, userId } = request.params;

      await database.asUser(caller.userId, (tx) =>
        userId === caller.userId ? leave(tx, songId, userId) : remove(tx, songId, userId),
      );
      await accessChanges.announce({ songId });
      return reply.status(204).send();
    },
  );
}

async function listParticipants(tx: Tx, songId: string): Promise<Participant[]> {
  const rows = await tx
    .selectFrom('participants')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'role', 'isInvited', 'joinedAt'])
    .where('songId', '=', songId)
    .orderBy('role')
    .orderBy('joinedAt')
    .execute();

  return rows.map(({ isInvited, joinedAt, ...participant }) => ({
    ...participant,
    joinedByEditing: participant.role === 'editor' && !isInvited,
    joinedAt: joinedAt.toISOString(),
  }));
}

async function leave(tx: Tx, songId: string, userId: string): Promise<void> {
  const standing = await lockSong(tx, songId, 'participate');
  if (standing === 'creator') {
    throw new ApiError(403, 'forbidden', 'The creator cannot leave a song, only delete it.');
  }

  await deleteParticipant(tx, songId, userId);
}

/** It holds for someone who has left already, or a vandal could leave to avoid it. */
async function remove(tx: Tx, songId: string, userId: string): Promise<void> {
  await lockSong(tx, songId, 'manage');
  await deleteParticipant(tx, songId, userId);

  await sql`
    insert into removals (song_id, user_id)
    select ${songId}, id from users where id = ${userId}
    on conflict (song_id, user_id) do update set removed_at = now()
  `.execute(tx);
}

async function deleteParticipant(tx: Tx, songId: string, userId: string): Promise<void> {
  await tx
    .deleteFrom('participants')
    .where('songId', '=', songId)
    .where('userId', '=', userId)
    .execute();
}
