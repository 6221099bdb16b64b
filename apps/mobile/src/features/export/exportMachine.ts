import type { Result } from 'neverthrow';
import { assign, fromCallback, fromPromise, setup } from 'xstate';

import type { LocalExport } from '../../account/localExports.ts';
import { UNREACHABLE } from '../../api/failure.ts';
import { awaitsNetwork, type ExportFailure, isFileLost } from './failure.ts';
import type { Exporter } from './steps/exporter.ts';

interface ExportContext {
  exporter: Exporter;
  /** The server's name for the render that is under way, or that failed. */
  exportId: string | null;
  /** Set once the file is whole. */
  file: LocalExport | null;
  failure: ExportFailure | null;
  /** How much of the render or of the upload is done, from 0 to 1. */
  fraction: number;
}

type ExportEvent =
  | { type: 'START' | 'CANCEL' | 'RETRY' | 'ONLINE' | 'DISMISS' }
  | { type: 'UPLOAD'; file: LocalExport }
  | { type: 'PROGRESS'; fraction: number };

interface StepInput extends ExportContext {
  onProgress: (fraction: number) => void;
}

const FRESH = { exportId: null, file: null, failure: null, fraction: 0 };

function stepInput(step: {
  context: ExportContext;
  self: { send: (event: ExportEvent) => void };
}): StepInput {
  return {
    ...step.context,
    onProgress: (fraction) => step.self.send({ type: 'PROGRESS', fraction }),
  };
}

/** Without its file, a retry starts from the beginning. */
function afterFailedUpload(failure: ExportFailure | null): Partial<ExportContext> {
  return failure && isFileLost(failure) ? { ...FRESH, failure } : { failure };
}

/** Takes a song to a file on the phone, then to the server. Leaving a step aborts its signal. */
export const exportMachine = setup({
  types: { input: {} as Exporter, context: {} as ExportContext, events: {} as ExportEvent },
  actors: {
    keepAwake: fromCallback<ExportEvent, Exporter>(({ input }) => input.keepAwake()),
    queue: fromPromise<string | null, Exporter>(({ input, signal }) => input.queue(signal)),

    render: fromPromise<Result<LocalExport, ExportFailure>, StepInput>(
      ({ input: { exporter, exportId, onProgress }, signal }) =>
        exporter.render(exportId, { signal, onProgress }),
    ),

    upload: fromPromise<ExportFailure | null, StepInput>(
      async ({ input: { exporter, file, onProgress }, signal }) => {
        const sent = file && (await exporter.upload(file, { signal, onProgress }));
        return sent?.isErr() ? sent.error : null;
      },
    ),
  },
  guards: {
    isOffline: ({ context }) => context.exporter.isOffline(),
    isQueued: ({ context }) => context.exportId !== null,
    hasFile: ({ context }) => context.file !== null,
    hasFailed: ({ context }) => context.failure !== null,
    awaitsNetwork: ({ context: { failure } }) => failure !== null && awaitsNetwork(failure),
  },
}).createMachine({
  id: 'export',
  context: ({ input }) => ({ exporter: input, ...FRESH }),
  initial: 'resting',
  states: {
    resting: {
      initial: 'idle',
      on: {
        START: { target: 'working', actions: assign(FRESH) },
        UPLOAD: {
          target: 'working',
          actions: assign(({ event }) => ({ ...FRESH, file: event.file })),
        },
        DISMISS: '.idle',
      },
      states: {
        idle: { entry: assign(FRESH) },
        done: { id: 'done' },
        failed: {
          id: 'failed',
          on: { RETRY: '#working', ONLINE: { guard: 'awaitsNetwork', target: '#working' } },
        },
      },
    },

    working: {
      id: 'working',
      entry: assign({ failure: null, fraction: 0 }),
      invoke: { src: 'keepAwake', input: ({ context }) => context.exporter },
      on: {
        CANCEL: 'resting',
        PROGRESS: { actions: assign({ fraction: ({ event }) => event.fraction }) },
      },
      initial: 'resuming',
      states: {
        resuming: {
          always: [
            { guard: 'hasFile', target: 'uploading' },
            { guard: 'isQueued', target: 'rendering' },
            { guard: 'isOffline', target: 'rendering' },
            { target: 'queueing' },
          ],
        },

        queueing: {
          invoke: {
            src: 'queue',
            input: ({ context }) => context.exporter,
            onDone: {
              target: 'rendering',
              actions: assign({ exportId: ({ event }) => event.output }),
            },
          },
        },

        rendering: {
          invoke: {
            src: 'render',
            input: stepInput,
            onDone: {
              target: 'rendered',
              actions: assign(({ event: { output } }) =>
                output.isOk() ? { file: output.value, fraction: 0 } : { failure: output.error },
              ),
            },
          },
        },

        rendered: {
          always: [
            { guard: 'hasFailed', target: '#failed' },
            { guard: 'isOffline', target: '#failed', actions: assign({ failure: UNREACHABLE }) },
            { target: 'uploading' },
          ],
        },

        uploading: {
          invoke: {
            src: 'upload',
            input: stepInput,
            onDone: [
              { guard: ({ event }) => event.output === null, target: '#done' },
              {
                target: '#failed',
                actions: assign(({ event }) => afterFailedUpload(event.output)),
              },
            ],
          },
        },
      },
    },
  },
});
