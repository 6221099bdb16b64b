import type { Thumbnail } from '@stepjam/core/api/songs';
import type { VNode } from 'preact';

const STEPS = 16;
const STEPS_PER_BEAT = 4;
const MIN_ROWS = 4;
const CELL = { width: 16, height: 24, gap: 4 };

/** A song's thumbnail, drawn as the step grid. */
export function Beat({ thumbnail }: { thumbnail: Thumbnail }): VNode {
  const rowCount = Math.max(MIN_ROWS, thumbnail.length);
  const width = STEPS * (CELL.width + CELL.gap) - CELL.gap;
  const height = rowCount * (CELL.height + CELL.gap) - CELL.gap;

  return (
    <div class="panel">
      <svg viewBox={`0 0 ${width} ${height}`} aria-hidden="true">
        {Array.from({ length: rowCount }, (_, row) => (
          <Row key={row} y={row * (CELL.height + CELL.gap)} steps={thumbnail[row]?.steps ?? 0} />
        ))}
      </svg>
    </div>
  );
}

function Row({ y, steps }: { y: number; steps: number }): VNode {
  const { width, height, gap } = CELL;

  return (
    <g>
      {Array.from({ length: STEPS }, (_, step) => (
        <rect
          key={step}
          x={step * (width + gap)}
          y={y}
          width={width}
          height={height}
          rx="4"
          fill={fillOf(steps, step)}
        />
      ))}
    </g>
  );
}

function fillOf(steps: number, step: number): string {
  const hasNote = (steps >> step) & 1;
  if (hasNote) return 'var(--accent)';

  return step % STEPS_PER_BEAT === 0 ? 'var(--line)' : 'var(--raised)';
}
