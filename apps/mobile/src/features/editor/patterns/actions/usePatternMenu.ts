import { hasNotes, patternsWithNotes, type Song } from '@stepjam/core/song';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '../../../../ui/prompts/MenuSheet.tsx';
import { usePrompts } from '../../../../ui/prompts/PromptHost.tsx';
import { useEditor } from '../../useEditor.ts';
import { clearPattern, duplicatePattern, nextEmptyPattern } from './patternActions.ts';

/** A pattern with notes can be duplicated or cleared, and an empty one can start from another. */
export function usePatternMenu(): (pattern: number) => void {
  const { t } = useTranslation(['patterns', 'music']);
  const { openMenu } = usePrompts();
  const { openSong, select } = useEditor();

  function getSong(): Song {
    return openSong.store.getState().song;
  }

  function duplicate(from: number, to: number): void {
    if (openSong.edit(duplicatePattern(getSong(), from, to)).isOk()) select({ pattern: to });
  }

  function itemsOfFilled(pattern: number): MenuItem[] {
    const free = nextEmptyPattern(getSong(), pattern);

    return [
      {
        icon: CopyPlus,
        label: t('pattern.duplicate'),
        detail: free ? t('pattern.duplicateInto', { pattern: free }) : t('pattern.noneFree'),
        disabled: !free,
        testID: 'duplicate-pattern',
        onPress: () => free && duplicate(pattern, free),
      },
      {
        icon: Eraser,
        label: t('pattern.clear'),
        detail: t('pattern.clearDetail'),
        destructive: true,
        testID: 'clear-pattern',
        onPress: () => openSong.edit(clearPattern(getSong(), pattern)),
      },
    ];
  }

  function itemsOfEmpty(pattern: number): MenuItem[] {
    return patternsWithNotes(getSong()).map((source) => ({
      icon: CopyPlus,
      label: t('pattern.startFrom', { pattern: source }),
      onPress: () => duplicate(source, pattern),
    }));
  }

  return (pattern) => {
    const title = t('music:pattern', { pattern });

    if (hasNotes(getSong(), pattern)) openMenu({ title, items: itemsOfFilled(pattern) });
    else openMenu({ title, subtitle: t('pattern.empty'), items: itemsOfEmpty(pattern) });
  };
}
