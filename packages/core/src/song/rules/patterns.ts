import type { Change, ChangeOutcome, ChangeTarget } from '../change.ts';
import { DEFAULT_PATTERN_LENGTH } from '../defaults.ts';
import { PATTERN_NUMBERS } from '../limits.ts';
import { patternFieldsSchema, type Pattern } from '../schemas.ts';
import { withEntry, type Draft } from './draft.ts';
import { recordCreate, updateFields } from './fields.ts';

const updateSchema = patternFieldsSchema.partial().strict();

export function applyPatternChange(draft: Draft, change: Change): ChangeOutcome {
  const index = PATTERN_NUMBERS.find((number) => String(number) === change.entityId);
  const wanted = updateSchema.safeParse(change.fields).data;
  if (!index || !wanted || change.op === 'delete') return 'invalid_change';
  if (change.op === 'create' && draft.song.patterns.has(index)) return 'done';

  const pattern = ensurePattern(draft, index);
  return updateFields(draft, {
    target: targetOf(index),
    current: pattern,
    wanted,
    expect: change.expect,
    write: (changed) => putPattern(draft, { ...pattern, ...changed }),
  });
}

/** A pattern comes into being on its first edit. */
export function ensurePattern(draft: Draft, index: number): Pattern {
  const existing = draft.song.patterns.get(index);
  if (existing) return existing;

  const pattern = { index, lengthMeasures: DEFAULT_PATTERN_LENGTH };
  putPattern(draft, pattern);
  recordCreate(draft, targetOf(index), { lengthMeasures: pattern.lengthMeasures });
  return pattern;
}

function putPattern(draft: Draft, pattern: Pattern): void {
  draft.replace({ patterns: withEntry(draft.song.patterns, pattern.index, pattern) });
}

function targetOf(index: number): ChangeTarget {
  return { entity: 'pattern', entityId: String(index) };
}
