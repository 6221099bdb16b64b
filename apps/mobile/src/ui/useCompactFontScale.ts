import { clamp } from '@stepjam/core/song';
import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from './theme.ts';

/** How far large text has grown a compact label, so that its column can grow with it. */
export function useCompactFontScale(): number {
  return clamp(useWindowDimensions().fontScale, { min: 1, max: COMPACT_FONT_SCALE });
}
