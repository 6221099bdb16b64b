import { HEARTBEAT_INTERVAL_MS } from '@stepjam/core/api/socket';
import { Gauge, type Registry } from 'prom-client';

import type { Sessions } from '../../auth/sessions.ts';
import type { Bus } from '../../db/bus.ts';
import type { Database } from '../../db/database.ts';
import type { Logger } from '../../monitoring/logger.ts';
import type { AccessChanges } from '../../songs/accessChanges.ts';
import { createAccessWatch, type AccessWatch } from './accessWatch.ts';
import { createBroadcaster, type Broadcaster } from './broadcaster.ts';
import { PRESENCE_REFRESH_MS, createPresenceTracker, type PresenceTracker } from './presence.ts';
import { createRooms, type Rooms } from './rooms.ts';

const ACCESS_CHECK_MS = 30_000;

/** All that this process does for its open sockets. */
export interface Live {
  rooms: Rooms;
  broadcaster: Broadcaster;
  presence: PresenceTracker;
  accessWatch: AccessWatch;
  stop(): void;
}

interface LiveDependencies {
  database: Database;
  bus: Bus;
  logger: Logger;
  metrics: Registry;
  sessions: Sessions;
  accessChanges: AccessChanges;
}

export function createLive(dependencies: LiveDependencies): Live {
  const { bus, logger, metrics } = dependencies;
  const rooms = createRooms();
  const presence = createPresenceTracker(bus, rooms);
  const accessWatch = createAccessWatch({ ...dependencies, rooms, presence });
  const broadcaster = createBroadcaster({ ...dependencies, rooms, accessWatch });

  function warn(error: unknown): void {
    logger.warn({ err: error }, 'Could not bring the open sockets up to date');
  }

  // A message between processes can be lost, so each kind has a round that makes up for it.
  const rounds = [
    { everyMs: ACCESS_CHECK_MS, run: () => void accessWatch.confirm(rooms.members()).catch(warn) },
    { everyMs: HEARTBEAT_INTERVAL_MS, run: () => void broadcaster.catchUpAll().catch(warn) },
    { everyMs: PRESENCE_REFRESH_MS, run: presence.refresh },
  ];
  const timers = rounds.map(({ run, everyMs }) => setInterval(run, everyMs));
  bus.onReconnect(() => rounds.forEach(({ run }) => run()));

  new Gauge({
    name: 'stepjam_open_sockets',
    help: 'Sockets open on this process',
    registers: [metrics],
    collect(): void {
      this.set(rooms.members().length);
    },
  });

  return { rooms, broadcaster, presence, accessWatch, stop: () => timers.forEach(clearInterval) };
}
