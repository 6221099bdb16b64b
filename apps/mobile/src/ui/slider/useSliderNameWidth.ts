import { useWindowDimensions } from 'react-native';

import { size } from '../theme.ts';
import { useCompactFontScale } from '../useCompactFontScale.ts';

const PHONE_WIDTH = 88;
const TABLET_WIDTH = 160;

/** The column of names beside a stack of sliders. A tablet has room to keep each on one line. */
export function useSliderNameWidth(): number {
  const isTablet = useWindowDimensions().width > size.column;
  const fontScale = useCompactFontScale();

  return (isTablet ? TABLET_WIDTH : PHONE_WIDTH) * fontScale;
}
