import type { RestoreRequest } from '@stepjam/core/api/history';
import {
  PATTERN_NUMBERS,
  diffSongs,
  patternLength,
  trackKey,
  trackOf,
  type Change,
  type Sampler,
  type Song,
  type TrackPlace,
} from '@stepjam/core/song';

import { ApiError } from '../http/ApiError.ts';

type Part = Pick<RestoreRequest, 'samplerId' | 'pattern'>;

/** The changes that bring back a saved song: all of it, or one track, one pattern or their overlap. */
export function changesToRestore(song: Song, saved: Song, part: Part): Change[] {
  return diffSongs(song, isWholeSong(part) ? saved : withSavedPart(song, saved, part));
}

export function isWholeSong({ samplerId, pattern }: Part): boolean {
  return samplerId === undefined && pattern === undefined;
}

function withSavedPart(song: Song, saved: Song, { samplerId, pattern }: Part): Song {
  if (samplerId && !saved.samplers.has(samplerId)) {
    throw new ApiError(404, 'not_found', 'That version has no such track.');
  }

  const places = placesOf(song, saved, { samplerId, pattern });
  const tracks = new Map(song.tracks);
  for (const place of places) tracks.set(trackKey(place), trackOf(saved, place));

  const patterns = new Map(song.patterns);
  if (pattern && !samplerId) {
    patterns.set(pattern, { index: pattern, lengthMeasures: patternLength(saved, pattern) });
  }

  // A track comes back with its sound. A pattern brings back only samplers that its notes lack.
  const hasNotes = (place: TrackPlace): boolean => trackOf(saved, place).size > 0;
  const needed = new Set(places.filter(hasNotes).map((place) => place.samplerId));
  const returning = [...saved.samplers.values()].filter(({ id }) =>
    pattern ? needed.has(id) && !song.samplers.has(id) : id === samplerId,
  );

  return returning.reduce<Song>((result, sampler) => withSampler(result, saved, sampler), {
    ...song,
    patterns,
    tracks,
  });
}

function placesOf(song: Song, saved: Song, part: Part): TrackPlace[] {
  const patterns = part.pattern ? [part.pattern] : PATTERN_NUMBERS;
  const everySampler = [...song.samplers.keys(), ...saved.samplers.keys()];
  const samplerIds = part.samplerId ? [part.samplerId] : everySampler;

  return patterns.flatMap((pattern) => samplerIds.map((samplerId) => ({ pattern, samplerId })));
}

/** With its mutes, in those slots of the arrangement that the saved song had too. */
function withSampler(song: Song, saved: Song, sampler: Sampler): Song {
  const { slot } = song.samplers.get(sampler.id) ?? sampler;
  const samplers = new Map(song.samplers).set(sampler.id, { ...sampler, slot });

  const slots = new Map(song.slots);
  for (const [id, current] of song.slots) {
    const savedMutes = (saved.slots.get(id) ?? current).mutedSamplerIds;
    const mutedSamplerIds = current.mutedSamplerIds.filter((muted) => muted !== sampler.id);
    if (savedMutes.includes(sampler.id)) mutedSamplerIds.push(sampler.id);
    slots.set(id, { ...current, mutedSamplerIds });
  }

  return { ...song, samplers, slots };
}
