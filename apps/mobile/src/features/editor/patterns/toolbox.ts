import { DEFAULT_NOTE } from '@stepjam/core/song';
import { createContext, useCallback } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useProvided } from '../../../ui/useProvided.ts';
import type { Clip } from './actions/clipboard.ts';
import type { DrumTool } from './drum-grid/drumStrokes.ts';
import type { ChordShape } from './piano-roll/chords.ts';
import type { InstrumentTool } from './piano-roll/rollStrokes.ts';

/** Each track keeps its own, so that the roll tool of the hats never lands on the kick. */
interface TrackTools {
  drumTool: DrumTool;
  instrumentTool: InstrumentTool;
  chordShape: ChordShape;
  /** Of the next note. */
  lengthSteps: number;
}

/** How this phone is editing patterns. None of it is part of the song. */
interface Toolbox {
  /** The open page is the one that holds this step. */
  stepInView: number;
  clip: Clip | null;
  toolsBySampler: Readonly<Record<string, TrackTools>>;
}

const FIRST_TOOLS: TrackTools = {
  drumTool: 'draw',
  instrumentTool: 'draw',
  chordShape: 'triad',
  lengthSteps: DEFAULT_NOTE.lengthSteps,
};

export const ToolboxContext = createContext<StoreApi<Toolbox> | null>(null);

export function createToolbox(): StoreApi<Toolbox> {
  return createStore<Toolbox>(() => ({ stepInView: 0, clip: null, toolsBySampler: {} }));
}

/** One thing in the toolbox, as `useState` would give it. */
export function useToolbox<Name extends 'stepInView' | 'clip'>(
  name: Name,
): [Toolbox[Name], (value: Toolbox[Name]) => void] {
  const toolbox = useProvided(ToolboxContext, 'ToolboxProvider');
  const value = useStore(toolbox, (state) => state[name]);

  return [value, (next) => toolbox.setState({ [name]: next })];
}

export function useTrackTools(
  samplerId: string,
): [TrackTools, (chosen: Partial<TrackTools>) => void] {
  const toolbox = useProvided(ToolboxContext, 'ToolboxProvider');
  const tools = useStore(toolbox, ({ toolsBySampler }) => toolsBySampler[samplerId] ?? FIRST_TOOLS);

  const choose = useCallback(
    (chosen: Partial<TrackTools>) =>
      toolbox.setState(({ toolsBySampler }) => ({
        toolsBySampler: { ...toolsBySampler, [samplerId]: { ...tools, ...chosen } },
      })),
    [toolbox, samplerId, tools],
  );

  return [tools, choose];
}
