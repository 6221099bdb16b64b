import { Registry } from 'prom-client';

import { createSessions, type Sessions } from './auth/sessions.ts';
import { connectBus, type Bus } from './db/bus.ts';
import { createDatabase, type Database } from './db/database.ts';
import { createRateLimits, type RateLimits } from './http/rateLimits.ts';
import { createMailer, type Mailer } from './mail/mailer.tsx';
import type { Logger } from './monitoring/logger.ts';
import type { Settings } from './settings.ts';
import { createAccessChanges, type AccessChanges } from './songs/accessChanges.ts';
import { createSongCache, type SongCache } from './songs/songCache.ts';
import { createStorage } from './storage/createStorage.ts';
import type { Storage } from './storage/storage.ts';
import { createLive, type Live } from './sync/live/createLive.ts';
import { createSongWriter, type SongWriter } from './sync/write/songWriter.ts';

/** The parts that features share. Each feature names the ones it needs. */
export interface Dependencies {
  settings: Settings;
  logger: Logger;
  metrics: Registry;
  database: Database;
  bus: Bus;
  sessions: Sessions;
  accessChanges: AccessChanges;
  rateLimits: RateLimits;
  mailer: Mailer;
  storage: Storage;
  live: Live;
  songCache: SongCache;
  songWriter: SongWriter;
}

export async function openDependencies(settings: Settings, logger: Logger): Promise<Dependencies> {
  const bus = await connectBus(settings.databaseUrl, logger);
  const database = createDatabase(settings.databaseUrl, settings.databasePoolSize, logger);

  const shared = {
    settings,
    logger,
    metrics: new Registry(),
    database,
    bus,
    sessions: createSessions(database, bus),
    accessChanges: createAccessChanges(bus),
    rateLimits: createRateLimits(database.pool, settings.rateLimitMultiplier),
    mailer: createMailer(settings.smtpUrl, settings.mailFrom, logger),
    storage: createStorage(settings.storage),
    songCache: createSongCache(),
  };

  const live = createLive(shared);
  const songWriter = createSongWriter({ ...shared, broadcaster: live.broadcaster });
  return { ...shared, live, songWriter };
}

export async function closeDependencies({ live, bus, database }: Dependencies): Promise<void> {
  live.stop();
  await bus.close();
  await database.close();
}
