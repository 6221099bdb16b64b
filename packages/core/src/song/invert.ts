import type { AppliedChange, Change } from './change.ts';
import { NO_OVERRIDES } from './noteFields.ts';

/**
 * The changes that take back what happened. Each expects to find what it left, so it spares
 * whatever anyone has changed since.
 */
export function invert(applied: readonly AppliedChange[]): Change[] {
  return applied.filter(canBeTakenBack).map(invertChange).reverse();
}

/** A pattern is never deleted. */
function canBeTakenBack({ entity, op }: AppliedChange): boolean {
  return entity !== 'pattern' || op !== 'create';
}

function invertChange(change: AppliedChange): Change {
  const { entity, entityId, fields, previous } = change;

  switch (change.op) {
    case 'create':
      return { entity, entityId, op: 'delete', fields: {}, expect: asCreated(change) };
    case 'update':
      return { entity, entityId, op: 'update', fields: previous, expect: { fields } };
    case 'delete':
      return { entity, entityId, op: 'create', fields: previous };
  }
}

function asCreated({ entity, fields }: AppliedChange): Change['expect'] {
  if (entity === 'note') return { fields: { ...NO_OVERRIDES, ...fields } };
  if (entity !== 'sampler') return { fields };

  // The server may assign another slot than the one that an offline phone showed.
  const { slot, ...ownFields } = fields;
  return { fields: ownFields, empty: true };
}
