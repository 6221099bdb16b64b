import { describe, expect, it } from 'vitest';

import { createProgressBar } from './progressBar.ts';

function linesFor300Sounds(isTTY: boolean) {
  let text = '';
  const onProgress = createProgressBar({ isTTY, write: (more) => (text += more) });
  for (let done = 1; done <= 300; done++) onProgress(done, 300);

  return text.trimEnd().split('\n');
}

describe('createProgressBar', () => {
  it('stays on one line of a terminal', () => {
    expect(linesFor300Sounds(true)).toEqual([expect.stringMatching(/\[#+\] 300\/300$/)]);
  });

  it('writes a line to a log only when the bar grows', () => {
    expect(linesFor300Sounds(false)).toHaveLength(21);
  });
});
