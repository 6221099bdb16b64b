import type { music as en } from '../en/music.ts';

export const music: typeof en = {};
