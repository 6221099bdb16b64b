import { INVITATION_LIFETIME_DAYS, inviteRequestSchema } from '@stepjam/core/api/invitations';
import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { inviteByEmail } from '../../api/invitations.ts';
import { useAppForm } from '../../ui/form/useAppForm.ts';
import { useDiscardPrompt } from '../../ui/form/useDiscardPrompt.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { showToast } from '../../ui/toast.tsx';

export function InviteForm({
  songId,
  onInvited,
}: {
  songId: string;
  onInvited: () => void;
}): ReactNode {
  const { t } = useTranslation('invite');
  const { http } = useAccount();
  const { failure, attempt } = useLastFailure();

  const form = useAppForm({
    defaultValues: { email: '' },
    validators: { onChange: inviteRequestSchema },
    onSubmit: ({ value }) => attempt(inviteByEmail(http, songId, value.email).map(onSent)),
  });
  useDiscardPrompt(useSelector(form.store, ({ values }) => values.email.trim() !== ''));

  function onSent(): void {
    form.reset();
    showToast(t('sent'), { tone: 'success' });
    onInvited();
  }

  return (
    <form.AppForm>
      <form.AppField name="email">
        {(field) => (
          <field.EmailField
            hint={t('hint', { days: INVITATION_LIFETIME_DAYS })}
            returnKeyType="send"
            testID="invite-email"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.FailureBanner failure={failure} />
      <form.SubmitButton label={t('send')} testID="invite-submit" />
    </form.AppForm>
  );
}
