import type { ErrorEvent } from '@sentry/react-native';
import { scrub } from '@stepjam/core/api/scrub';

/** Keeps what went wrong, where, and on what kind of phone, but nothing of whom it happened to. */
export function scrubEvent({
  breadcrumbs,
  extra,
  request,
  user,
  ...event
}: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: scrub(exception.value),
  }));

  return { ...event, message: scrub(event.message), exception: { values } };
}
