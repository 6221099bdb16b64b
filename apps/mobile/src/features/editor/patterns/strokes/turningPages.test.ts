import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { TURN_AFTER_MS, turningPages } from './turningPages.ts';

const WIDTH = 320;
const RIGHT_SIDE = { x: WIDTH - 5, y: 0 };
const MIDDLE = { x: 100, y: 0 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function dragToRightSide({ hasNextPage = true } = {}) {
  const move = vi.fn(() => []);
  const turn = vi.fn(() => hasNextPage);
  const brush = turningPages(
    { dab() {}, press() {}, move, release: () => [], cancel() {} },
    { width: WIDTH, turn },
  );

  brush.press(() => [], MIDDLE);
  brush.move(RIGHT_SIDE);
  return { brush, move, turn };
}

test('after a rest at the side, the stroke goes on a page further', () => {
  const { brush, move } = dragToRightSide();

  vi.advanceTimersByTime(TURN_AFTER_MS);
  brush.move(MIDDLE);

  expect(move).toHaveBeenLastCalledWith({ x: WIDTH + MIDDLE.x, y: 0 });
});

test('on the last page, the stroke stays where it is', () => {
  const { brush, move } = dragToRightSide({ hasNextPage: false });

  vi.advanceTimersByTime(TURN_AFTER_MS);
  brush.move(MIDDLE);

  expect(move).toHaveBeenLastCalledWith(MIDDLE);
});

test('a finger that only brushes the side turns no page', () => {
  const { brush, turn } = dragToRightSide();

  brush.move(MIDDLE);
  vi.advanceTimersByTime(TURN_AFTER_MS);

  expect(turn).not.toHaveBeenCalled();
});

test('a finger that is lifted at the side turns no page', () => {
  const { brush, turn } = dragToRightSide();

  brush.release();
  vi.advanceTimersByTime(TURN_AFTER_MS);

  expect(turn).not.toHaveBeenCalled();
});
