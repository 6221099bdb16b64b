import { parseJson } from '../../../api/parseJson.ts';
import type { OpenPage } from '../../../services/openPage.ts';
import { EncodingError } from '../failure.ts';
import { ENCODER_PAGE, encoderReplySchema, type EncoderRequest } from './encoderPage.ts';

export const MAX_SILENT_SECONDS = 30;

/** Both promises reject with an `EncodingError`. */
interface Connection {
  ready: Promise<unknown>;
  /** Gives the base64 of the next part of the file. Ask one thing at a time. */
  ask(request: EncoderRequest): Promise<string>;
  close(): void;
}

interface Waiter {
  resolve: (base64: string) => void;
  reject: (error: EncodingError) => void;
  silentSeconds: number;
}

/** Opens the encoder's page, and turns its messages into answers. */
export function connect(openPage: OpenPage): Connection {
  let waiter: Waiter | null = null;
  let death: EncodingError | null = null;

  const ready = nextReply();
  const page = openPage({
    html: ENCODER_PAGE,
    onMessage: receive,
    onDeath: () => die('The system ended the page.'),
  });

  // Ticks are counted, not the clock, so that time spent in the background is not taken for a hang.
  const watchdog = setInterval(() => {
    if (waiter && ++waiter.silentSeconds >= MAX_SILENT_SECONDS) die('The page did not answer.');
  }, 1000);

  function nextReply(): Promise<string> {
    return new Promise((resolve, reject) => {
      waiter = { resolve, reject, silentSeconds: 0 };
    });
  }

  function receive(text: string): void {
    const reply = encoderReplySchema.safeParse(parseJson(text)).data;
    if (reply?.type === 'unsupported') return fail(new EncodingError('no_webassembly'));
    if (reply?.type !== 'bytes') return die(reply?.message ?? 'The page sent a stray message.');

    waiter?.resolve(reply.base64);
    waiter = null;
  }

  function die(reason: string): void {
    fail(new EncodingError('encoder_died', new Error(reason)));
  }

  function fail(error: EncodingError): void {
    death ??= error;
    waiter?.reject(death);
    waiter = null;
  }

  return {
    ready,

    ask(request) {
      if (death) return Promise.reject(death);

      const reply = nextReply();
      page.send(JSON.stringify(request));
      return reply;
    },

    close() {
      clearInterval(watchdog);
      die('The page was closed.');
      page.close();
    },
  };
}
