import type { exportText as en } from '../en/export.ts';

export const exportText: typeof en = {};
