import Pencil from 'lucide-react-native/icons/pencil';
import Signal from 'lucide-react-native/icons/signal';
import Tally3 from 'lucide-react-native/icons/tally-3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DRUM_TOOLS } from '../drum-grid/drumStrokes.ts';
import { useTrackTools } from '../toolbox.ts';
import { ToolButton } from './ToolButton.tsx';

const ICONS = { draw: Pencil, velocity: Signal, roll: Tally3 };

export function DrumTools({ samplerId }: { samplerId: string }): ReactNode {
  const { t } = useTranslation('patterns');
  const [{ drumTool }, choose] = useTrackTools(samplerId);

  return DRUM_TOOLS.map((tool) => (
    <ToolButton
      key={tool}
      icon={ICONS[tool]}
      label={t(`tools.${tool}`)}
      selected={tool === drumTool}
      testID={`tool-${tool}`}
      onPress={() => choose({ drumTool: tool })}
    />
  ));
}
