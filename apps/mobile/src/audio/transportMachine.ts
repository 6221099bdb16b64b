import type { PlayRange } from '@stepjam/core/music';
import { assertEvent, assign, fromCallback, sendTo, setup } from 'xstate';

import type { HeardStep, Playable, PlayerState } from './types.ts';

type TransportContext = Pick<PlayerState, 'playable' | 'failedId' | 'heardStep' | 'elapsedSeconds'>;

export interface MoveEvent {
  type: 'MOVE';
  range: PlayRange;
}

/** What the `run` actor tells of the playable that it was given. */
export type RunEvent =
  | { type: 'STARTED' | 'ENDED' | 'FAILED' }
  | { type: 'STEP_HEARD'; heardStep: HeardStep }
  | { type: 'SECOND_HEARD'; elapsedSeconds: number };

type TransportEvent =
  { type: 'PLAY'; playable: Playable } | { type: 'STOP' } | MoveEvent | RunEvent;

const SILENT = { playable: null, heardStep: null, elapsedSeconds: 0 };

/** Stopped, loading or playing. The player provides `run`, which loads and sounds one playable. */
export const transportMachine = setup({
  types: { context: {} as TransportContext, events: {} as TransportEvent },
  actors: { run: fromCallback<MoveEvent, Playable>(() => undefined) },
}).createMachine({
  context: { ...SILENT, failedId: null },
  initial: 'stopped',

  on: {
    PLAY: {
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
          assertEvent(event, 'PLAY');
          return event.playable;
        },
      },

      on: {
        STOP: 'stopped',
        ENDED: 'stopped',
        FAILED: {
          target: 'stopped',
          actions: assign({ failedId: ({ context }) => context.playable?.id ?? null }),
        },
        MOVE: {
          actions: [
            assign({ playable: ({ context, event }) => withRange(context.playable, event.range) }),
            sendTo('run', ({ event }) => event),
          ],
        },
      },

      initial: 'loading',
      states: {
        loading: { on: { STARTED: 'playing' } },
        playing: {
          on: {
            STEP_HEARD: { actions: assign({ heardStep: ({ event }) => event.heardStep }) },
            SECOND_HEARD: {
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
