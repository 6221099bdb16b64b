import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@stepjam/core/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppForm } from '../ui/form/useAppForm.ts';
import { useLastFailure } from '../ui/form/useLastFailure.ts';
import { useAccount } from './useAccount.ts';
import { useUpdateAccount } from './useUpdateAccount.ts';

const formSchema = z.object({ displayName: displayNameSchema });

interface Props {
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ submitLabel, onSaved }: Props): ReactNode {
  const { t } = useTranslation('account');
  const { user } = useAccount();
  const updateAccount = useUpdateAccount();
  const { failure, attempt } = useLastFailure();

  const form = useAppForm({
    defaultValues: { displayName: user.displayName },
    validators: { onChange: formSchema },
    onSubmit: ({ value }) => attempt(updateAccount(value).map(() => onSaved?.())),
  });

  return (
    <form.AppForm>
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={t('name.label')}
            hint={t('name.hint')}
            invalidText={t('name.invalid', { max: MAX_DISPLAY_NAME_LENGTH })}
            autoFocus
            autoCapitalize="words"
            autoComplete="nickname"
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            returnKeyType="done"
            testID="display-name"
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
      <form.FailureBanner failure={failure} />
      <form.SubmitButton label={submitLabel} testID="display-name-submit" />
    </form.AppForm>
  );
}
