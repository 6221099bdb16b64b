import type { TFunction } from 'i18next';

/** Rounded up to a tenth of a second, so that the shortest click still has a length. */
export function formatDuration(t: TFunction<'samples'>, durationMs: number): string {
  return t('seconds', { seconds: Math.ceil(durationMs / 100) / 10 });
}
