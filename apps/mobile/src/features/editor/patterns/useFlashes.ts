import { noteKey, trackKey, type NotePlace, type TrackPlace } from '@stepjam/core/song';
import { useEffect, useState } from 'react';

import { useEditor } from '../useEditor.ts';

const FLASH_MS = 2000;
const NO_AUTHORS: ReadonlyMap<string, string> = new Map();

/** Gives the name of whoever has just added a note to this track, for a moment after they did. */
export function useFlashes(place: TrackPlace): (note: NotePlace) => string | undefined {
  const { openSong } = useEditor();
  const [authors, setAuthors] = useState(NO_AUTHORS);
  const keyPrefix = `${trackKey(place)}:`;

  useEffect(() => {
    return openSong.incomingEdits.subscribe(({ userId, changes }) => {
      const added = changes.filter(
        ({ op, entityId }) => op === 'create' && entityId.startsWith(keyPrefix),
      );
      if (added.length === 0) return;

      const author = openSong.store.getState().others.find((other) => other.userId === userId);
      const entries = added.map(({ entityId }) => [entityId, author?.displayName ?? ''] as const);
      setAuthors((earlier) => new Map([...earlier, ...entries]));
    });
  }, [openSong, keyPrefix]);

  useEffect(() => {
    if (authors === NO_AUTHORS) return;

    const timer = setTimeout(() => setAuthors(NO_AUTHORS), FLASH_MS);
    return () => clearTimeout(timer);
  }, [authors]);

  return (note) => authors.get(noteKey(note));
}
