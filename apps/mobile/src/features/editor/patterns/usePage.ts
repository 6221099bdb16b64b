import { patternSteps } from '@stepjam/core/song';
import { useMemo } from 'react';

import { useSong } from '../../../studio/useSong.ts';
import { spanAround, type StepSpan } from '../stepSpan.ts';
import { useEditor } from '../useEditor.ts';
import { useToolbox } from './toolbox.ts';

/** The open page of a pattern, for a view that shows `stepCount` steps at a time. */
export function usePage(pattern: number, stepCount: number): StepSpan {
  const [stepInView] = useToolbox('stepInView');
  const step = useSong(useEditor().openSong, (song) => stepInView % patternSteps(song, pattern));

  return useMemo(() => spanAround(step, stepCount), [step, stepCount]);
}
