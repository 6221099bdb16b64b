import { captureException, init } from '@sentry/react-native';

import { scrubEvent } from './scrubEvent.ts';

export function startMonitoring(dsn: string | undefined): void {
  if (!dsn) return;

  // Breadcrumbs hold URLs and console output, and a native crash is sent without `beforeSend`.
  init({ dsn, maxBreadcrumbs: 0, beforeSend: scrubEvent });
}

/** Does nothing unless monitoring was started. */
export function reportError(error: unknown): void {
  captureException(error);
}
