import type { Place } from '@stepjam/core/api/socket';

import type { Standing } from '../../songs/access.ts';
import type { Connection } from './connection.ts';

/** One open socket. A person may have several. */
export interface Member {
  readonly id: string;
  readonly songId: string;
  readonly userId: string;
  readonly sessionId: string;
  /** Earlier edits are not sent, since they may be from a time when the song was private. */
  readonly joinedAtVersion: number;
  readonly connection: Connection;
  standing: Standing;
  displayName: string;
  place: Place;
}

/** The sockets that this process holds for one song. */
export interface Room {
  readonly songId: string;
  readonly members: Set<Member>;
  /** The version that its members were last told of. */
  version: number;
}

export interface Rooms {
  add(member: Member): Room;
  remove(member: Member): void;
  find(songId: string): Room | undefined;
  all(): Room[];
  members(): Member[];
  socketCountOf(userId: string): number;
}

export function createRooms(): Rooms {
  const rooms = new Map<string, Room>();
  const socketCounts = new Map<string, number>();

  function socketCountOf(userId: string): number {
    return socketCounts.get(userId) ?? 0;
  }

  return {
    add(member) {
      const { songId, userId, joinedAtVersion } = member;
      const room = rooms.get(songId) ?? { songId, members: new Set(), version: joinedAtVersion };

      room.members.add(member);
      rooms.set(songId, room);
      socketCounts.set(userId, socketCountOf(userId) + 1);
      return room;
    },

    remove(member) {
      const { songId, userId } = member;
      const room = rooms.get(songId);
      if (!room?.members.delete(member)) return;

      if (room.members.size === 0) rooms.delete(songId);
      if (socketCountOf(userId) === 1) socketCounts.delete(userId);
      else socketCounts.set(userId, socketCountOf(userId) - 1);
    },

    find: (songId) => rooms.get(songId),
    all: () => [...rooms.values()],
    members: () => [...rooms.values()].flatMap((room) => [...room.members]),
    socketCountOf,
  };
}
