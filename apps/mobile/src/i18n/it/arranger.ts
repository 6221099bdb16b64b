import type { arranger as en } from '../en/arranger.ts';

export const arranger: typeof en = {};
