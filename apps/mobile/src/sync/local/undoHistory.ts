export type Direction = 'undo' | 'redo';

/** My gestures, each known by the `seq` of its edit. A redo is the undo of an undo. */
export interface UndoHistory {
  /** The edit that a step in this direction takes back. */
  next(direction: Direction): number | undefined;
  recordEdit(seq: number): void;
  /** Records that the edit `seq` has taken back the `next` one. */
  recordStep(direction: Direction, seq: number): void;
  /** Forgets an edit that cannot be taken back. */
  forget(seq: number): void;
}

export function createUndoHistory(): UndoHistory {
  const stacks: Record<Direction, number[]> = { undo: [], redo: [] };

  return {
    next: (direction) => stacks[direction].at(-1),

    recordEdit(seq) {
      stacks.undo.push(seq);
      stacks.redo = [];
    },

    recordStep(direction, seq) {
      stacks[direction].pop();
      stacks[direction === 'undo' ? 'redo' : 'undo'].push(seq);
    },

    forget(seq) {
      stacks.undo = stacks.undo.filter((other) => other !== seq);
      stacks.redo = stacks.redo.filter((other) => other !== seq);
    },
  };
}
