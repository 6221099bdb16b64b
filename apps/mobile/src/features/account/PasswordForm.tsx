import { MIN_PASSWORD_LENGTH, setPasswordRequestSchema } from '@stepjam/core/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { useSession } from '../../account/useSession.ts';
import { setPassword } from '../../api/auth.ts';
import { useAppForm } from '../../ui/form/useAppForm.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { showToast } from '../../ui/toast.tsx';

export function PasswordForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { http, user } = useAccount();
  const session = useSession();
  const { failure, attempt } = useLastFailure();

  const form = useAppForm({
    defaultValues: { password: '' },
    validators: { onChange: setPasswordRequestSchema },
    onSubmit: ({ value }) => attempt(setPassword(http, value.password).map(finish)),
  });

  function finish(): void {
    session.updateUser({ ...user, hasPassword: true });
    showToast(t('password.saved'), { tone: 'success' });
    onSaved();
  }

  return (
    <form.AppForm>
      <form.AppField name="password">
        {(field) => (
          <field.PasswordField
            label={t('password.label')}
            hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
            autoFocus
            autoComplete="new-password"
            returnKeyType="done"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.FailureBanner failure={failure} />
      <form.SubmitButton label={t('common:save')} />
    </form.AppForm>
  );
}
