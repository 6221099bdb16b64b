import { buildApp } from './app.ts';
import { migrate } from './db/migrate.ts';
import { closeDependencies, openDependencies, type Dependencies } from './dependencies.ts';
import type { App } from './http/createHttpApp.ts';
import { drainOnClose } from './http/drainOnClose.ts';
import { startWorker } from './jobs/startWorker.ts';
import { createProgressBar } from './library/progressBar.ts';
import { seedLibrary } from './library/seedLibrary.ts';
import type { Logger } from './monitoring/logger.ts';
import { collectMetrics, createMetricsApp } from './monitoring/metrics.ts';
import type { Settings } from './settings.ts';

const DRAIN_TIMEOUT_MS = 10_000;

export interface Server {
  app: App;
  dependencies: Dependencies;
  listen(): Promise<void>;
  /** Lets the requests and jobs under way finish, then closes every connection. */
  close(): Promise<void>;
}

/** The life of one server process: migrate, seed, run jobs, listen, and close in reverse. */
export async function createServer(settings: Settings, logger: Logger): Promise<Server> {
  await migrate(settings.databaseUrl, logger);

  const dependencies = await openDependencies(settings, logger);
  const { database, storage, metrics } = dependencies;
  await seedLibrary({
    db: database.asOwner,
    storage,
    onProgress: createProgressBar(process.stderr),
  });

  const { app, jobs } = await buildApp(dependencies);
  drainOnClose(app, DRAIN_TIMEOUT_MS);
  const worker = await startWorker(jobs, database.pool, logger);

  const metricsApp = createMetricsApp(metrics);
  if (settings.metrics) collectMetrics(app, dependencies);

  return {
    app,
    dependencies,

    async listen() {
      if (settings.metrics) await metricsApp.listen(settings.metrics);
      await app.listen({ host: settings.host, port: settings.port });
    },

    async close() {
      await Promise.all([app.close(), metricsApp.close(), worker.stop()]);
      await closeDependencies(dependencies);
    },
  };
}
