import { sql } from 'kysely';

import type { Database, Tx } from '../db/database.ts';
import type { Job } from '../jobs/job.ts';

/** Nothing is dropped by count alone, so no flood can push out what is needed to undo it. */
const KEEP_ALL_DAYS = 30;
const KEEP_DAILY_DAYS = 365;
const KEEP_LAST_EDITS = 500;

const IS_OLD = sql`created_at < now() - make_interval(days => ${KEEP_ALL_DAYS})`;
const IS_KEPT_MONTHLY = sql`created_at < now() - make_interval(days => ${KEEP_DAILY_DAYS})`;
const IS_DUE = sql`reason <> 'named'
  and (thinnings = 0 and ${IS_OLD} or thinnings = 1 and ${IS_KEPT_MONTHLY})`;

export function createHistoryJobs({ database }: { database: Database }): Job[] {
  return [
    { name: 'prune-edits', cron: '20 3 * * *', run: () => pruneEdits(database) },
    { name: 'thin-versions', cron: '30 3 * * *', run: () => thinVersions(database) },
  ];
}

export async function pruneEdits({ asOwner }: Database): Promise<void> {
  await sql`
    delete from edits
    using songs
    where songs.id = edits.song_id
      and songs.version > ${KEEP_LAST_EDITS}
      and edits.version <= songs.version - ${KEEP_LAST_EDITS}
      and edits.created_at < now() - make_interval(days => ${KEEP_ALL_DAYS})
  `.execute(asOwner);
}

/** Looks only at the songs with a version that has come of age since the job last ran. */
export function thinVersions({ asOwner }: Database): Promise<void> {
  return asOwner.transaction().execute(async (tx) => {
    await deleteSurplusVersions(tx);
    await sql`
      update song_versions set thinnings = case when ${IS_KEPT_MONTHLY} then 2 else 1 end
      where ${IS_DUE}
    `.execute(tx);
  });
}

/**
 * Of the older automatic versions of a day, and after a year those of a month, two stay: the first,
 * and the last that ends with work by the creator or someone they invited. A stranger's edits can
 * displace neither.
 */
async function deleteSurplusVersions(tx: Tx): Promise<void> {
  await sql`
    with old as (
      select versions.id, versions.song_id, versions.created_at,
        coalesce(role = 'creator' or is_invited, false) as is_trusted,
        case when ${IS_KEPT_MONTHLY}
          then date_trunc('month', versions.created_at, 'UTC')
          else date_trunc('day', versions.created_at, 'UTC')
        end as period
      from song_versions as versions
      left join participants
        on participants.song_id = versions.song_id and participants.user_id = last_editor_id
      where reason <> 'named' and ${IS_OLD}
        and versions.song_id = any(array(select song_id from song_versions where ${IS_DUE}))
    ),
    ranked as (
      select id,
        row_number() over (of_period order by created_at) as by_age,
        row_number() over (of_period order by is_trusted desc, created_at desc) as by_trust
      from old
      window of_period as (partition by song_id, period)
    )
    delete from song_versions where id in (select id from ranked where by_age > 1 and by_trust > 1)
  `.execute(tx);
}
