import { init, linkedErrorsIntegration, pinoIntegration, type ErrorEvent } from '@sentry/node';
import { scrubErrorTexts } from '@stepjam/core/api/scrub';

/**
 * Reports whatever is logged as an error: crashes, failed requests and failed jobs. Sentry's default
 * integrations stay off, because they would attach URLs, headers and request bodies.
 */
export function startSentry(dsn: string): void {
  init({
    dsn,
    defaultIntegrations: false,
    integrations: [
      linkedErrorsIntegration(),
      pinoIntegration({ error: { levels: ['error', 'fatal'] }, log: { levels: [] } }),
    ],
    beforeSend: scrubEvent,
  });
}

/** The database and the mail server quote the values that they refuse. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  // The contexts hold a copy of the whole log line.
  return { ...event, ...scrubErrorTexts(event), contexts: undefined, extra: undefined };
}
