import type { VNode } from 'preact';

const TRACK_COLOURS = [
  '#ff6b6b',
  '#ff9f43',
  '#ffd93d',
  '#6bcb77',
  '#2ed3c6',
  '#5aa2ff',
  '#a78bfa',
  '#f472b6',
];
const STEPS = 16;

/** A step grid lit by the 128 bits of an id. Each render has its own, which tells nothing of the song. */
export function Cover({ id }: { id: string }): VNode {
  const bits = Buffer.from(id.replaceAll('-', ''), 'hex');

  const cells = TRACK_COLOURS.flatMap((colour, track) =>
    Array.from({ length: STEPS }, (_, step) => {
      const isLit = (bits.readUInt16BE(track * 2) >> step) % 2 === 1;
      return <span key={`${track}:${step}`} style={isLit ? { background: colour } : undefined} />;
    }),
  );

  return (
    <div class="cover" aria-hidden="true">
      {cells}
    </div>
  );
}
