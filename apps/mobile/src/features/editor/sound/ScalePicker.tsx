import { SEMITONES_PER_OCTAVE } from '@stepjam/core/music';
import { DEFAULT_SAMPLER, MODES } from '@stepjam/core/song';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scale } from '../../../i18n/noteNames.ts';
import { useNoteNames } from '../../../i18n/useNoteNames.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { Segmented } from '../../../ui/Segmented.tsx';
import { space } from '../../../ui/theme.ts';
import { ControlGroup } from '../controls/ControlGroup.tsx';

const MIDDLE_C = DEFAULT_SAMPLER.rootNote;
const SEMITONE_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];

interface Props {
  scale: Scale;
  onChange: (changed: Partial<Scale>) => void;
}

export function ScalePicker({ scale, onChange }: Props): ReactNode {
  const { t } = useTranslation(['sound', 'music']);
  const { noteName } = useNoteNames();
  const { openMenu } = usePrompts();

  function rootOption(semitone: number): { value: number; label: string } {
    return { value: semitone, label: noteName(semitone, { mode: scale.mode, rootNote: semitone }) };
  }

  function chooseMode(): void {
    openMenu({
      title: t('mode'),
      items: MODES.map((mode) => ({
        label: t(`music:modes.${mode}`),
        checked: mode === scale.mode,
        onPress: () => onChange({ mode }),
      })),
    });
  }

  return (
    <ControlGroup title={t('sections.scale')}>
      <View style={styles.rows}>
        {SEMITONE_ROWS.map((semitones) => (
          <Segmented
            key={semitones[0]}
            role="radio"
            label={t('root')}
            options={semitones.map(rootOption)}
            value={scale.rootNote % SEMITONES_PER_OCTAVE}
            onChange={(semitone) => onChange({ rootNote: MIDDLE_C + semitone })}
          />
        ))}
        <Chip
          shape="tile"
          label={t(`music:modes.${scale.mode}`)}
          aria-label={t('mode')}
          aria-valuetext={t(`music:modes.${scale.mode}`)}
          trailingIcon={ChevronDown}
          testID="choose-mode"
          onPress={chooseMode}
        />
      </View>
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
});
