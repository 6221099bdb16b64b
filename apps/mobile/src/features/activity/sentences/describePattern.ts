import {
  hasNotes,
  noteAt,
  notesOfPattern,
  patternsWithNotes,
  trackOf,
  type AppliedChange,
  type Song,
} from '@stepjam/core/song';
import isEqual from 'fast-deep-equal';

import { placesOf } from './describeNotes.ts';
import { nameTracks, sole, type Description, type Wording } from './wording.ts';

/** Clearing and duplicating are logged as plain notes, and told from the song that they leave. */
export function describePattern(
  wording: Wording,
  changes: AppliedChange[],
  omittedCount: number,
): Description | undefined {
  const { t, songAfter } = wording;
  const noteCount = changes.length + omittedCount;
  const places = placesOf(changes);
  const op = sole(changes.map((change) => change.op));
  const pattern = sole(places.map((place) => place.pattern));
  const samplerId = sole(places.map((place) => place.samplerId));
  if (!songAfter || pattern === undefined || noteCount === 1) return undefined;

  const facts = [t('music:pattern', { pattern })];
  const place = { tab: 'patterns', pattern } as const;

  if (op === 'create' && notesOfPattern(songAfter, pattern).length === noteCount) {
    const original = originalOf(songAfter, pattern);
    if (original === undefined) return undefined;

    return { phrase: t('did.duplicatePattern', { original, pattern }), facts, place };
  }

  if (op === 'delete' && samplerId !== undefined && omittedCount === 0) {
    if (trackOf(songAfter, { pattern, samplerId }).size > 0) return undefined;

    const phrase = t('did.clearTrack', { track: nameTracks(wording, [samplerId]) });
    return { phrase, facts, place: { ...place, samplerId } };
  }

  if (op === 'delete' && !hasNotes(songAfter, pattern)) {
    const lost = t('versions.notes', { count: noteCount });
    return { phrase: t('did.clearPattern', { pattern }), facts: [lost], place };
  }

  return undefined;
}

/** Of the patterns with the very same notes, the nearest earlier one: a copy goes after its source. */
function originalOf(song: Song, copy: number): number | undefined {
  const notes = notesOfPattern(song, copy);

  function holdsTheSame(pattern: number): boolean {
    if (pattern === copy || notesOfPattern(song, pattern).length !== notes.length) return false;

    const moved = notes.map((note) => ({ ...note, pattern }));
    return moved.every((note) => isEqual(noteAt(song, note), note));
  }

  const twins = patternsWithNotes(song).filter(holdsTheSame);
  return twins.filter((pattern) => pattern < copy).at(-1) ?? twins[0];
}
