import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const UNITS = [
  { name: 'years', lengthMs: 365 * DAY_MS },
  { name: 'months', lengthMs: 30 * DAY_MS },
  { name: 'weeks', lengthMs: 7 * DAY_MS },
  { name: 'days', lengthMs: DAY_MS },
  { name: 'hours', lengthMs: HOUR_MS },
  { name: 'minutes', lengthMs: MINUTE_MS },
] as const;

/** Hermes has no Intl.RelativeTimeFormat. */
export function timeAgo(t: TFunction, elapsedMs: number): string {
  const unit = UNITS.find(({ lengthMs }) => elapsedMs >= lengthMs);
  if (!unit) return t('ago.now');

  return t(`ago.${unit.name}`, { count: Math.floor(elapsedMs / unit.lengthMs) });
}
