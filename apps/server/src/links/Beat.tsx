import type { VNode } from 'preact';

const STEPS = 16;
const STEPS_PER_BEAT = 4;
const TRACK_COLORS = ['#ff6b6b', '#ff9f43', '#ffd93d', '#6bcb77'];
const CELL = { width: 16, height: 24, gap: 4 };

/** A song's thumbnail: one number a track, whose bit `n` is set if step `n` has a note. */
export function Beat({ thumbnail }: { thumbnail: number[] }): VNode {
  const width = STEPS * (CELL.width + CELL.gap) - CELL.gap;
  const height = TRACK_COLORS.length * (CELL.height + CELL.gap) - CELL.gap;

  const cells = TRACK_COLORS.flatMap((color, track) =>
    Array.from({ length: STEPS }, (_, step) => {
      const hasNote = ((thumbnail[track] ?? 0) >> step) & 1;
      const emptyColor = step % STEPS_PER_BEAT === 0 ? 'var(--line)' : 'var(--raised)';

      return (
        <rect
          key={`${track}:${step}`}
          x={step * (CELL.width + CELL.gap)}
          y={track * (CELL.height + CELL.gap)}
          width={CELL.width}
          height={CELL.height}
          rx="4"
          fill={hasNote ? color : emptyColor}
        />
      );
    }),
  );

  return (
    <div class="panel">
      <svg viewBox={`0 0 ${width} ${height}`} aria-hidden="true">
        {cells}
      </svg>
    </div>
  );
}
