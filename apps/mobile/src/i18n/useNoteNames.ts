import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createNoteNames, type NoteNames } from './noteNames.ts';

export function useNoteNames(): NoteNames {
  const { t } = useTranslation('music');
  return useMemo(() => createNoteNames(t), [t]);
}
