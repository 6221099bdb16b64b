import type { ViewStyle } from 'react-native';

import { space } from '../../../../ui/theme.ts';

/** Where the steps lie across a row, and the playhead across all of them. */
export const STEP_COLUMNS = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: '32%',
  right: space.sm - 2,
} satisfies ViewStyle;
