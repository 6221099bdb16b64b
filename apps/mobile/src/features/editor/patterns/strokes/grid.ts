import { cellKey, clamp } from '@stepjam/core/song';

import type { Cell } from '../patternTrack.ts';

/** Sixteen steps across a phone would be too narrow for a thumb. */
export const COLUMN_COUNT = 8;
/** A quick finger is reported only now and then, so its path is filled in this finely. */
const TRACE_POINTS = 4;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

/** Where a finger has been since it came down. A tap is a single point. */
export type Path = readonly [Point, ...Point[]];

/** The cells that are in view. */
export interface Grid {
  rowCount: number;
  cellSize: Size;
  cellOf: (column: number, row: number) => Cell;
}

/** A point outside the grid belongs to the nearest cell. */
export function cellAt(grid: Grid, point: Point): Cell {
  const column = Math.floor(point.x / grid.cellSize.width);
  return grid.cellOf(clamp(column, { min: 0, max: COLUMN_COUNT - 1 }), rowAt(grid, point));
}

export function rowAt(grid: Grid, { y }: Point): number {
  return clamp(Math.floor(y / grid.cellSize.height), { min: 0, max: grid.rowCount - 1 });
}

/** Each cell that a path crosses, once, in the order reached. */
export function cellsAlong(grid: Grid, path: Path): Cell[] {
  const cells = trace(path).map((point) => cellAt(grid, point));
  return [...new Map(cells.map((cell) => [cellKey(cell), cell])).values()];
}

/** Row by row. */
export function cellCentres({ rowCount, cellSize }: Grid): Point[][] {
  return Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: COLUMN_COUNT }, (_, column) => ({
      x: (column + 0.5) * cellSize.width,
      y: (row + 0.5) * cellSize.height,
    })),
  );
}

/** The path with no gap wide enough to skip a cell. */
export function trace(path: Path): Point[] {
  return path.flatMap((to, index) => {
    const from = path[index - 1] ?? to;
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const count = Math.max(Math.ceil(Math.hypot(dx, dy) / TRACE_POINTS), 1);

    return Array.from({ length: count }, (_, done) => {
      const progress = (done + 1) / count;
      return { x: from.x + dx * progress, y: from.y + dy * progress };
    });
  });
}

export function endOf(path: Path): Point {
  return path.at(-1) ?? path[0];
}

export function inset({ x, y, width, height }: Box, margin: number): Box {
  return { x: x + margin, y: y + margin, width: width - 2 * margin, height: height - 2 * margin };
}
