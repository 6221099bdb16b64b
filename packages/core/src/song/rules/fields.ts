import type { AppliedChange, Change, ChangeOutcome, ChangeTarget, Fields } from '../change.ts';
import type { Draft } from './draft.ts';

interface Update<F extends Fields> {
  target: ChangeTarget;
  current: Fields;
  wanted: F;
  expect: Change['expect'];
  /** Called only if something is left to change. */
  write: (changed: Partial<F>) => void;
}

/** Writes and records the wanted fields that are new and whose expected value still holds. */
export function updateFields<F extends Fields>(draft: Draft, update: Update<F>): ChangeOutcome {
  const changed: Partial<F> = {};
  const fields: Fields = {};
  const previous: Fields = {};
  let outcome: ChangeOutcome = 'done';

  for (const name in update.wanted) {
    const wanted = update.wanted[name];
    const current = update.current[name] ?? null;
    const expected = update.expect?.fields?.[name];
    if (wanted === undefined || wanted === current) continue;

    if (expected !== undefined && expected !== current) {
      outcome = 'changed_since';
    } else {
      changed[name] = wanted;
      fields[name] = wanted;
      previous[name] = current;
    }
  }

  if (Object.keys(fields).length > 0) {
    update.write(changed);
    record(draft, update.target, { op: 'update', fields, previous });
  }
  return outcome;
}

export function isAsExpected(current: Fields, expect: Change['expect']): boolean {
  const expected = Object.entries(expect?.fields ?? {});
  return expected.every(([name, value]) => (current[name] ?? null) === value);
}

export function recordCreate(draft: Draft, target: ChangeTarget, fields: Fields): void {
  record(draft, target, { op: 'create', fields, previous: {} });
}

export function recordDelete(draft: Draft, target: ChangeTarget, previous: Fields): void {
  record(draft, target, { op: 'delete', fields: {}, previous });
}

function record(
  draft: Draft,
  { entity, entityId }: ChangeTarget,
  { op, fields, previous }: Omit<AppliedChange, keyof ChangeTarget>,
): void {
  draft.applied.push({ entity, entityId, op, fields, previous });
}
