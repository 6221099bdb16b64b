import { Registry } from 'prom-client';

import { createSessions, type Sessions } from './auth/sessions.ts';
import { connectBus, type Bus } from './db/bus.ts';
import { createDatabase, type Database } from './db/database.ts';
import { createRateLimits, type RateLimits } from './http/rateLimits.ts';
import type { Logger } from './monitoring/logger.ts';
import type { Settings } from './settings.ts';

/** The parts that features share. Each feature names the ones it needs. */
export interface Dependencies {
  settings: Settings;
  logger: Logger;
  metrics: Registry;
  database: Database;
  bus: Bus;
  sessions: Sessions;
  rateLimits: RateLimits;
}

export async function openDependencies(settings: Settings, logger: Logger): Promise<Dependencies> {
  const bus = await connectBus(settings.databaseUrl, logger);
  const database = createDatabase(settings.databaseUrl, settings.databasePoolSize, logger);

  return {
    settings,
    logger,
    metrics: new Registry(),
    database,
    bus,
    sessions: createSessions(database, bus),
    rateLimits: createRateLimits(database.pool, settings.rateLimitMultiplier),
  };
}

export async function closeDependencies({ bus, database }: Dependencies): Promise<void> {
  await bus.close();
  await database.close();
}
