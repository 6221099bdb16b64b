import { playedSlots, type PlayRange } from '@stepjam/core/music';
import type { Song } from '@stepjam/core/song';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Player } from '../../audio/types.ts';
import type { EditorTab } from '../../navigation/routes.ts';
import type { OpenSong } from '../../sync/types.ts';

/** Where this phone is in the song. */
export interface Selection {
  tab: EditorTab;
  pattern: number;
  /** Either id may name something that has since been deleted. */
  samplerId: string | null;
  slotId: string | null;
  /** Loop the selected pattern, or play the arrangement from the selected slot. */
  playMode: 'pattern' | 'song';
}

/** What the editor's frame and its three tabs share. */
export interface Editor {
  openSong: OpenSong;
  selection: Omit<StoreApi<Selection>, 'setState'>;
  /** Playback follows the selected pattern, slot and mode without a pause. */
  select: (wanted: Partial<Selection>) => void;
  play: () => void;
}

const FIRST_SELECTION: Selection = {
  tab: 'patterns',
  pattern: 1,
  samplerId: null,
  slotId: null,
  playMode: 'pattern',
};

/** While nothing plays, opening a tab readies Play for what that tab shows. */
const SUGGESTED_BY_TAB: Record<EditorTab, Partial<Selection>> = {
  patterns: { playMode: 'pattern' },
  arranger: { playMode: 'song' },
  mixer: {},
};

export function createEditor(openSong: OpenSong, player: Player): Editor {
  const selection = createStore(() => FIRST_SELECTION);

  function getSong(): Song {
    return openSong.store.getState().song;
  }

  function isPlaying(): boolean {
    return player.store.getState().playable?.id === openSong.id;
  }

  function selectedRange(): PlayRange {
    const { playMode, pattern, slotId } = selection.getState();
    if (playMode === 'pattern') return { pattern };

    const slotIndex = playedSlots(getSong()).findIndex(({ id }) => id === slotId);
    return { fromSlot: Math.max(slotIndex, 0) };
  }

  function select(wanted: Partial<Selection>): void {
    const suggested = wanted.tab && !isPlaying() ? SUGGESTED_BY_TAB[wanted.tab] : {};
    selection.setState({ ...suggested, ...wanted });

    const followed = selection.getState().playMode === 'pattern' ? 'pattern' : 'slotId';
    const movesPlayback = 'playMode' in wanted || followed in wanted;
    if (movesPlayback && isPlaying()) player.moveTo(selectedRange());
  }

  function play(): void {
    player.play({ id: openSong.id, kind: 'song', getSong, range: selectedRange() });
  }

  return { openSong, selection, select, play };
}
