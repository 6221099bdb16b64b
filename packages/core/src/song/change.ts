import { z } from 'zod';

const valueSchema = z.union(
  [z.number(), z.string(), z.boolean(), z.null()],
  'Must be a number, text, a boolean or null',
);
const fieldsSchema = z.record(z.string(), valueSchema);

/** The shape of a change. What its fields may hold is for `applyChange` to say. */
export const changeSchema = z.object({
  entity: z.enum(['song', 'pattern', 'sampler', 'slot', 'note']),
  entityId: z.string(),
  op: z.enum(['create', 'update', 'delete']),
  fields: fieldsSchema,
  /** What must still hold for the change to land. It keeps an undo from erasing newer work. */
  expect: z
    .object({
      /** An update leaves out each field that differs. A delete is skipped if any does. */
      fields: fieldsSchema.optional(),
      /** A sampler is deleted only if it has no notes. */
      empty: z.literal(true).optional(),
    })
    .optional(),
});

/** A change as it really happened, with the values that it replaced or deleted. */
export const appliedChangeSchema = changeSchema
  .omit({ expect: true })
  .extend({ previous: fieldsSchema });

export type Fields = z.infer<typeof fieldsSchema>;
export type Change = z.infer<typeof changeSchema>;
export type AppliedChange = z.infer<typeof appliedChangeSchema>;
export type ChangeTarget = Pick<Change, 'entity' | 'entityId'>;

/** Why a whole edit is refused. */
export const REFUSAL_CODES = [
  'invalid_change',
  'too_many_changes',
  'sampler_limit',
  'slot_limit',
  'note_limit',
] as const;
/** Why one change is skipped while the rest of its edit lands. */
export const SKIP_CODES = ['target_deleted', 'changed_since'] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];
export type SkipCode = (typeof SKIP_CODES)[number];

/** A change that finds its work already done is `done` too. */
export type ChangeOutcome = 'done' | SkipCode | RefusalCode;
