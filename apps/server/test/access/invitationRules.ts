import { accept, createInvitationLink } from '../invitations.ts';
import { CREATOR, SIGNED_IN, type Rule } from './rule.ts';

export const INVITATION_RULES: Rule[] = [
  [
    'GET /songs/:id/invitations',
    CREATOR,
    ({ caller, songId }) => caller.get(`/songs/${songId}/invitations`),
  ],
  [
    'POST /songs/:id/invitations',
    CREATOR,
    ({ caller, songId, bystander }) =>
      caller.post(`/songs/${songId}/invitations`, { email: bystander.email }),
  ],
  [
    'POST /songs/:id/invitation-links',
    CREATOR,
    ({ caller, songId }) => caller.post(`/songs/${songId}/invitation-links`),
  ],
  [
    'DELETE /songs/:id/invitations/:invitationId',
    CREATOR,
    async ({ caller, creator, songId }) => {
      const { id } = await createInvitationLink(creator, songId);
      return caller.delete(`/songs/${songId}/invitations/${id}`);
    },
  ],
  [
    'POST /invitations/accept',
    SIGNED_IN,
    async ({ caller, creator, songId }) => {
      const { token } = await createInvitationLink(creator, songId);
      return accept(caller, token);
    },
  ],
];
