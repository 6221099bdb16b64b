import type { ErrorEvent } from '@sentry/react-native';
import { scrubErrorTexts } from '@stepjam/core/api/scrub';

/** Keeps what went wrong, where, and on what kind of phone, but nothing of whom it happened to. */
export function scrubEvent({
  breadcrumbs,
  extra,
  request,
  user,
  ...event
}: ErrorEvent): ErrorEvent {
  return { ...event, ...scrubErrorTexts(event) };
}
