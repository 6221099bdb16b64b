import type { LoggedEdit } from '@stepjam/core/api/sync';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Bus } from '../../db/bus.ts';
import type { Database } from '../../db/database.ts';
import type { Logger } from '../../monitoring/logger.ts';
import { countChanges } from '../countChanges.ts';
import { readEditsBetween } from '../editLog.ts';
import type { AccessWatch } from './accessWatch.ts';
import { encode } from './connection.ts';
import type { Room, Rooms } from './rooms.ts';

/** More than this at once could fill a socket's buffer, so only the new version is announced. */
const MAX_BROADCAST_CHANGES = 1500;

const newVersionSchema = z.object({ songId: z.string(), version: z.number() });

/** Gets each committed edit to every socket of its song, in order, on every server process. */
export interface Broadcaster {
  broadcast(songId: string, edits: LoggedEdit[]): void;
  /** Finds edits that nobody announced, as when a process dies just after a commit. */
  catchUpAll(): Promise<void>;
}

interface BroadcasterDependencies {
  database: Database;
  bus: Bus;
  logger: Logger;
  rooms: Rooms;
  accessWatch: AccessWatch;
}

export function createBroadcaster(dependencies: BroadcasterDependencies): Broadcaster {
  const { database, bus, logger, rooms, accessWatch } = dependencies;
  const newVersions = bus.channel('new-version', newVersionSchema);
  /** The rooms that are reading the log, with the version that each has to reach. */
  const targets = new Map<Room, number>();

  async function catchUp(room: Room, version: number): Promise<void> {
    const earlierTarget = targets.get(room);
    targets.set(room, Math.max(version, earlierTarget ?? 0));
    if (earlierTarget !== undefined) return;

    try {
      for (let target = version; room.version < target; target = targets.get(room) ?? target) {
        // Word of a removal on another process may come later than the edits made after it.
        const [edits] = await Promise.all([
          readEditsBetween(database.asOwner, room.songId, room.version, target),
          accessWatch.confirm([...room.members]),
        ]);

        if (edits) sendEdits(room, edits);
        else sendVersion(room, target);
      }
    } catch (error) {
      logger.warn({ err: error }, 'Could not read the edits that a room has missed');
    } finally {
      targets.delete(room);
    }
  }

  newVersions.subscribe(({ songId, version }) => {
    const room = rooms.find(songId);
    if (room) void catchUp(room, version);
  });

  return {
    broadcast(songId, edits) {
      const version = edits.at(-1)?.version;
      if (version === undefined) return;

      const room = rooms.find(songId);
      if (room?.version === version - edits.length) sendEdits(room, edits);
      else if (room) void catchUp(room, version);

      void newVersions.publish({ songId, version });
    },

    async catchUpAll() {
      const songIds = rooms.all().map(({ songId }) => songId);
      if (songIds.length === 0) return;

      const songs = await database.asOwner
        .selectFrom('songs')
        .select(['id', 'version'])
        .where('id', '=', sql<string>`any(${songIds})`)
        .execute();

      for (const { id, version } of songs) {
        const room = rooms.find(id);
        if (room && room.version < version) await catchUp(room, version);
      }
    },
  };
}

function sendEdits(room: Room, edits: LoggedEdit[]): void {
  const unsent = edits.filter(({ version }) => version > room.version);
  if (countChanges(unsent) > MAX_BROADCAST_CHANGES) {
    sendVersion(room, room.version + unsent.length);
    return;
  }

  for (const edit of unsent) {
    const message = encode({ type: 'change', songId: room.songId, ...edit });
    for (const { connection, joinedAtVersion } of room.members) {
      if (edit.version > joinedAtVersion) connection.send(message);
    }
    room.version = edit.version;
  }
}

function sendVersion(room: Room, version: number): void {
  room.version = Math.max(room.version, version);

  const message = encode({ type: 'heartbeat', version: room.version });
  for (const { connection } of room.members) connection.send(message);
}
