import { Canvas, Group } from '@shopify/react-native-skia';
import type { Sample } from '@stepjam/core/api/samples';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WaveformBars } from '../../../ui/pictures/Waveform.tsx';
import { colors, size, space } from '../../../ui/theme.ts';
import { SampleRow } from './SampleRow.tsx';

const ROW_HEIGHT = 60;
const WAVE_HEIGHT = 32;
const WAVE_SHARE_OF_ROW = 0.26;

const Bars = memo(WaveformBars);

interface Props {
  samples: readonly Sample[];
  selectedId?: string;
  onPress: (sample: Sample) => void;
}

/** A run of rows whose waveforms share one canvas, since each canvas is a surface on the GPU. */
export function SampleBlock({ samples, selectedId, onPress }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const rowHeight = Math.round(ROW_HEIGHT * Math.max(1, fontScale));
  const waveWidth = Math.round(Math.min(width, size.column) * WAVE_SHARE_OF_ROW);

  const hasMenus = samples.some(({ source }) => source === 'user');
  const waveColumn = {
    width: waveWidth,
    height: rowHeight * samples.length,
    right: hasMenus ? size.touch + space.xs : space.md,
  };

  return (
    <View>
      {samples.map((sample) => (
        <SampleRow
          key={sample.id}
          sample={sample}
          height={rowHeight}
          waveWidth={waveWidth}
          selected={sample.id === selectedId}
          onPress={() => onPress(sample)}
        />
      ))}

      <View aria-hidden style={[styles.waves, waveColumn]}>
        <Canvas style={styles.canvas}>
          {samples.map(({ id, peaks }, row) => (
            <Group key={id} transform={[{ translateY: (row + 0.5) * rowHeight - WAVE_HEIGHT / 2 }]}>
              <Bars
                peaks={peaks}
                width={waveWidth}
                height={WAVE_HEIGHT}
                color={id === selectedId ? colors.accent : colors.faint}
              />
            </Group>
          ))}
        </Canvas>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  waves: { position: 'absolute', pointerEvents: 'none' },
  canvas: { flex: 1 },
});
