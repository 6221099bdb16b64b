import { MAX_EDITS_BEHIND, type Edit, type EditsRequest } from '@stepjam/core/api/sync';

import type { Outbox } from '../local/outbox.ts';

/** Few enough that one catch-up brings them all back, with the values that they replaced. */
export const MAX_BATCH_EDITS = MAX_EDITS_BEHIND / 2;
/** Far below the server's limit, so that a retry on a poor link repeats little. */
const MAX_BATCH_CHANGES = 2000;

/** The oldest edits that fit in one request, and always at least one. */
export function nextBatch(outbox: Outbox, maxEdits: number): EditsRequest {
  const clientId = outbox.sendingClientId();
  const edits: Edit[] = [];
  let changeCount = 0;

  for (const pending of outbox.edits.values()) {
    const edit = toWire(pending);
    changeCount += edit.changes.length;

    const fits =
      pending.clientId === clientId && edits.length < maxEdits && changeCount <= MAX_BATCH_CHANGES;
    if (!fits && edits.length > 0) break;
    edits.push(edit);
  }

  return { clientId, edits };
}

/** The server works out an undo from its own log. */
function toWire({ seq, changes, undoes }: Edit): Edit {
  return undoes === undefined ? { seq, changes } : { seq, changes: [], undoes };
}
