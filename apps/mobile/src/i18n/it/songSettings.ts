import type { songSettings as en } from '../en/songSettings.ts';

export const songSettings: typeof en = {};
