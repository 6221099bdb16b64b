import type { Change, ChangeOutcome, ChangeTarget, Fields } from '../change.ts';
import { muteField, parseMuteField } from '../keys.ts';
import { MAX_SLOTS } from '../limits.ts';
import { idSchema, slotFieldsSchema, type Slot, type SlotFields } from '../schemas.ts';
import type { Song } from '../song.ts';
import { withEntry, withoutEntry, type Draft } from './draft.ts';
import { isAsExpected, recordCreate, recordDelete, updateFields } from './fields.ts';

type WantedFields = Partial<SlotFields> & Fields;

const updateSchema = slotFieldsSchema.partial().strict();

export function applySlotChange(draft: Draft, change: Change): ChangeOutcome {
  const id = idSchema.safeParse(change.entityId).data;
  const wanted = parseFields(draft.song, change.fields);
  if (!id || !wanted) return 'invalid_change';

  const slot = draft.song.slots.get(id);
  switch (change.op) {
    case 'create':
      return slot ? 'done' : addSlot(draft, id, wanted);
    case 'update':
      return slot ? changeSlot(draft, slot, wanted, change.expect) : 'target_deleted';
    case 'delete':
      return slot ? removeSlot(draft, slot, change.expect) : 'done';
  }
}

/** A slot as the fields of a change, with one for each track that it mutes. */
export function fieldsOfSlot({ pattern, position, mutedSamplerIds }: Slot): SlotFields & Fields {
  return { ...muteFields(mutedSamplerIds, true), pattern, position };
}

/** Leaves out the mutes of samplers that are gone. */
function parseFields(song: Song, fields: Fields): WantedFields | undefined {
  const mutes: Fields = {};
  const others: Fields = {};

  for (const [name, value] of Object.entries(fields)) {
    const samplerId = parseMuteField(name);
    if (samplerId === undefined) others[name] = value;
    else if (typeof value !== 'boolean') return undefined;
    else if (song.samplers.has(samplerId)) mutes[muteField(samplerId)] = value;
  }

  const parsed = updateSchema.safeParse(others).data;
  return parsed && { ...mutes, ...parsed };
}

function addSlot(draft: Draft, id: string, wanted: WantedFields): ChangeOutcome {
  const { pattern, position } = wanted;
  if (pattern === undefined || position === undefined) return 'invalid_change';
  if (draft.song.slots.size >= MAX_SLOTS) return 'slot_limit';

  const slot = putSlot(draft, id, { ...wanted, pattern, position });
  recordCreate(draft, targetOf(id), fieldsOfSlot(slot));
  return 'done';
}

function changeSlot(
  draft: Draft,
  slot: Slot,
  wanted: WantedFields,
  expect: Change['expect'],
): ChangeOutcome {
  const current = { ...muteFields([...draft.song.samplers.keys()], false), ...fieldsOfSlot(slot) };

  return updateFields(draft, {
    target: targetOf(slot.id),
    current,
    wanted,
    expect,
    write: (changed) => putSlot(draft, slot.id, { ...current, ...changed }),
  });
}

function removeSlot(draft: Draft, slot: Slot, expect: Change['expect']): ChangeOutcome {
  const fields = fieldsOfSlot(slot);
  const expected = expect?.fields;
  const hasNewMute = expected && slot.mutedSamplerIds.some((id) => !expected[muteField(id)]);
  if (hasNewMute || !isAsExpected(fields, expect)) return 'changed_since';

  draft.replace({ slots: withoutEntry(draft.song.slots, slot.id) });
  recordDelete(draft, targetOf(slot.id), fields);
  return 'done';
}

function putSlot(draft: Draft, id: string, fields: SlotFields & Partial<Fields>): Slot {
  const mutedSamplerIds = [...draft.song.samplers.keys()]
    .filter((samplerId) => fields[muteField(samplerId)])
    .sort();
  const slot = { id, pattern: fields.pattern, position: fields.position, mutedSamplerIds };

  draft.replace({ slots: withEntry(draft.song.slots, id, slot) });
  return slot;
}

function muteFields(samplerIds: string[], muted: boolean): Fields {
  return Object.fromEntries(samplerIds.map((samplerId) => [muteField(samplerId), muted]));
}

function targetOf(id: string): ChangeTarget {
  return { entity: 'slot', entityId: id };
}
