import { fastify, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, type Registry } from 'prom-client';

import type { Database } from '../db/database.ts';
import type { App } from '../http/createHttpApp.ts';

export function collectMetrics(
  app: App,
  { metrics, database }: { metrics: Registry; database: Database },
): void {
  const registers = [metrics];
  collectDefaultMetrics({ register: metrics });

  const durations = new Histogram({
    name: 'stepjam_request_duration_seconds',
    help: 'The time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unknown';
    durations.observe(
      { method: request.method, route, status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  new Gauge({
    name: 'stepjam_database_connections',
    help: "The pool's busy and idle connections, and the requests that wait for one",
    labelNames: ['state'],
    registers,
    collect() {
      const { totalCount, idleCount, waitingCount } = database.pool;
      this.set({ state: 'busy' }, totalCount - idleCount);
      this.set({ state: 'idle' }, idleCount);
      this.set({ state: 'waiting' }, waitingCount);
    },
  });

  new Gauge({
    name: 'stepjam_queued_jobs',
    help: 'Mail and clean-up jobs that are not done yet, across all processes',
    registers,
    async collect() {
      // The other figures matter most when the database is down, so this must not fail them.
      this.set(await countJobs(database).catch(() => NaN));
    },
  });
}

/** A server of its own, so that no rule of the public proxy can expose the figures by mistake. */
export function createMetricsApp(metrics: Registry): FastifyInstance {
  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
}

async function countJobs({ asOwner }: Database): Promise<number> {
  const { rows } = await sql<{ count: string }>`select count(*) from graphile_worker.jobs`.execute(
    asOwner,
  );
  return Number(rows[0]?.count);
}
