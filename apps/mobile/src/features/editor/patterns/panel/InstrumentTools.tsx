import type { Sampler } from '@stepjam/core/song';
import Layers from 'lucide-react-native/icons/layers';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pencil from 'lucide-react-native/icons/pencil';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../../../ui/prompts/PromptHost.tsx';
import { showToast } from '../../../../ui/toast.tsx';
import { CHORD_SHAPES } from '../piano-roll/chords.ts';
import { INSTRUMENT_TOOLS, type InstrumentTool } from '../piano-roll/rollStrokes.ts';
import { useTrackTools } from '../toolbox.ts';
import { ToolButton } from './ToolButton.tsx';

const ICONS = { draw: Pencil, velocity: Signal, chord: Layers };
const NOTE_LENGTHS = [1, 2, 3, 4, 8, 16, 32];

export function InstrumentTools({ sampler }: { sampler: Sampler }): ReactNode {
  const { t } = useTranslation(['patterns', 'music']);
  const { openMenu } = usePrompts();
  const [{ instrumentTool, chordShape, lengthSteps }, choose] = useTrackTools(sampler.id);

  function pickUp(tool: InstrumentTool): void {
    choose({ instrumentTool: tool });
    if (tool === 'chord' && sampler.mono) showToast(t('chords.mono'));
  }

  function openChordShapes(): void {
    const items = CHORD_SHAPES.map((shape) => ({
      label: t(`chords.${shape}.name`),
      detail: t(`chords.${shape}.detail`),
      checked: shape === chordShape,
      onPress: () => choose({ chordShape: shape }),
    }));
    openMenu({ title: t('chords.title'), subtitle: t('chords.subtitle'), items });
  }

  function openLengths(): void {
    const items = NOTE_LENGTHS.map((count) => ({
      label: t('music:steps', { count }),
      checked: count === lengthSteps,
      onPress: () => choose({ lengthSteps: count }),
    }));
    openMenu({ title: t('noteLength.title'), subtitle: t('noteLength.subtitle'), items });
  }

  return (
    <>
      {INSTRUMENT_TOOLS.map((tool) => {
        const offersShapes = tool === 'chord' && tool === instrumentTool;

        return (
          <ToolButton
            key={tool}
            icon={ICONS[tool]}
            label={offersShapes ? t(`chords.${chordShape}.name`) : t(`tools.${tool}`)}
            selected={tool === instrumentTool}
            hasChoices={offersShapes}
            testID={`tool-${tool}`}
            onPress={offersShapes ? openChordShapes : () => pickUp(tool)}
          />
        );
      })}
      <ToolButton
        narrow
        hasChoices
        icon={MoveHorizontal}
        label={String(lengthSteps)}
        aria-label={t('noteLength.title')}
        aria-valuetext={t('music:steps', { count: lengthSteps })}
        testID="note-length"
        onPress={openLengths}
      />
    </>
  );
}
