import type { SavedVersion } from '@stepjam/core/api/history';
import { useTranslation } from 'react-i18next';

import { useFormatDate } from '../../../i18n/useFormatDate.ts';
import { usePersonName } from '../../../i18n/usePersonName.ts';
import { joinFacts } from '../joinFacts.ts';

export function useVersionText(version: SavedVersion): { title: string; facts: string } {
  const { t } = useTranslation('activity');
  const name = usePersonName()(version.user);

  const automaticTitle = t(
    version.reason === 'before_restore' ? 'versions.beforeRestore' : 'versions.beforeEdits',
    { name },
  );
  const savedAt = useFormatDate()(version.createdAt, 'moment');

  return {
    title: version.name ?? automaticTitle,
    facts: joinFacts([
      savedAt,
      t('versions.notes', { count: version.noteCount }),
      version.reason === 'named' && name,
    ]),
  };
}
