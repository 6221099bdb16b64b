import { useState } from 'react';
import { Platform } from 'react-native';

import type { SheetProps } from '../Sheet.tsx';

interface Answering {
  /** Closes the prompt, and then acts. */
  answer: (act: () => void) => void;
  sheetProps: Pick<SheetProps, 'visible' | 'onDismiss' | 'onClose'>;
}

/**
 * An answer may present another prompt, a screen or the share sheet. iOS refuses that until the
 * prompt's own modal has been dismissed, and only iOS reports when that is.
 */
export function useAnswer(onClose: () => void): Answering {
  const [waiting, setWaiting] = useState<{ act: () => void } | null>(null);

  function finish(act: () => void): void {
    setWaiting(null);
    onClose();
    act();
  }

  return {
    answer: (act) => (Platform.OS === 'ios' ? setWaiting({ act }) : finish(act)),
    sheetProps: { visible: !waiting, onDismiss: () => waiting && finish(waiting.act), onClose },
  };
}
