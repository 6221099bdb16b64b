import { presenceSchema, type Presence } from '@stepjam/core/api/socket';
import { z } from 'zod';

import type { Bus } from '../../db/bus.ts';
import { encode } from './connection.ts';
import type { Member, Room, Rooms } from './rooms.ts';

export const PRESENCE_REFRESH_MS = 30_000;
/** The sockets of a process that has died are never said to leave, so they have to lapse. */
const LAPSE_AFTER_MS = 2.5 * PRESENCE_REFRESH_MS;
/** A crowd that arrives together costs one message a socket, not one for each arrival. */
const GATHER_MS = 25;
const MAX_PEOPLE_SHOWN = 50;

const sightingSchema = z.object({
  songId: z.string(),
  memberId: z.string(),
  /** Null once the socket has closed. */
  presence: presenceSchema.nullable(),
  /** Its process has only now opened this song, and asks who is there. */
  isFirst: z.boolean(),
});
type Sighting = z.infer<typeof sightingSchema>;

/** Who has a song open, on this process or any other. */
interface Attendance {
  seen: Map<string, { presence: Presence; atMs: number }>;
  isSendDue: boolean;
}

export interface PresenceTracker {
  /** Call it when a member has joined, moved, been renamed or left. */
  update(member: Member): void;
  /** Tells the other processes of every member again, and drops theirs that have lapsed. */
  refresh(): void;
}

export function createPresenceTracker(bus: Bus, rooms: Rooms): PresenceTracker {
  const sightings = bus.channel('presence', sightingSchema);
  const attendances = new WeakMap<Room, Attendance>();
  const lastSent = new WeakMap<Member, string>();

  function record(room: Room, { memberId, presence }: Sighting): void {
    const attendance = attendances.get(room) ?? { seen: new Map(), isSendDue: false };
    attendances.set(room, attendance);

    if (presence) attendance.seen.set(memberId, { presence, atMs: Date.now() });
    else attendance.seen.delete(memberId);

    if (!attendance.isSendDue) setTimeout(send, GATHER_MS, room, attendance);
    attendance.isSendDue = true;
  }

  function send(room: Room, attendance: Attendance): void {
    attendance.isSendDue = false;
    dropLapsed(attendance);

    const message = encode({ type: 'presence', users: peopleIn(attendance) });
    for (const member of room.members) {
      if (lastSent.get(member) !== message) member.connection.send(message);
      lastSent.set(member, message);
    }
  }

  function update(member: Member): void {
    const { id: memberId, songId, userId, displayName, place } = member;
    const room = rooms.find(songId);
    const presence = room?.members.has(member) ? { userId, displayName, ...place } : null;
    const isFirst = room !== undefined && !attendances.has(room);

    const sighting = { songId, memberId, presence, isFirst };
    if (room) record(room, sighting);
    void sightings.publish(sighting);
  }

  sightings.subscribe((sighting) => {
    const room = rooms.find(sighting.songId);
    if (!room) return;

    record(room, sighting);
    if (sighting.isFirst) room.members.forEach(update);
  });

  return { update, refresh: () => rooms.members().forEach(update) };
}

function dropLapsed({ seen }: Attendance): void {
  for (const [memberId, { atMs }] of seen) {
    if (Date.now() - atMs > LAPSE_AFTER_MS) seen.delete(memberId);
  }
}

/** Someone with several sockets is shown where their newest one is. */
function peopleIn({ seen }: Attendance): Presence[] {
  const byUser = new Map([...seen.values()].map(({ presence }) => [presence.userId, presence]));
  return [...byUser.values()].slice(0, MAX_PEOPLE_SHOWN);
}
