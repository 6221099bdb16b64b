import type { Change, ChangeOutcome, ChangeTarget } from '../change.ts';
import { orderedNotes } from '../content.ts';
import { DEFAULT_SAMPLER } from '../defaults.ts';
import { MAX_SAMPLERS_PER_KIND, PATTERN_NUMBERS } from '../limits.ts';
import { setSlotMute } from '../makeChange.ts';
import { idSchema, samplerFieldsSchema, samplerSchema, type Sampler } from '../schemas.ts';
import { samplersOfKind, trackOf } from '../song.ts';
import { withEntry, withoutEntry, type Draft } from './draft.ts';
import { isAsExpected, recordCreate, recordDelete, updateFields } from './fields.ts';
import { removeNote } from './notes.ts';
import { applySlotChange } from './slots.ts';

const SLOT_NUMBERS = Array.from({ length: MAX_SAMPLERS_PER_KIND }, (_, index) => index + 1);

const createSchema = samplerSchema
  .omit({ id: true })
  .partial()
  .required({ kind: true, sampleId: true })
  .strict();
const updateSchema = samplerFieldsSchema.partial().strict();

export function applySamplerChange(draft: Draft, change: Change): ChangeOutcome {
  const id = idSchema.safeParse(change.entityId).data;
  if (!id) return 'invalid_change';

  const sampler = draft.song.samplers.get(id);
  switch (change.op) {
    case 'create':
      return sampler ? 'done' : addSampler(draft, id, change);
    case 'update':
      return sampler ? changeSampler(draft, sampler, change) : 'target_deleted';
    case 'delete':
      return sampler ? removeSampler(draft, sampler, change) : 'done';
  }
}

function addSampler(draft: Draft, id: string, change: Change): ChangeOutcome {
  const wanted = createSchema.safeParse(change.fields).data;
  if (!wanted) return 'invalid_change';

  const siblings = samplersOfKind(draft.song, wanted.kind);
  const freeSlots = SLOT_NUMBERS.filter((number) => siblings.every(({ slot }) => slot !== number));
  // A sampler that is brought back asks for its old slot, which someone may have taken.
  const slot = freeSlots.find((number) => number === wanted.slot) ?? freeSlots[0];
  if (!slot) return 'sampler_limit';

  const lastInstrument = wanted.kind === 'instrument' ? siblings.at(-1) : undefined;
  const { rootNote, mode } = lastInstrument ?? DEFAULT_SAMPLER;
  const fields = { ...DEFAULT_SAMPLER, rootNote, mode, ...wanted, slot };
  putSampler(draft, { ...fields, id });
  recordCreate(draft, targetOf(id), fields);
  return 'done';
}

function changeSampler(draft: Draft, sampler: Sampler, change: Change): ChangeOutcome {
  const wanted = updateSchema.safeParse(change.fields).data;
  if (!wanted) return 'invalid_change';

  return updateFields(draft, {
    target: targetOf(sampler.id),
    current: sampler,
    wanted,
    expect: change.expect,
    write: (changed) => putSampler(draft, { ...sampler, ...changed }),
  });
}

/** Its notes and slot mutes go first, each on the record, so that an undo brings them back. */
function removeSampler(draft: Draft, sampler: Sampler, { expect }: Change): ChangeOutcome {
  const { id, ...fields } = sampler;
  const tracks = PATTERN_NUMBERS.map((pattern) => trackOf(draft.song, { pattern, samplerId: id }));
  const hasNotes = tracks.some((track) => track.size > 0);
  if (!isAsExpected(fields, expect) || (expect?.empty && hasNotes)) return 'changed_since';

  const mutingSlots = [...draft.song.slots.values()].filter((slot) =>
    slot.mutedSamplerIds.includes(id),
  );
  for (const note of tracks.flatMap(orderedNotes)) removeNote(draft, note);
  for (const slot of mutingSlots) applySlotChange(draft, setSlotMute(slot.id, id, false));

  draft.replace({ samplers: withoutEntry(draft.song.samplers, id) });
  recordDelete(draft, targetOf(id), fields);
  return 'done';
}

function putSampler(draft: Draft, sampler: Sampler): void {
  draft.replace({ samplers: withEntry(draft.song.samplers, sampler.id, sampler) });
}

function targetOf(id: string): ChangeTarget {
  return { entity: 'sampler', entityId: id };
}
