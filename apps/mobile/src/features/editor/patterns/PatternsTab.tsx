import type { ReactNode } from 'react';

import { PatternPicker } from '../PatternPicker.tsx';
import { useEditor, useSelection } from '../useEditor.ts';
import { useSelectedSamplerId } from '../useSelectedSamplerId.ts';
import { usePatternMenu } from './actions/usePatternMenu.ts';
import { KitChooser } from './kits/KitChooser.tsx';
import { Tracks } from './Tracks.tsx';

export function PatternsTab(): ReactNode {
  const { select } = useEditor();
  const pattern = useSelection((selection) => selection.pattern);
  const samplerId = useSelectedSamplerId();
  const openPatternMenu = usePatternMenu();

  return (
    <>
      <PatternPicker
        selected={pattern}
        onPress={(chosen) =>
          chosen === pattern ? openPatternMenu(chosen) : select({ pattern: chosen })
        }
      />
      {samplerId === null ? (
        <KitChooser pattern={pattern} />
      ) : (
        <Tracks pattern={pattern} samplerId={samplerId} />
      )}
    </>
  );
}
