import { clamp, type Change } from '@stepjam/core/song';

import type { Brush } from './createBrush.ts';
import type { Point } from './grid.ts';

/** A thumb's centre can get no nearer than this to the side of the screen. */
const EDGE_POINTS = 12;
export const TURN_AFTER_MS = 600;

type Direction = -1 | 1;

export interface Pages {
  width: number;
  /** Says whether it did: there may be no such page, or no reason for this stroke to go there. */
  turn: (direction: Direction, drawn: readonly Change[]) => boolean;
}

/** A finger that rests at a side turns the page, and draws on as if the pages lay side by side. */
export function turningPages(brush: Brush, { width, turn }: Pages): Brush {
  let pagesTurned = 0;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function endRest(): void {
    clearTimeout(restTimer);
    restTimer = undefined;
  }

  function sideAt({ x }: Point): Direction | undefined {
    if (x < 0) return -1;
    return x > width - EDGE_POINTS ? 1 : undefined;
  }

  function move(point: Point): readonly Change[] {
    const xOnPage = clamp(point.x, { min: 0, max: width - 1 });
    const drawn = brush.move({ x: pagesTurned * width + xOnPage, y: point.y });
    const side = sideAt(point);

    if (side === undefined) endRest();
    else restTimer ??= setTimeout(() => turnUnder(point, side, drawn), TURN_AFTER_MS);

    return drawn;
  }

  function turnUnder(point: Point, direction: Direction, drawn: readonly Change[]): void {
    endRest();
    if (!turn(direction, drawn)) return;

    pagesTurned += direction;
    move(point);
  }

  return {
    dab: brush.dab,
    move,

    press(stroke, point) {
      pagesTurned = 0;
      brush.press(stroke, point);
    },

    release() {
      endRest();
      return brush.release();
    },

    cancel() {
      endRest();
      brush.cancel();
    },
  };
}
