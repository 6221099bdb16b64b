import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { Sampler, Tone } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSongSamples } from '../../../studio/useSamples.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { WaveformBars } from '../../../ui/pictures/Waveform.tsx';
import { colors, trackColor } from '../../../ui/theme.ts';
import { useMeasuredSize } from '../useMeasuredSize.ts';
import { envelopeOutline } from './envelopeOutline.ts';

const HEIGHT = 88;
const LINE_WIDTH = 2;
/** A track with no sound still shows its envelope, over this much silence. */
const NO_SOUND = { peaks: [], durationMs: 1000 };

interface Props {
  openSong: OpenSong;
  sampler: Sampler;
  /** A note's own values. The sampler's envelope then shows as a dashed line. */
  overrides?: Partial<Tone>;
}

/** The envelope, drawn over the waveform that it shapes. */
export function EnvelopeGraph({ openSong, sampler, overrides }: Props): ReactNode {
  const [{ width }, onLayout] = useMeasuredSize();
  const { peaks, durationMs } = useSongSamples(openSong).get(sampler.sampleId ?? '') ?? NO_SOUND;

  function pathOf(shaped: Sampler): string {
    const corners = envelopeOutline(shaped, durationMs).map(({ position, level }) => {
      const x = LINE_WIDTH + position * (width - 2 * LINE_WIDTH);
      const y = LINE_WIDTH + (1 - level) * (HEIGHT - 2 * LINE_WIDTH);
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M${corners.join('L') || '0 0'}`;
  }

  const path = pathOf({ ...sampler, ...overrides });
  const color = trackColor(sampler);

  return (
    <View aria-hidden onLayout={onLayout}>
      <Canvas style={styles.canvas}>
        <WaveformBars peaks={peaks} width={width} height={HEIGHT} color={colors.faint} />
        {overrides && (
          <Path path={pathOf(sampler)} style="stroke" strokeWidth={1} color={colors.quiet}>
            <DashPathEffect intervals={[4, 4]} />
          </Path>
        )}
        <Path path={path} color={color} opacity={0.18} />
        <Path
          path={path}
          style="stroke"
          strokeWidth={LINE_WIDTH}
          strokeJoin="round"
          color={color}
        />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { height: HEIGHT, pointerEvents: 'none' },
});
