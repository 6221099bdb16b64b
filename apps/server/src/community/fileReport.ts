import type { ReportRequest } from '@stepjam/core/api/community';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';

const TABLES = {
  song: 'songs',
  render: 'publications',
  sample: 'samples',
  person: 'users',
} as const;

export async function fileReport(
  tx: Tx,
  reporterId: string,
  { kind, id, reason, comment }: ReportRequest,
): Promise<void> {
  // The policies hide what the reporter may not see, so a report cannot probe for private things.
  const target = await tx
    .selectFrom(TABLES[kind])
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!target) throw new ApiError(404, 'not_found', `There is no such ${kind}.`);

  const grounds = { reason, comment: comment ?? null };
  await tx
    .insertInto('reports')
    .values({ targetId: id, reporterId, ...grounds })
    .onConflict((conflict) => conflict.columns(['targetId', 'reporterId']).doUpdateSet(grounds))
    .execute();
}
