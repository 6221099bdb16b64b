import type { TrackPlace } from '@stepjam/core/song';
import { type ReactNode, useCallback, useState } from 'react';

import { useSong } from '../../../studio/useSong.ts';
import { useEditor } from '../useEditor.ts';
import { TrackOverview } from './overview/TrackOverview.tsx';
import { TrackStrip } from './overview/TrackStrip.tsx';
import { TrackPanel } from './panel/TrackPanel.tsx';
import { useHeightClass } from './useHeightClass.ts';

/**
 * All the tracks, above the selected one. A piano roll needs the height, so on a phone the
 * overview gives way to it: down to a strip or, on a short screen, to a button.
 */
export function Tracks(place: TrackPlace): ReactNode {
  const { samplerId } = place;
  const { openSong, select } = useEditor();
  const heightClass = useHeightClass();
  const kind = useSong(openSong, (song) => song.samplers.get(samplerId)?.kind);
  const [foldedId, setFoldedId] = useState<string | null>(null);

  const open = useCallback(
    (id: string) => {
      select({ samplerId: id });
      setFoldedId(null);
    },
    [select],
  );
  const fold = (): void => setFoldedId(samplerId);

  const hasRoomForBoth = kind === 'drum' || heightClass === 'tall';
  const isFolded = !hasRoomForBoth && foldedId === samplerId;
  const showsOverview = hasRoomForBoth || isFolded;
  const showsStrip = !showsOverview && heightClass === 'regular';

  return (
    <>
      {showsOverview && <TrackOverview {...place} onSelect={open} />}
      {showsStrip && <TrackStrip samplerId={samplerId} onSelect={open} onShowOverview={fold} />}
      <TrackPanel
        {...place}
        onShowOverview={showsOverview || showsStrip ? undefined : fold}
        onUnfold={isFolded ? () => open(samplerId) : undefined}
      />
    </>
  );
}
