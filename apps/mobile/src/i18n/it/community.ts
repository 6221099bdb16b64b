import type { community as en } from '../en/community.ts';

export const community: typeof en = {};
