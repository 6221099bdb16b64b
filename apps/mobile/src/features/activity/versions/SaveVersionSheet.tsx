import { MAX_VERSION_NAME_LENGTH, saveVersionRequestSchema } from '@stepjam/core/api/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import { saveVersion } from '../../../api/history.ts';
import { useUnsentCount } from '../../../studio/useUnsentCount.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { useAppForm } from '../../../ui/form/useAppForm.ts';
import { useLastFailure } from '../../../ui/form/useLastFailure.ts';
import { Sheet } from '../../../ui/Sheet.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { versionsKey } from './versionsKey.ts';

export function SaveVersionSheet({
  songId,
  onClose,
}: {
  songId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['activity', 'common']);
  const { http, queryClient } = useAccount();
  const { failure, attempt } = useLastFailure();
  // The server saves the song as it has it, which would leave these edits out.
  const hasUnsentEdits = useUnsentCount(songId) > 0;

  function finish(): void {
    void queryClient.invalidateQueries({ queryKey: versionsKey(songId) });
    onClose();
    showToast(t('versions.saved'), { tone: 'success' });
  }

  const form = useAppForm({
    defaultValues: { name: '' },
    validators: { onChange: saveVersionRequestSchema },
    onSubmit: ({ value }) => attempt(saveVersion(http, songId, value.name).map(finish)),
  });

  return (
    <Sheet title={t('versions.save')} onClose={onClose}>
      <form.AppForm>
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label={t('versions.name')}
              invalidText={t('versions.nameInvalid', { max: MAX_VERSION_NAME_LENGTH })}
              autoFocus
              maxLength={MAX_VERSION_NAME_LENGTH}
              returnKeyType="done"
            />
          )}
        </form.AppField>
        {hasUnsentEdits && <Banner tone="offline" message={t('versions.waitForSync')} />}
        <form.FailureBanner failure={failure} />
        <form.SubmitButton label={t('common:save')} disabled={hasUnsentEdits} />
      </form.AppForm>
    </Sheet>
  );
}
