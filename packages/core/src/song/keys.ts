import { RANGES } from './limits.ts';
import { notePlaceSchema, type NotePlace } from './schemas.ts';

export type TrackPlace = Pick<NotePlace, 'pattern' | 'samplerId'>;

const PITCH_COUNT = RANGES.pitch.max + 1;
const NOTE_KEY = /^(\d):([^:]+):(\d{1,3}):(\d{1,3})$/;
const MUTE_PREFIX = 'mute:';

export function trackKey({ pattern, samplerId }: TrackPlace): string {
  return `${pattern}:${samplerId}`;
}

/** A note's key within its track. It sorts by step, then pitch. */
export function cellKey({ step, pitch }: Pick<NotePlace, 'step' | 'pitch'>): number {
  return step * PITCH_COUNT + pitch;
}

/** A note's `entityId`. It is the note's place, so two people adding the same note make one. */
export function noteKey({ pattern, samplerId, step, pitch }: NotePlace): string {
  return `${pattern}:${samplerId}:${step}:${pitch}`;
}

export function parseNoteKey(key: string): NotePlace | undefined {
  const [, pattern, samplerId, step, pitch] = NOTE_KEY.exec(key) ?? [];
  const place = { pattern: Number(pattern), samplerId, step: Number(step), pitch: Number(pitch) };
  return notePlaceSchema.safeParse(place).data;
}

/** The slot field that mutes one track. Each has its own, so that two people's mutes merge. */
export function muteField(samplerId: string): string {
  return MUTE_PREFIX + samplerId;
}

/** The sampler that a slot field mutes, if it is such a field. */
export function parseMuteField(field: string): string | undefined {
  return field.startsWith(MUTE_PREFIX) ? field.slice(MUTE_PREFIX.length).toLowerCase() : undefined;
}
