import type { LoggedEdit } from '@stepjam/core/api/sync';
import type { Change } from '@stepjam/core/song';

/**
 * What other edits have set since the one being taken back. An inverse spares a value that differs
 * from the one it left, but cannot tell when someone has since chosen the very same value.
 */
export interface LaterWork {
  /** Give it the edits that are to stay, newest first. */
  add(edit: LoggedEdit): void;
  /** Leaves out of the changes whatever would overwrite those edits. */
  spare(changes: Change[]): Change[];
}

export function createLaterWork(): LaterWork {
  // The newest edit of a row or field decides. One that only took something back claims nothing.
  const isClaimed = new Map<string, boolean>();

  function spareOne(change: Change): Change[] {
    if (isClaimed.get(rowKey(change))) return [];
    if (change.op !== 'update') return [change];

    const free = Object.entries(change.fields).filter(
      ([name]) => !isClaimed.get(fieldKey(change, name)),
    );
    return [{ ...change, fields: Object.fromEntries(free) }];
  }

  return {
    add({ kind, changes }) {
      for (const key of changes.flatMap(keysSetBy)) {
        if (!isClaimed.has(key)) isClaimed.set(key, kind === 'edit');
      }
    },

    spare: (changes) => changes.flatMap(spareOne),
  };
}

function keysSetBy(change: Change): string[] {
  if (change.op !== 'update') return [rowKey(change)];
  return Object.keys(change.fields).map((name) => fieldKey(change, name));
}

function rowKey({ entity, entityId }: Change): string {
  return `${entity} ${entityId}`;
}

function fieldKey(change: Change, name: string): string {
  return `${rowKey(change)} ${name}`;
}
