import { cellKey, parseNoteKey, type AppliedChange, type NotePlace } from '@stepjam/core/song';

import {
  describeSetting,
  distinct,
  listOf,
  nameTracks,
  sole,
  type Description,
  type Wording,
} from './wording.ts';

/** Of a very large edit, Activity holds only the first changes and a count of the rest. */
export function describeNotes(
  wording: Wording,
  changes: AppliedChange[],
  omittedCount: number,
): Description {
  const { t } = wording;
  const places = placesOf(changes);
  const patterns = distinct(places.map(({ pattern }) => pattern)).sort();
  const samplerIds = places.map(({ samplerId }) => samplerId);
  const track = nameTracks(wording, samplerIds);

  const [pattern] = patterns;
  const where =
    patterns.length === 1
      ? t('music:pattern', { pattern })
      : t('facts.patterns', { patterns: listOf(t, patterns) });

  if (omittedCount > 0) {
    const phrase = t('did.changeManyNotes', { total: changes.length + omittedCount });
    return { phrase, facts: [where], place: { tab: 'patterns', pattern } };
  }

  const place = { tab: 'patterns', pattern, samplerId: sole(samplerIds) } as const;
  const tweak = changes.every(({ op }) => op === 'update')
    ? phraseTweak(wording, changes)
    : undefined;
  if (tweak) return { phrase: tweak, facts: [where, track], place };
  return { phrase: phraseDrawing(wording, changes, track), facts: [where], place };
}

function phraseTweak(wording: Wording, updates: AppliedChange[]): string | undefined {
  const count = updates.length;
  const isReset = updates.every(({ fields }) => Object.values(fields).includes(null));
  if (isReset) return wording.t('did.resetNotes', { count });

  const settings = updates.map((update) => describeSetting(wording, update));
  const field = sole(settings.map((setting) => setting?.field));
  return field && wording.t('did.setNotes', { count, field, value: settings[0]?.value });
}

function phraseDrawing({ t }: Wording, changes: AppliedChange[], track: string): string {
  const count = changes.length;
  const added = placesOf(changes.filter(({ op }) => op === 'create'));
  const removed = placesOf(changes.filter(({ op }) => op === 'delete'));

  if (added.length === count) return t('did.addNotes', { count, track });
  if (removed.length === count) return t('did.removeNotes', { count, track });

  const semitones = transpositionOf(removed, added);
  if (!semitones) return t('did.changeNotes', { count, track });
  return t(semitones > 0 ? 'did.transposeUp' : 'did.transposeDown', {
    count: Math.abs(semitones),
    track,
  });
}

/** By how much the added notes lie above the removed ones, if they are otherwise the same. */
function transpositionOf(removed: NotePlace[], added: NotePlace[]): number | undefined {
  if (removed.length !== added.length) return undefined;

  const intervals = added.map((to, index) => {
    const from = removed[index];
    return from?.step === to.step ? to.pitch - from.pitch : undefined;
  });
  return sole(intervals);
}

export function placesOf(changes: AppliedChange[]): NotePlace[] {
  const places = changes.flatMap(({ entityId }) => parseNoteKey(entityId) ?? []);
  return places.sort((a, b) => cellKey(a) - cellKey(b));
}
