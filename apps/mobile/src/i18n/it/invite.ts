import type { invite as en } from '../en/invite.ts';

export const invite: typeof en = {};
