import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './patterns/strokes/grid.ts';

/** Not zero, which geometry would divide by. */
const UNMEASURED: Size = { width: 1, height: 1 };

export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(UNMEASURED);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return [size, measure];
}
