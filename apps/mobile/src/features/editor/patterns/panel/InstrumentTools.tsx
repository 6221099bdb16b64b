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
import { useNoteLength } from '../piano-roll/useNoteLength.ts';
import { useToolbox } from '../toolbox.ts';
import { ToolButton } from './ToolButton.tsx';

const ICONS = { draw: Pencil, velocity: Signal, chord: Layers };
const NOTE_LENGTHS = [1, 2, 3, 4, 8, 16, 32];

export function InstrumentTools({ sampler }: { sampler: Sampler }): ReactNode {
  const { t } = useTranslation(['patterns', 'music']);
  const { openMenu } = usePrompts();
  const [chosen, setTool] = useToolbox('instrumentTool');
  const [chordShape, setChordShape] = useToolbox('chordShape');
  const [lengthSteps, setLengthSteps] = useNoteLength(sampler.id);

  function choose(tool: InstrumentTool): void {
    setTool(tool);
    if (tool === 'chord' && sampler.mono) showToast(t('chords.mono'));
  }

  function openChordShapes(): void {
    const items = CHORD_SHAPES.map((shape) => ({
      label: t(`chords.${shape}.name`),
      detail: t(`chords.${shape}.detail`),
      checked: shape === chordShape,
      onPress: () => setChordShape(shape),
    }));
    openMenu({ title: t('chords.title'), subtitle: t('chords.subtitle'), items });
  }

  function openLengths(): void {
    const items = NOTE_LENGTHS.map((count) => ({
      label: t('music:steps', { count }),
      checked: count === lengthSteps,
      onPress: () => setLengthSteps(count),
    }));
    openMenu({ title: t('noteLength.title'), subtitle: t('noteLength.subtitle'), items });
  }

  return (
    <>
      {INSTRUMENT_TOOLS.map((tool) => {
        const offersShapes = tool === 'chord' && tool === chosen;

        return (
          <ToolButton
            key={tool}
            icon={ICONS[tool]}
            label={offersShapes ? t(`chords.${chordShape}.name`) : t(`tools.${tool}`)}
            selected={tool === chosen}
            hasChoices={offersShapes}
            testID={`tool-${tool}`}
            onPress={offersShapes ? openChordShapes : () => choose(tool)}
          />
        );
      })}
      <ToolButton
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
