import { z } from 'zod';

import { idSchema, patternNumberSchema } from '../song/index.ts';
import { versionSchema } from './songs.ts';
import { loggedEditSchema } from './sync.ts';

export const SOCKET_ERROR_CODES = ['socket_limit'] as const;

export const HEARTBEAT_INTERVAL_MS = 5000;

/** Why the server closed `/ws/songs/:id`. After any other code, reconnect and catch up. */
export const CLOSE_CODES = {
  badMessage: 4400,
  signedOut: 4401,
  /** Someone removed from a public song may connect again, to watch. */
  accessLost: 4403,
  songDeleted: 4404,
  overLimit: 4429,
} as const;

/** The pattern and track that a person has open. */
const placeSchema = z.object({
  pattern: patternNumberSchema.nullable(),
  samplerId: idSchema.nullable(),
});
export type Place = z.infer<typeof placeSchema>;

/** All that a phone sends. */
export const clientMessageSchema = z.object({
  type: z.literal('presence'),
  pattern: placeSchema.shape.pattern.default(null),
  samplerId: placeSchema.shape.samplerId.default(null),
});
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const presenceSchema = placeSchema.extend({ userId: idSchema, displayName: z.string() });
export type Presence = z.infer<typeof presenceSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  loggedEditSchema.extend({ type: z.literal('change'), songId: idSchema }),
  /** Sent on opening, every five seconds, and in place of an edit too large for the socket. */
  z.object({ type: z.literal('heartbeat'), version: versionSchema }),
  /** Everyone who is online, the receiver included, once each. */
  z.object({ type: z.literal('presence'), users: z.array(presenceSchema) }),
  /** The visibility, the creator or the participants may have changed: read them again. */
  z.object({ type: z.literal('details') }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
