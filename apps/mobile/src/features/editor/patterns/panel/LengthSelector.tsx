import {
  deleteNote,
  PATTERN_LENGTHS,
  patternLength,
  setPatternLength,
  STEPS_PER_MEASURE,
  type PatternLength,
  type Song,
} from '@stepjam/core/song';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSong } from '../../../../studio/useSong.ts';
import { Chip } from '../../../../ui/Chip.tsx';
import { usePrompts } from '../../../../ui/prompts/PromptHost.tsx';
import { useEditor } from '../../useEditor.ts';
import { hiddenNotes, repeatNotes } from '../actions/patternActions.ts';

export function LengthSelector({ pattern }: { pattern: number }): ReactNode {
  const { t } = useTranslation(['patterns', 'music']);
  const { openMenu, confirm } = usePrompts();
  const { openSong } = useEditor();
  const length = useSong(openSong, (song) => patternLength(song, pattern));

  /** Only the notes that were counted go, whatever arrives while the question is open. */
  function offerToDeleteHidden(song: Song): void {
    const hidden = hiddenNotes(song, pattern);
    const count = hidden.length;
    if (count === 0) return;

    confirm({
      title: t('length.hidden.title', { count }),
      message: t('length.hidden.message', { count }),
      confirmLabel: t('length.hidden.delete', { count }),
      cancelLabel: t('length.hidden.keep'),
      destructive: true,
      onConfirm: () => openSong.edit(hidden.map(deleteNote)),
    });
  }

  function offerToRepeat(song: Song): void {
    const repeats = repeatNotes(song, pattern, length * STEPS_PER_MEASURE);
    if (repeats.length === 0) return;

    confirm({
      title: t('length.repeat.title'),
      message: t('length.repeat.message', { count: length }),
      confirmLabel: t('length.repeat.confirm'),
      cancelLabel: t('length.repeat.cancel'),
      onConfirm: () => openSong.edit(repeats),
    });
  }

  function choose(chosen: PatternLength): void {
    if (chosen === length || openSong.edit([setPatternLength(pattern, chosen)]).isErr()) return;

    const { song } = openSong.store.getState();
    if (chosen < length) offerToDeleteHidden(song);
    else offerToRepeat(song);
  }

  function openChoices(): void {
    const items = PATTERN_LENGTHS.map((count) => ({
      label: t('music:measures', { count }),
      detail: t('music:steps', { count: count * STEPS_PER_MEASURE }),
      checked: count === length,
      testID: `length-${count}`,
      onPress: () => choose(count),
    }));
    openMenu({ title: t('length.title'), items });
  }

  const lengthText = t('music:measures', { count: length });

  return (
    <Chip
      shape="tile"
      label={lengthText}
      aria-label={t('length.title')}
      aria-valuetext={lengthText}
      trailingIcon={ChevronDown}
      testID="pattern-length"
      onPress={openChoices}
    />
  );
}
