import { DRUM_PITCH, STEPS_PER_MEASURE } from '@stepjam/core/song';

import { COLUMN_COUNT, inset, type Box, type Grid, type Size } from '../strokes/grid.ts';

const ROW_COUNT = STEPS_PER_MEASURE / COLUMN_COUNT;
/** Half the gap between two pads. A touch in the gap still lands on one of them. */
export const PAD_MARGIN = 2;

/** One measure, as two rows of eight pads. */
export function drumGrid(firstStep: number, { width, height }: Size): Grid {
  return {
    rowCount: ROW_COUNT,
    cellSize: { width: width / COLUMN_COUNT, height: height / ROW_COUNT },
    cellOf: (column, row) => ({ step: firstStep + row * COLUMN_COUNT + column, pitch: DRUM_PITCH }),
  };
}

export function padBox({ cellSize }: Grid, step: number): Box {
  const column = step % COLUMN_COUNT;
  const row = Math.floor(step / COLUMN_COUNT) % ROW_COUNT;

  return inset({ x: column * cellSize.width, y: row * cellSize.height, ...cellSize }, PAD_MARGIN);
}
