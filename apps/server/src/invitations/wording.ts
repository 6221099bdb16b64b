import type { Language } from '@stepjam/core/api/auth';
import { INVITATION_LIFETIME_DAYS } from '@stepjam/core/api/invitations';

import type { Wording } from '../mail/letter.ts';
import type { InvitationPreview } from './previewInvitation.ts';

export const INVITATION_WORDING: Record<Language, (invitation: InvitationPreview) => Wording> = {
  en: ({ inviterName, title }) => ({
    subject: `${inviterName || 'Someone'} invited you to “${title}”`,
    body: 'Stepjam is where friends make a beat together, each on their own phone. Join in, and add your part while the loop plays.',
    action: 'Join the song',
    codeHint: 'Or type this invitation code in the app:',
    footnote: `It works once, with any account, for ${INVITATION_LIFETIME_DAYS} days.`,
  }),
  it: ({ inviterName, title }) => ({
    subject: `${inviterName || 'Qualcuno'} ti invita a «${title}»`,
    body: 'Con Stepjam si fa un beat insieme, ognuno dal proprio telefono. Entra e aggiungi la tua parte mentre il loop gira.',
    action: 'Entra nel brano',
    codeHint: 'Oppure scrivi questo codice d’invito nell’app:',
    footnote: `Vale una sola volta, con qualsiasi account, per ${INVITATION_LIFETIME_DAYS} giorni.`,
  }),
};
