import { clamp, RANGES } from '@stepjam/core/song';

import type { Grid } from './grid.ts';

/** The tool stops short of silence, which would look like a note and sound like a fault. */
const DRAWN_VELOCITIES = { min: 10, max: RANGES.velocity.max };

export function drawnVelocity(velocity: number): number {
  return clamp(Math.round(velocity), DRAWN_VELOCITIES);
}

/** The velocity that fills a cell of this row up to `y`. */
export function velocityAt(grid: Grid, row: number, y: number): number {
  const filled = row + 1 - y / grid.cellSize.height;
  return drawnVelocity(filled * RANGES.velocity.max);
}
