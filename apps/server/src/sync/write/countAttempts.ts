import { trackOf, tracksTouchedBy, type Change, type Song } from '@stepjam/core/song';

/** The changes that an edit has the rules try, whether or not they land: its own, and cascades. */
export function countAttempts(song: Song, changes: readonly Change[]): number {
  const deletions = changes.filter(({ entity, op }) => entity === 'sampler' && op === 'delete');

  return tracksTouchedBy(deletions).reduce(
    (count, place) => count + trackOf(song, place).size,
    changes.length,
  );
}
