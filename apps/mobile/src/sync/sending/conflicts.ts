import type { AppliedChange } from '@stepjam/core/song';
import isEqual from 'fast-deep-equal';

import type { PendingEdit } from '../local/outbox.ts';
import type { Effect } from '../local/replica.ts';
import type { Conflict, DropReason } from '../types.ts';

/** Finds where my edit replaced or deleted a value that I had not seen. */
export function findOverwrite(
  mine: PendingEdit,
  { changes, version }: Effect,
  earlier: readonly Conflict[],
): Conflict | undefined {
  // An undo only ever replaces my own values.
  if (version === undefined || mine.undoes !== undefined) return undefined;
  if (isEqual(changes, mine.predicted)) return undefined;

  // Where an earlier edit of mine was dropped, this one meets the value which that one had met.
  const dropped = earlier.flatMap((conflict) =>
    conflict.kind === 'dropped' ? conflict.changes : [],
  );
  const seen = new Set([...dropped, ...mine.predicted].flatMap(replacedValues));
  const overwrites = changes.filter((change) =>
    replacedValues(change).some((value) => !seen.has(value)),
  );

  if (overwrites.length === 0) return undefined;
  return { kind: 'overwrote', seq: mine.seq, version, changes: overwrites };
}

/** Names the part of my edit that was shown but did not land. */
export function describeDrop(
  mine: PendingEdit,
  landed: readonly AppliedChange[],
  reason: DropReason,
): Conflict {
  const landedKeys = new Set(landed.map(keyOf));
  const lost = mine.predicted.filter((change) => !landedKeys.has(keyOf(change)));

  return {
    kind: 'dropped',
    seq: mine.seq,
    reason,
    changes: lost.length > 0 ? lost : mine.predicted,
  };
}

function replacedValues(change: AppliedChange): string[] {
  // A sampler's slot is the server's choice, not somebody's work.
  const { slot, ...values } = change.previous;
  return Object.entries(values).map(([name, value]) => `${keyOf(change)} ${name}=${value}`);
}

function keyOf({ op, entity, entityId }: AppliedChange): string {
  return `${op} ${entity} ${entityId}`;
}
