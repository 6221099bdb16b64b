import { z } from 'zod';

import { emailSchema } from './auth.ts';

export const INVITATION_ERROR_CODES = [
  'cannot_invite_self',
  'already_participant',
  'already_invited',
  'too_many_invitations',
  'invitation_not_found',
  'invitation_used',
  'invitation_revoked',
  'invitation_expired',
] as const;

export const INVITATION_LIFETIME_DAYS = 14;
export const MAX_PENDING_INVITATIONS = 20;
export const INVITATION_TOKEN_LENGTH = 16;

/** Crockford's base 32, which leaves out the letters that look like digits. */
export const INVITATION_TOKEN_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** The token of an invitation's link is also its code, so it is read as people type it. */
export const invitationTokenSchema = z
  .string()
  .overwrite((typed) =>
    typed.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'),
  )
  .min(1);

export const invitationSchema = z.object({
  id: z.uuid(),
  songId: z.uuid(),
  /** Null for a link that the creator shared. */
  email: z.string().nullable(),
  status: z.enum(['pending', 'accepted', 'revoked', 'expired']),
  createdAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** `GET /songs/:id/invitations`: the pending ones, newest first. */
export const invitationListSchema = z.object({ invitations: z.array(invitationSchema) });

/** `POST /songs/:id/invitations` */
export const inviteRequestSchema = z.object({ email: emailSchema });

/** The reply to `POST /songs/:id/invitation-links`, and the only time that the link is told. */
export const invitationLinkSchema = invitationSchema.extend({ url: z.string() });
export type InvitationLink = z.infer<typeof invitationLinkSchema>;

/** `POST /invitations/accept` */
export const acceptInvitationRequestSchema = z.object({ token: invitationTokenSchema });
export const acceptInvitationReplySchema = z.object({ songId: z.uuid() });
