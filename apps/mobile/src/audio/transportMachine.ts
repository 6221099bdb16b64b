import type { PlayRange } from '@stepjam/core/music';
import { assertEvent, assign, fromCallback, sendTo, setup } from 'xstate';

import type { HeardStep, Playable, PlayerState } from './types.ts';

type TransportContext = Pick<PlayerState, 'playable' | 'failedId' | 'heardStep' | 'elapsedSeconds'>;

export interface MoveEvent {
  type: 'move';
  range: PlayRange;
}

/** What the `run` actor tells of the playable that it was given. */
export type RunEvent =
  | { type: 'started' | 'ended' | 'failed' }
  | { type: 'stepHeard'; heardStep: HeardStep }
  | { type: 'secondHeard'; elapsedSeconds: number };

type TransportEvent =
  { type: 'play'; playable: Playable } | { type: 'stop' } | MoveEvent | RunEvent;

const SILENT = { playable: null, heardStep: null, elapsedSeconds: 0 };

/** Stopped, loading or playing. The player provides `run`, which loads and sounds one playable. */
export const transportMachine = setup({
  types: { context: {} as TransportContext, events: {} as TransportEvent },
  actors: { run: fromCallback<MoveEvent, Playable>(() => undefined) },
}).createMachine({
  context: { ...SILENT, failedId: null },
  initial: 'stopped',

  on: {
    play: {
      target: '.active',
      actions: assign(({ event }) => ({ ...SILENT, playable: event.playable, failedId: null })),
    },
  },

  states: {
    stopped: { entry: assign(SILENT) },

    active: {
      invoke: {
        id: 'run',
        src: 'run',
        input: ({ event }) => {
          assertEvent(event, 'play');
          return event.playable;
        },
      },

      on: {
        stop: 'stopped',
        ended: 'stopped',
        failed: {
          target: 'stopped',
          actions: assign({ failedId: ({ context }) => context.playable?.id ?? null }),
        },
        move: {
          actions: [
            assign({ playable: ({ context, event }) => withRange(context.playable, event.range) }),
            sendTo('run', ({ event }) => event),
          ],
        },
      },

      initial: 'loading',
      states: {
        loading: { on: { started: 'playing' } },
        playing: {
          on: {
            stepHeard: { actions: assign({ heardStep: ({ event }) => event.heardStep }) },
            secondHeard: {
              actions: assign({ elapsedSeconds: ({ event }) => event.elapsedSeconds }),
            },
          },
        },
      },
    },
  },
});

function withRange(playable: Playable | null, range: PlayRange): Playable | null {
  return playable?.kind === 'song' ? { ...playable, range } : playable;
}
