import { useMemo } from 'react';

import { useProvided } from '../../../../ui/useProvided.ts';
import { COLUMN_COUNT } from '../strokes/grid.ts';
import type { Pages } from '../strokes/turningPages.ts';
import { ToolboxContext } from '../toolbox.ts';
import { pulledLength, type InstrumentTool } from './rollStrokes.ts';

/** The roll's pages, which turn under a finger that pulls the end of a note. */
export function useRollPages(tool: InstrumentTool, patternSteps: number, width: number): Pages {
  const toolbox = useProvided(ToolboxContext, 'ToolboxProvider');

  return useMemo(
    () => ({
      width,

      turn(direction, drawn) {
        const lengthSteps = pulledLength(tool, drawn);
        if (lengthSteps === undefined || lengthSteps + direction < 1) return false;

        const step = (toolbox.getState().stepInView % patternSteps) + direction * COLUMN_COUNT;
        if (step < 0 || step >= patternSteps) return false;

        toolbox.setState({ stepInView: step });
        return true;
      },
    }),
    [toolbox, tool, patternSteps, width],
  );
}
