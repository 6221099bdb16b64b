import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../account/useAccount.ts';
import type { Notice } from '../sync/types.ts';
import { showToast } from '../ui/toast.tsx';
import { conflictTexts, reasonText } from './noticeText.ts';

/** Tells the user of edits that did not land as shown, in any song, open or not. */
export function SyncToasts(): null {
  const { sync } = useAccount();
  const navigation = useNavigation();
  const { t } = useTranslation('sync');

  useEffect(() => {
    function show(notice: Notice): void {
      if (notice.kind === 'refused') {
        showToast(reasonText(t, notice.reason), { tone: 'error' });
        return;
      }

      const { songId, title, conflicts } = notice;
      const action = {
        label: t('details'),
        onPress: () => navigation.navigate('Activity', { songId, tab: 'edits' }),
      };
      showToast(conflictTexts(t, title, conflicts).join(' '), { action });
    }

    return sync.notices.subscribe(show);
  }, [sync, navigation, t]);

  return null;
}
