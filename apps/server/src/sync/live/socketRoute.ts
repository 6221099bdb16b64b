import { randomUUID } from 'node:crypto';

import { fastifyWebsocket } from '@fastify/websocket';
import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  clientMessageSchema,
  type Place,
} from '@stepjam/core/api/socket';
import { songParamsSchema } from '@stepjam/core/api/songs';
import type { FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';

import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/ApiError.ts';
import { callerOf, unauthenticated, type Caller } from '../../http/authentication.ts';
import type { App } from '../../http/createHttpApp.ts';
import type { RateLimits } from '../../http/rateLimits.ts';
import type { Settings } from '../../settings.ts';
import { requireAccess } from '../../songs/access.ts';
import { createConnection, encode } from './connection.ts';
import type { Live } from './createLive.ts';
import type { Member } from './rooms.ts';

const MAX_MESSAGE_BYTES = 1024;
/** A phone that never acknowledges a close would hold up a shutdown for 30 s. */
const CLOSE_TIMEOUT_MS = 2000;
/** On one server process. A phone holds one for each song that it has open. */
const MAX_SOCKETS_PER_USER = 50;
const MESSAGE_RATE = { points: 200, perSeconds: 10 };
const EXPECTED_MESSAGE = 'Send only {type: "presence", pattern, samplerId}.';

type Admission = Omit<Member, 'id' | 'connection' | 'place'>;

interface SocketDependencies {
  settings: Settings;
  database: Database;
  rateLimits: RateLimits;
  live: Live;
}

export async function registerSocketRoute(
  app: App,
  dependencies: SocketDependencies,
): Promise<void> {
  const { settings, database, rateLimits } = dependencies;
  const { rooms, presence, accessWatch } = dependencies.live;
  const messageLimit = rateLimits.inProcess(MESSAGE_RATE);
  const maxSockets = Math.ceil(MAX_SOCKETS_PER_USER * settings.rateLimitMultiplier);
  const admissions = new WeakMap<FastifyRequest, Admission>();

  function join(socket: WebSocket, request: FastifyRequest, admission: Admission): void {
    const connection = createConnection(socket, request.socket, () => {
      clearInterval(heartbeatTimer);
      rooms.remove(member);
      presence.update(member);
    });

    const place = { pattern: null, samplerId: null };
    const member: Member = { ...admission, id: randomUUID(), connection, place };
    const room = rooms.add(member);

    const beat = (): void => connection.send(encode({ type: 'heartbeat', version: room.version }));
    const heartbeatTimer = setInterval(beat, HEARTBEAT_INTERVAL_MS);
    beat();

    socket.on('message', (data) => void receive(member, data));
    presence.update(member);
    // A loss of access that was announced during the upgrade did not find this socket.
    void accessWatch.check([member]);
  }

  async function receive(member: Member, data: RawData): Promise<void> {
    const place = parsePlace(data);
    if (!place) return member.connection.close(CLOSE_CODES.badMessage, EXPECTED_MESSAGE);

    try {
      await messageLimit.consume(member.id);
    } catch {
      return member.connection.close(CLOSE_CODES.overLimit);
    }

    member.place = place;
    presence.update(member);
  }

  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  await app.register(fastifyWebsocket, {
    options,
    // These are faults of a phone or its link, and the socket is closing by itself.
    errorHandler: (error, _socket, request) => request.log.info({ err: error }, 'A socket failed'),
  });

  app.route({
    method: 'GET',
    url: '/ws/songs/:id',
    schema: { summary: "Follow a song's edits and who is online", params: songParamsSchema },

    async preHandler(request) {
      const caller = callerOf(request);
      if (rooms.socketCountOf(caller.userId) >= maxSockets) {
        throw new ApiError(429, 'socket_limit', `At most ${maxSockets} sockets may be open.`);
      }
      admissions.set(request, await admit(database, request.params.id, caller));
    },

    handler() {
      throw new ApiError(400, 'invalid_request', 'Open this address as a WebSocket.');
    },

    wsHandler(socket, request) {
      const admission = admissions.get(request);
      // Counted again, since sockets that are opened together all pass the first count.
      const isAdmitted = admission && rooms.socketCountOf(admission.userId) < maxSockets;

      if (isAdmitted) join(socket, request, admission);
      else socket.close(CLOSE_CODES.overLimit);
    },
  });
}

function admit(database: Database, songId: string, caller: Caller): Promise<Admission> {
  return database.asUser(
    caller.userId,
    async (tx) => {
      const standing = await requireAccess(tx, songId, 'read');
      const found = await tx
        .selectFrom(['songs', 'users'])
        .select(['songs.version as joinedAtVersion', 'users.displayName'])
        .where('songs.id', '=', songId)
        .where('users.id', '=', caller.userId)
        .executeTakeFirstOrThrow(() => unauthenticated());

      return { ...caller, ...found, songId, standing };
    },
    'repeatable read',
  );
}

function parsePlace(data: RawData): Place | undefined {
  if (!Buffer.isBuffer(data)) return undefined;

  try {
    const { type, ...place } = clientMessageSchema.parse(JSON.parse(data.toString()));
    return place;
  } catch {
    return undefined;
  }
}
