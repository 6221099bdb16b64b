import { MAX_NOTES_PER_TRACK, MAX_SAMPLERS_PER_KIND, MAX_SLOTS } from '@stepjam/core/song';
import type { TFunction } from 'i18next';

import type { Conflict, DropReason, EditFailure } from '../sync/types.ts';

const LIMITS = {
  maxSamplers: MAX_SAMPLERS_PER_KIND,
  maxSlots: MAX_SLOTS,
  maxNotes: MAX_NOTES_PER_TRACK,
};

export function reasonText(t: TFunction<'sync'>, reason: DropReason | EditFailure): string {
  return t(`reason.${reason}`, LIMITS);
}

/** One sentence for each reason that edits were dropped for, and one for all that overwrote. */
export function conflictTexts(
  t: TFunction<'sync'>,
  songTitle: string,
  conflicts: readonly Conflict[],
): string[] {
  const title = songTitle || t('untitled');
  const causes = conflicts.map((conflict) =>
    conflict.kind === 'dropped' ? conflict.reason : conflict.kind,
  );

  return [...new Set(causes)].map((cause) => {
    const count = causes.filter((other) => other === cause).length;

    if (cause === 'overwrote') return t('overwrote', { count, title });
    // Only an undo is ever held back this way, and nothing of mine is lost.
    if (cause === 'changed_since') return reasonText(t, cause);
    return t('dropped', { count, title, reason: reasonText(t, cause) });
  });
}
