import { HEARTBEAT_INTERVAL_MS, type Place } from '@stepjam/core/api/socket';
import { assign, sendTo, setup, stateIn } from 'xstate';

import { backOffMs } from '../backOff.ts';
import { socketActor, type SocketInput } from './socketActor.ts';

/** A phone can learn of a close many minutes late, so silence counts as one. */
const SILENCE_MS = 2 * HEARTBEAT_INTERVAL_MS;
const POLL_INTERVAL_MS = 10_000;

interface ConnectionInput extends SocketInput {
  catchUp: () => void;
  onOnline: () => void;
  onOffline: () => void;
}

interface ConnectionContext extends ConnectionInput {
  place: Place;
  failureCount: number;
}

type ConnectionEvent =
  | { type: 'CONNECT' | 'DISCONNECT' | 'OPENED' | 'HEARD' | 'CLOSED' }
  | { type: 'MOVED'; place: Place };

/** Keeps one song's socket open, and polls whenever it is not. */
export const connectionMachine = setup({
  types: {
    input: {} as ConnectionInput,
    context: {} as ConnectionContext,
    events: {} as ConnectionEvent,
  },
  guards: { isOpen: stateIn('#open') },
  actors: { socket: socketActor },
  actions: {
    catchUp: ({ context }) => context.catchUp(),
    reportOnline: ({ context }) => context.onOnline(),
    reportOffline: ({ context }) => context.onOffline(),
    keepPlace: assign(({ event }) => (event.type === 'MOVED' ? { place: event.place } : {})),
    tellPlace: sendTo('socket', ({ context }) => ({ type: 'TELL', place: context.place })),
  },
  delays: { backOff: ({ context }) => backOffMs(context.failureCount) },
}).createMachine({
  id: 'connection',
  context: ({ input }) => ({
    ...input,
    place: { pattern: null, samplerId: null },
    failureCount: 0,
  }),
  initial: 'disconnected',
  on: { MOVED: { actions: 'keepPlace' } },
  states: {
    disconnected: { on: { CONNECT: 'following' } },

    following: {
      type: 'parallel',
      entry: ['catchUp', assign({ failureCount: 0 })],
      on: { DISCONNECT: 'disconnected', CONNECT: { target: 'following', reenter: true } },
      states: {
        socket: {
          initial: 'up',
          states: {
            up: {
              invoke: { id: 'socket', src: 'socket', input: ({ context }) => context },
              initial: 'opening',
              states: {
                opening: {
                  on: { OPENED: 'open', CLOSED: '#down' },
                  after: { [SILENCE_MS]: '#down' },
                },
                open: {
                  id: 'open',
                  // Subscribed first and read second, so that no edit falls between the two.
                  entry: ['catchUp', 'tellPlace', 'reportOnline', assign({ failureCount: 0 })],
                  on: {
                    MOVED: { actions: ['keepPlace', 'tellPlace'] },
                    // The reply says why, if access has ended.
                    CLOSED: { target: '#down', actions: 'catchUp' },
                  },
                  initial: 'listening',
                  states: {
                    listening: {
                      on: { HEARD: { target: 'listening', reenter: true } },
                      after: { [SILENCE_MS]: '#down' },
                    },
                  },
                },
              },
            },
            down: {
              id: 'down',
              entry: [
                'reportOffline',
                assign({ failureCount: ({ context }) => context.failureCount + 1 }),
              ],
              after: { backOff: 'up' },
            },
          },
        },

        poll: {
          initial: 'waiting',
          states: {
            waiting: { after: { [POLL_INTERVAL_MS]: 'due' } },
            due: {
              always: [
                { guard: 'isOpen', target: 'waiting' },
                { target: 'waiting', actions: 'catchUp' },
              ],
            },
          },
        },
      },
    },
  },
});
