import { assign, fromPromise, setup } from 'xstate';

import { backOffMs } from '../backOff.ts';
import type { Sender, SendOutcome } from './sender.ts';

/** How long an answered edit waits for its broadcast before it is fetched instead. */
const BROADCAST_WAIT_MS = 200;

interface OutboxContext {
  sender: Sender;
  outcome: SendOutcome;
  failureCount: number;
}

interface OutboxEvent {
  /** `CHANGED` says that the outbox has grown, or that the confirmed song has moved on. */
  type: 'START' | 'STOP' | 'CHANGED' | 'RETRY';
}

/** Sends one song's outbox, with one request in flight at a time. */
export const outboxMachine = setup({
  types: { input: {} as Sender, context: {} as OutboxContext, events: {} as OutboxEvent },
  actors: {
    catchUp: fromPromise<void, Sender>(({ input }) => input.catchUp()),
    sendBatch: fromPromise<SendOutcome, Sender>(({ input }) => input.sendBatch()),
  },
  guards: {
    hasEdits: ({ context }) => context.sender.hasEdits(),
    nextIs: ({ context }, next: SendOutcome['next']) => context.outcome.next === next,
    isConfirmed: ({ context: { sender, outcome } }) =>
      outcome.next === 'confirm' && sender.isConfirmed(outcome.answer),
  },
  actions: {
    settle({ context: { sender, outcome } }) {
      if (outcome.next === 'confirm') sender.settle(outcome.answer);
    },
  },
  delays: {
    backOff: ({ context: { outcome, failureCount } }) =>
      Math.max(backOffMs(failureCount), outcome.next === 'wait' ? outcome.atLeastMs : 0),
  },
}).createMachine({
  id: 'outbox',
  context: ({ input }) => ({ sender: input, outcome: { next: 'continue' }, failureCount: 0 }),
  initial: 'paused',
  on: { STOP: '.paused' },
  states: {
    paused: {
      on: { START: [{ guard: 'hasEdits', target: 'resuming' }, { target: 'idle' }] },
    },

    idle: {
      always: { guard: 'hasEdits', target: 'sending' },
      on: { CHANGED: { guard: 'hasEdits', target: 'sending' } },
    },

    // After a break, the phone first learns what it missed, to tell what its edits overwrite.
    resuming: {
      invoke: { src: 'catchUp', input: ({ context }) => context.sender, onDone: 'idle' },
    },

    sending: {
      invoke: {
        src: 'sendBatch',
        input: ({ context }) => context.sender,
        onDone: { target: 'sent', actions: assign({ outcome: ({ event }) => event.output }) },
      },
    },

    sent: {
      always: [
        { guard: 'isConfirmed', target: 'confirmed' },
        { guard: { type: 'nextIs', params: 'confirm' }, target: 'awaitingBroadcast' },
        { guard: { type: 'nextIs', params: 'wait' }, target: 'waiting' },
        { guard: { type: 'nextIs', params: 'pause' }, target: 'paused' },
        { target: 'idle' },
      ],
    },

    awaitingBroadcast: {
      on: { CHANGED: { guard: 'isConfirmed', target: 'confirmed' } },
      after: { [BROADCAST_WAIT_MS]: 'fetching' },
    },

    fetching: {
      invoke: {
        src: 'catchUp',
        input: ({ context }) => context.sender,
        onDone: [{ guard: 'isConfirmed', target: 'confirmed' }, { target: 'waiting' }],
      },
    },

    confirmed: {
      entry: ['settle', assign({ failureCount: 0 })],
      always: 'idle',
    },

    waiting: {
      entry: assign({ failureCount: ({ context }) => context.failureCount + 1 }),
      after: { backOff: 'resuming' },
      on: { RETRY: 'resuming', START: 'resuming' },
    },
  },
});
