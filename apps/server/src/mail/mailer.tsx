import { createTransport } from 'nodemailer';
import { renderToString } from 'preact-render-to-string';
import { z } from 'zod';

import type { Logger } from '../monitoring/logger.ts';
import { letterText, type Letter } from './letter.ts';
import { LetterHtml } from './LetterHtml.tsx';

/** A mail server that hangs must not hold up other jobs, or a shutdown. */
const TIMEOUT_MS = 15_000;

const refusedAddressSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(550).max(553),
});

export interface Mailer {
  /** Rejects if trying again may help, so call it from a job. */
  send(letter: Letter): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string, logger: Logger): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send(letter) {
      const html = `<!doctype html>${renderToString(<LetterHtml letter={letter} />)}`;

      try {
        await transport.sendMail({
          from,
          to: letter.to,
          subject: letter.subject,
          text: letterText(letter),
          html,
        });
      } catch (error) {
        const refusal = refusedAddressSchema.safeParse(error);
        if (!refusal.success) throw error;

        // Trying a mistyped address again and again would only harm the sender's reputation.
        logger.warn(refusal.data, 'The mail server refused an address');
      }
    },
  };
}
