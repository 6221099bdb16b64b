import type { Change } from './change.ts';
import { parseNoteKey, trackKey, type TrackPlace } from './keys.ts';
import { PATTERN_NUMBERS } from './limits.ts';
import { idSchema } from './schemas.ts';

/** The tracks that these changes read or write, once each. Applying them needs no others. */
export function tracksTouchedBy(changes: readonly Change[]): TrackPlace[] {
  const places = changes.flatMap(tracksOf);
  return [...new Map(places.map((place) => [trackKey(place), place])).values()];
}

function tracksOf({ entity, entityId, op }: Change): TrackPlace[] {
  if (entity === 'note') {
    const place = parseNoteKey(entityId);
    return place ? [{ pattern: place.pattern, samplerId: place.samplerId }] : [];
  }

  if (entity === 'sampler' && op === 'delete') {
    const samplerId = idSchema.safeParse(entityId).data;
    return samplerId ? PATTERN_NUMBERS.map((pattern) => ({ pattern, samplerId })) : [];
  }

  return [];
}
