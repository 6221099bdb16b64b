import { playedSlots, type PlayRange } from '@stepjam/core/music';
import type { Song } from '@stepjam/core/song';
import { useEffect } from 'react';

import { usePlayer, usePlayerState, useStopOnLeave } from '../../../studio/usePlayer.ts';
import { useSongState } from '../../../studio/useSong.ts';
import type { Absence, OpenSong } from '../../../sync/types.ts';

export type Side = 'before' | 'now';

interface BeforeAndNow {
  /** Null while the song is not playing. */
  heardSide: Side | null;
  heardPattern: number | undefined;
  /** Switches without a break. Asking for the side that is already heard stops the loop. */
  hear: (side: Side) => void;
  loop: (pattern: number) => void;
}

const PLAYABLE_ID = 'since-you-left';

/** Works on the editor's loop if that is playing, and otherwise starts one where things changed. */
export function useBeforeAndNow(openSong: OpenSong, { before, changed }: Absence): BeforeAndNow {
  const player = usePlayer();
  const isPlaying = usePlayerState(
    ({ playable }) => playable?.id === PLAYABLE_ID || playable?.id === openSong.id,
  );
  const heardPattern = usePlayerState(({ heardStep }) => heardStep?.pattern);
  const side = useSongState(openSong, ({ song }): Side => (song === before ? 'before' : 'now'));

  useStopOnLeave(PLAYABLE_ID);
  useEffect(() => () => openSong.hearInstead(null), [openSong, before]);

  function getSong(): Song {
    return openSong.store.getState().song;
  }

  function play(range: PlayRange): void {
    player.play({ id: PLAYABLE_ID, kind: 'song', getSong, range });
  }

  function changedRange(): PlayRange {
    const [pattern] = changed.patterns;
    if (pattern !== undefined) return { pattern };
    return playedSlots(getSong()).length > 0 ? { fromSlot: 0 } : { pattern: 1 };
  }

  function hear(wanted: Side): void {
    if (isPlaying && wanted === side) return player.stop();

    openSong.hearInstead(wanted === 'before' ? before : null);
    if (!isPlaying) play(changedRange());
  }

  return {
    heardSide: isPlaying ? side : null,
    heardPattern,
    hear,
    loop: (pattern) => play({ pattern }),
  };
}
