import type { Change, Fields } from './change.ts';
import { muteField, noteKey } from './keys.ts';
import type {
  NoteBasics,
  NotePlace,
  PatternLength,
  SamplerFields,
  SamplerKind,
  SlotFields,
  SongSettings,
  Tone,
} from './schemas.ts';

/** Null resets an override, so that the note follows its sampler again. */
export type NoteFields = Partial<NoteBasics & Record<keyof Tone, number | null>>;
export type NewSampler = Partial<SamplerFields> & { kind: SamplerKind; sampleId: string | null };

function change(
  entity: Change['entity'],
  entityId: string,
  op: Change['op'],
  fields: Fields = {},
): Change {
  return { entity, entityId, op, fields };
}

export function updateSong(songId: string, fields: Partial<SongSettings>): Change {
  return change('song', songId, 'update', fields);
}

export function setPatternLength(pattern: number, lengthMeasures: PatternLength): Change {
  return change('pattern', String(pattern), 'update', { lengthMeasures });
}

export function createSampler(samplerId: string, fields: NewSampler): Change {
  return change('sampler', samplerId, 'create', fields);
}

export function updateSampler(samplerId: string, fields: Partial<SamplerFields>): Change {
  return change('sampler', samplerId, 'update', fields);
}

export function deleteSampler(samplerId: string): Change {
  return change('sampler', samplerId, 'delete');
}

export function createNote(place: NotePlace, fields: NoteFields = {}): Change {
  return change('note', noteKey(place), 'create', fields);
}

export function updateNote(place: NotePlace, fields: NoteFields): Change {
  return change('note', noteKey(place), 'update', fields);
}

export function deleteNote(place: NotePlace): Change {
  return change('note', noteKey(place), 'delete');
}

export function createSlot(slotId: string, fields: SlotFields): Change {
  return change('slot', slotId, 'create', fields);
}

export function updateSlot(slotId: string, fields: Partial<SlotFields>): Change {
  return change('slot', slotId, 'update', fields);
}

export function setSlotMute(slotId: string, samplerId: string, muted: boolean): Change {
  return change('slot', slotId, 'update', { [muteField(samplerId)]: muted });
}

export function deleteSlot(slotId: string): Change {
  return change('slot', slotId, 'delete');
}
