import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { MAX_PEAK } from '@stepjam/core/samples';
import type { ReactNode } from 'react';

const BAR_WIDTH = 2;
const BAR_PITCH = 3;

interface Props {
  /** A sample's peaks. */
  peaks: readonly number[];
  width: number;
  height: number;
  color: string;
}

export function Waveform(props: Props): ReactNode {
  return (
    <Canvas aria-hidden style={{ width: props.width, height: props.height, pointerEvents: 'none' }}>
      <WaveformBars {...props} />
    </Canvas>
  );
}

/** The drawing alone, for a canvas that shows more. */
export function WaveformBars({ peaks, width, height, color }: Props): ReactNode {
  const barCount = Math.floor(width / BAR_PITCH);
  const peaksPerBar = peaks.length / barCount;

  return Array.from({ length: barCount }, (_, bar) => {
    const covered = peaks.slice(Math.floor(bar * peaksPerBar), Math.ceil((bar + 1) * peaksPerBar));
    const barHeight = Math.max(BAR_WIDTH, (height * Math.max(0, ...covered)) / MAX_PEAK);

    return (
      <RoundedRect
        key={bar}
        x={bar * BAR_PITCH}
        y={(height - barHeight) / 2}
        width={BAR_WIDTH}
        height={barHeight}
        r={BAR_WIDTH / 2}
        color={color}
      />
    );
  });
}
