import type { sound as en } from '../en/sound.ts';

export const sound: typeof en = {};
