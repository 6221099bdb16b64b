import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';

import type { Logger } from '../monitoring/logger.ts';
import type { Job } from './job.ts';

/** Enough that a sign-in mail does not wait behind long clean-ups. */
const CONCURRENT_JOBS = 4;

/** Runs queued and recurring jobs until stopped. Any number of processes may each run one. */
export function startWorker(jobs: Job[], pool: Pool, logger: Logger): Promise<Runner> {
  const taskList: TaskList = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(payload)]),
  );
  const schedule = jobs.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : []));

  return run({
    pgPool: pool,
    taskList,
    parsedCronItems: parseCronItems(schedule),
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level: string, message, meta) => {
      if (level === 'error') logger.error({ err: meta?.error }, message);
      else logger.debug(message);
    }),
  });
}
