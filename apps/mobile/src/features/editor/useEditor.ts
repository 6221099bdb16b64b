import { createContext } from 'react';
import { useStore } from 'zustand';

import { useProvided } from '../../ui/useProvided.ts';
import type { Editor, Selection } from './createEditor.ts';

export const EditorContext = createContext<Editor | null>(null);

/** The same object for as long as the song is open, so it causes no render. */
export function useEditor(): Editor {
  return useProvided(EditorContext, 'SongEditor');
}

export function useSelection<T>(select: (selection: Selection) => T): T {
  return useStore(useEditor().selection, select);
}
