import type { Edit } from '@stepjam/core/api/sync';
import { idSchema, type Change } from '@stepjam/core/song';

import type { Tx } from '../../db/database.ts';
import { findUsableSamples } from '../../samples/attachSamples.ts';

export function samplesNamedIn(edits: readonly { changes: Change[] }[]): string[] {
  const changes = edits.flatMap((edit) => edit.changes);
  return [...new Set(changes.flatMap((change) => sampleNamedBy(change) ?? []))];
}

function sampleNamedBy({ entity, fields }: Change): string | undefined {
  const isNamed = entity === 'sampler' && typeof fields.sampleId === 'string';
  return isNamed ? idSchema.safeParse(fields.sampleId).data : undefined;
}

/** A track whose sample its maker may not use gets no sound. */
export async function withUsableSamples(tx: Tx, songId: string, edits: Edit[]): Promise<Edit[]> {
  const named = samplesNamedIn(edits);
  if (named.length === 0) return edits;

  const usable = await findUsableSamples(tx, songId, named);

  function silenceIfUnusable(change: Change): Change {
    const sampleId = sampleNamedBy(change);
    if (sampleId === undefined || usable.has(sampleId)) return change;
    return { ...change, fields: { ...change.fields, sampleId: null } };
  }

  return edits.map((edit) => ({ ...edit, changes: edit.changes.map(silenceIfUnusable) }));
}
