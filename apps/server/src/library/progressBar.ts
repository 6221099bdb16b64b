const BAR_WIDTH = 20;

export type OnProgress = (done: number, total: number) => void;

interface Output {
  isTTY?: boolean;
  write(text: string): unknown;
}

/** Redraws one line on a terminal. Anywhere else, it writes a new line each time the bar grows. */
export function createProgressBar(output: Output): OnProgress {
  let shownWidth: number | undefined;

  return (done, total) => {
    const width = Math.floor((BAR_WIDTH * done) / total);
    const bar = '#'.repeat(width).padEnd(BAR_WIDTH, '.');
    const line = `Building the sound library [${bar}] ${done}/${total}`;

    if (output.isTTY) output.write(done < total ? `\r${line}` : `\r${line}\n`);
    else if (width !== shownWidth) output.write(`${line}\n`);
    shownWidth = width;
  };
}
