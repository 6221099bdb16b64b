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
export function Tracks({ pattern, samplerId }: TrackPlace): ReactNode {
  const { openSong, select } = useEditor();
  const heightClass = useHeightClass();
  const kind = useSong(openSong, (song) => song.samplers.get(samplerId)?.kind);
  const [wantsOverview, setWantsOverview] = useState(false);

  const openTrack = useCallback(
    (id: string) => {
      select({ samplerId: id });
      setWantsOverview(false);
    },
    [select],
  );

  const place = { pattern, samplerId };
  const overview = <TrackOverview {...place} onSelect={openTrack} />;

  if (kind === 'drum' || heightClass === 'tall') {
    return (
      <>
        {overview}
        <TrackPanel {...place} />
      </>
    );
  }

  if (wantsOverview) return overview;

  const showOverview = (): void => setWantsOverview(true);
  if (heightClass === 'short') return <TrackPanel {...place} onShowOverview={showOverview} />;

  return (
    <>
      <TrackStrip samplerId={samplerId} onSelect={openTrack} onShowOverview={showOverview} />
      <TrackPanel {...place} />
    </>
  );
}
