import type { mixer as en } from '../en/mixer.ts';

export const mixer: typeof en = {};
