import type { signIn as en } from '../en/signIn.ts';

export const signIn: typeof en = {};
