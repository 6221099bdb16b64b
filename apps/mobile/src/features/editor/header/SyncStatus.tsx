import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSongState } from '../../../studio/useSong.ts';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE } from '../../../ui/theme.ts';
import { useEditor } from '../useEditor.ts';

/** Every tap is pending for a moment. Warning of each would make the header blink. */
const PATIENCE_MS = 1000;

export function SyncStatus(): ReactNode {
  const { t } = useTranslation('editor');
  const { openSong } = useEditor();
  const pendingCount = useSongState(openSong, (state) => state.pendingCount);
  const isOffline = useSongState(openSong, (state) => state.isOffline);
  const isSlow = useHasLasted(pendingCount > 0, PATIENCE_MS);

  const unsaved = isOffline || isSlow ? 'pending' : 'saving';
  const status = pendingCount > 0 ? unsaved : 'saved';

  return (
    <Text
      variant="caption"
      color={status === 'pending' ? 'warning' : 'quiet'}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      testID="sync-status"
    >
      {t(`sync.${status}`, { count: pendingCount })}
    </Text>
  );
}

function useHasLasted(condition: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    if (!condition) return;

    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, durationMs]);

  return hasLasted;
}
