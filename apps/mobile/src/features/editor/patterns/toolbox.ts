import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useProvided } from '../../../ui/useProvided.ts';
import type { Clip } from './actions/clipboard.ts';
import type { DrumTool } from './drum-grid/drumStrokes.ts';
import type { ChordShape } from './piano-roll/chords.ts';
import type { InstrumentTool } from './piano-roll/rollStrokes.ts';

/** How this phone is editing patterns. None of it is part of the song. */
interface Toolbox {
  /** The open page is the one that holds this step. */
  stepInView: number;
  drumTool: DrumTool;
  instrumentTool: InstrumentTool;
  chordShape: ChordShape;
  /** The length of each instrument's next note, by sampler. */
  noteLengths: Readonly<Record<string, number>>;
  clip: Clip | null;
}

export const ToolboxContext = createContext<StoreApi<Toolbox> | null>(null);

export function createToolbox(): StoreApi<Toolbox> {
  return createStore<Toolbox>(() => ({
    stepInView: 0,
    drumTool: 'draw',
    instrumentTool: 'draw',
    chordShape: 'triad',
    noteLengths: {},
    clip: null,
  }));
}

/** One thing in the toolbox, as `useState` would give it. */
export function useToolbox<Name extends keyof Toolbox>(
  name: Name,
): [Toolbox[Name], (value: Toolbox[Name]) => void] {
  const toolbox = useProvided(ToolboxContext, 'ToolboxProvider');
  const value = useStore(toolbox, (state) => state[name]);

  return [value, (next) => toolbox.setState({ [name]: next })];
}
