import {
  acceptInvitationReplySchema,
  acceptInvitationRequestSchema,
  invitationLinkSchema,
  invitationListSchema,
  invitationSchema,
  inviteRequestSchema,
} from '@stepjam/core/api/invitations';
import { invitationLinkPath } from '@stepjam/core/api/links';
import { songParamsSchema } from '@stepjam/core/api/songs';
import { idSchema } from '@stepjam/core/song';

import { createAttemptLimit } from '../auth/limits.ts';
import { hashToken } from '../auth/tokens.ts';
import type { Database } from '../db/database.ts';
import { callerOf } from '../http/authentication.ts';
import type { App } from '../http/createHttpApp.ts';
import type { RateLimits } from '../http/rateLimits.ts';
import { enqueue } from '../jobs/job.ts';
import { requireAccess } from '../songs/access.ts';
import type { AccessChanges } from '../songs/accessChanges.ts';
import { acceptInvitation } from './acceptInvitation.ts';
import {
  createInvitationToken,
  insertInvitation,
  listInvitations,
  refuseParticipant,
  revokeInvitation,
} from './invitations.ts';
import { MAIL_INVITATION } from './jobs.ts';

const invitationParamsSchema = songParamsSchema.extend({ invitationId: idSchema });

interface InvitationDependencies {
  settings: { publicUrl: string };
  database: Database;
  rateLimits: RateLimits;
  accessChanges: AccessChanges;
}

export function registerInvitationRoutes(
  app: App,
  { settings, database, rateLimits, accessChanges }: InvitationDependencies,
): void {
  const limitInvitations = createAttemptLimit(rateLimits, 'invitation');

  app.get(
    '/songs/:id/invitations',
    {
      schema: {
        summary: 'List pending invitations',
        params: songParamsSchema,
        response: { 200: invitationListSchema },
      },
    },
    async (request) => ({
      invitations: await database.asUser(callerOf(request).userId, (tx) =>
        listInvitations(tx, request.params.id),
      ),
    }),
  );

  app.post(
    '/songs/:id/invitations',
    {
      schema: {
        summary: 'Invite someone by e-mail',
        params: songParamsSchema,
        body: inviteRequestSchema,
        response: { 200: invitationSchema },
      },
    },
    async (request) => {
      const inviterId = callerOf(request).userId;
      const songId = request.params.id;
      const { email } = request.body;

      // First of all, so that only the creator can learn whether an address takes part.
      await database.asUser(inviterId, (tx) => requireAccess(tx, songId, 'manage'));
      await limitInvitations(request, email);
      await refuseParticipant(database.asOwner, songId, email);

      return database.asUser(inviterId, async (tx) => {
        const invitation = await insertInvitation(tx, { songId, inviterId, email });
        await enqueue(tx, MAIL_INVITATION, { invitationId: invitation.id });
        return invitation;
      });
    },
  );

  app.post(
    '/songs/:id/invitation-links',
    {
      schema: {
        summary: 'Make an invitation link to share',
        params: songParamsSchema,
        response: { 200: invitationLinkSchema },
      },
    },
    async (request) => {
      const inviterId = callerOf(request).userId;
      await limitInvitations(request);

      const token = createInvitationToken();
      const invitation = await database.asUser(inviterId, (tx) =>
        insertInvitation(tx, { songId: request.params.id, inviterId, tokenHash: hashToken(token) }),
      );
      return { ...invitation, url: settings.publicUrl + invitationLinkPath(token) };
    },
  );

  app.delete(
    '/songs/:id/invitations/:invitationId',
    { schema: { summary: 'Revoke an invitation', params: invitationParamsSchema } },
    async (request, reply) => {
      const { id, invitationId } = request.params;

      await database.asUser(callerOf(request).userId, (tx) =>
        revokeInvitation(tx, id, invitationId),
      );
      return reply.status(204).send();
    },
  );

  app.post(
    '/invitations/accept',
    {
      schema: {
        summary: 'Join a song with an invitation',
        body: acceptInvitationRequestSchema,
        response: { 200: acceptInvitationReplySchema },
      },
    },
    async (request) => {
      const { userId } = callerOf(request);

      const songId = await acceptInvitation(database, userId, request.body.token);
      await accessChanges.announce({ userId });
      return { songId };
    },
  );
}
