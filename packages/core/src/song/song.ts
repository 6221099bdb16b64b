import { DEFAULT_PATTERN_LENGTH, DEFAULT_SETTINGS } from './defaults.ts';
import { cellKey, trackKey, type TrackPlace } from './keys.ts';
import { PATTERN_NUMBERS, STEPS_PER_MEASURE } from './limits.ts';
import {
  SAMPLER_KINDS,
  type Note,
  type NotePlace,
  type Pattern,
  type PatternLength,
  type Sampler,
  type SamplerKind,
  type Slot,
  type SongSettings,
} from './schemas.ts';

/** The notes of one sampler in one pattern, by `cellKey`, in no particular order. */
export type Track = ReadonlyMap<number, Note>;

/** Immutable. Whatever an edit does not touch keeps its identity, so `===` tells what changed. */
export interface Song {
  readonly id: string;
  readonly settings: SongSettings;
  readonly patterns: ReadonlyMap<number, Pattern>;
  readonly samplers: ReadonlyMap<string, Sampler>;
  readonly slots: ReadonlyMap<string, Slot>;
  /** By `trackKey`. A track with no notes is left out. */
  readonly tracks: ReadonlyMap<string, Track>;
}

const EMPTY_TRACK: Track = new Map();

/** A song as it starts: one empty pattern and nothing else. */
export function emptySong(id: string, settings: Partial<SongSettings> & { title: string }): Song {
  return {
    id,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    patterns: new Map([[1, { index: 1, lengthMeasures: DEFAULT_PATTERN_LENGTH }]]),
    samplers: new Map(),
    slots: new Map(),
    tracks: new Map(),
  };
}

export function trackOf(song: Song, place: TrackPlace): Track {
  return song.tracks.get(trackKey(place)) ?? EMPTY_TRACK;
}

export function noteAt(song: Song, place: NotePlace): Note | undefined {
  return trackOf(song, place).get(cellKey(place));
}

/** A pattern that nobody has edited yet has the length that it will start with. */
export function patternLength(song: Song, pattern: number): PatternLength {
  return song.patterns.get(pattern)?.lengthMeasures ?? DEFAULT_PATTERN_LENGTH;
}

export function patternSteps(song: Song, pattern: number): number {
  return patternLength(song, pattern) * STEPS_PER_MEASURE;
}

/** Of every track, with those that a shortened pattern hides. */
export function notesOfPattern(song: Song, pattern: number): Note[] {
  return [...song.samplers.keys()].flatMap((samplerId) => [
    ...trackOf(song, { pattern, samplerId }).values(),
  ]);
}

export function hasNotes(song: Song, pattern: number): boolean {
  return [...song.samplers.keys()].some((samplerId) =>
    song.tracks.has(trackKey({ pattern, samplerId })),
  );
}

export function patternsWithNotes(song: Song): number[] {
  return PATTERN_NUMBERS.filter((pattern) => hasNotes(song, pattern));
}

export function samplersOfKind(song: Pick<Song, 'samplers'>, kind: SamplerKind): Sampler[] {
  const samplers = [...song.samplers.values()].filter((sampler) => sampler.kind === kind);
  return samplers.sort((a, b) => a.slot - b.slot);
}

/** Drums, then instruments: the order of tracks on every screen. */
export function orderedSamplers(song: Pick<Song, 'samplers'>): Sampler[] {
  return SAMPLER_KINDS.flatMap((kind) => samplersOfKind(song, kind));
}

/** The slots in playing order. Two people may pick the same position, so ids break ties. */
export function orderedSlots(song: Pick<Song, 'slots'>): Slot[] {
  return [...song.slots.values()].sort(
    (a, b) => compareCodeUnits(a.position, b.position) || compareCodeUnits(a.id, b.id),
  );
}

/** Unlike `localeCompare`, this gives the same order on every phone. */
function compareCodeUnits(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
