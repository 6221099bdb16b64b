import { playedSlots, slotSteps } from '@stepjam/core/music';
import { type Slot, type Song, trackOf } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { heardSamplers } from '../../audio/render/loadSounds.ts';
import { colors, trackColor } from '../../ui/theme.ts';

const WIDTH = 320;
const HEIGHT = 80;
const MIN_LANES = 4;
/** Between two blocks, the stroke that rounds their corners takes up half of it. */
const GAP = 4;
const BLANK_SPANS = Array.from({ length: 8 }, (_, index) => ({ start: index / 8, length: 1 / 8 }));

/** A stretch of the song, in fractions of its length. */
interface Span {
  start: number;
  length: number;
}

/** What an export will hold: a lane for each track that is heard, a block wherever it plays. */
export function SongMap({ song }: { song: Song }): ReactNode {
  const spans = slotSpans(song);
  const samplers = heardSamplers(song);
  const laneCount = Math.max(MIN_LANES, samplers.length);

  const grid = Array.from({ length: laneCount }, (_, lane) =>
    outlineOf(spans.length > 0 ? spans : BLANK_SPANS, lane, laneCount),
  );
  const tracks = samplers.map((sampler, lane) => {
    const played = spans.filter(
      ({ pattern, mutedSamplerIds }) =>
        !mutedSamplerIds.includes(sampler.id) &&
        trackOf(song, { pattern, samplerId: sampler.id }).size > 0,
    );
    return { color: trackColor(sampler), outline: outlineOf(played, lane, laneCount) };
  });
  const shapes = [{ color: colors.raised, outline: grid.join('') }, ...tracks];

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {shapes.map(({ color, outline }, index) => (
        <Path
          key={index}
          d={outline}
          fill={color}
          stroke={color}
          strokeWidth={GAP / 2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

function slotSpans(song: Song): (Slot & Span)[] {
  const slots = playedSlots(song);
  const totalSteps = slots.reduce((sum, slot) => sum + slotSteps(song, slot), 0);
  let end = 0;

  return slots.map((slot) => {
    const length = slotSteps(song, slot) / totalSteps;
    end += length;
    return { ...slot, start: end - length, length };
  });
}

function outlineOf(spans: readonly Span[], lane: number, laneCount: number): string {
  const top = (lane * HEIGHT) / laneCount + GAP / 2;
  const height = HEIGHT / laneCount - GAP;

  return spans
    .map(({ start, length }) => {
      const width = Math.max(0, length * WIDTH - GAP);
      return `M${start * WIDTH + GAP / 2} ${top}h${width}v${height}h${-width}z`;
    })
    .join('');
}
