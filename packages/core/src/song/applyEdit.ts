import { err, ok, type Result } from 'neverthrow';

import type { AppliedChange, Change, ChangeOutcome, RefusalCode, SkipCode } from './change.ts';
import { MAX_CHANGES_PER_EDIT } from './limits.ts';
import { createDraft, type Draft } from './rules/draft.ts';
import { applyNoteChange } from './rules/notes.ts';
import { applyPatternChange } from './rules/patterns.ts';
import { applySamplerChange } from './rules/samplers.ts';
import { applySettingsChange } from './rules/settings.ts';
import { applySlotChange } from './rules/slots.ts';
import type { Song } from './song.ts';

export interface AppliedEdit {
  song: Song;
  /** What really happened, defaults and cascades included. Empty if the song is as it was. */
  applied: AppliedChange[];
  /** Each reason for which a change was left out, once. */
  skipped: SkipCode[];
}

/** Applies one gesture. If any of its changes breaks a rule, none of them lands. */
export function applyEdit(
  song: Song,
  changes: readonly Change[],
): Result<AppliedEdit, RefusalCode> {
  if (changes.length > MAX_CHANGES_PER_EDIT) return err('too_many_changes');
  return applyChanges(song, changes);
}

/** `applyEdit` without the size limit, for what the server made or accepted, such as a restore. */
export function applyChanges(
  song: Song,
  changes: readonly Change[],
): Result<AppliedEdit, RefusalCode> {
  const draft = createDraft(song);
  const skipped: SkipCode[] = [];

  for (const change of changes) {
    const outcome = applyChange(draft, change);
    if (outcome === 'done') continue;
    if (outcome !== 'target_deleted' && outcome !== 'changed_since') return err(outcome);
    if (!skipped.includes(outcome)) skipped.push(outcome);
  }

  const { applied } = draft;
  return ok({ song: applied.length > 0 ? draft.song : song, applied, skipped });
}

/** The song that these changes give, or the same song if they are refused. */
export function withChanges(song: Song, changes: readonly Change[]): Song {
  const result = applyChanges(song, changes);
  return result.isOk() ? result.value.song : song;
}

/** The only place that knows the song's rules. The phone and the server both come through here. */
function applyChange(draft: Draft, change: Change): ChangeOutcome {
  switch (change.entity) {
    case 'song':
      return applySettingsChange(draft, change);
    case 'pattern':
      return applyPatternChange(draft, change);
    case 'sampler':
      return applySamplerChange(draft, change);
    case 'slot':
      return applySlotChange(draft, change);
    case 'note':
      return applyNoteChange(draft, change);
  }
}
