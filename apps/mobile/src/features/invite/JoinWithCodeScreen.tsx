import { INVITATION_TOKEN_LENGTH, invitationTokenSchema } from '@stepjam/core/api/invitations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAppForm } from '../../ui/form/useAppForm.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { useJoinSong } from './useJoinSong.ts';

const formSchema = z.object({ code: invitationTokenSchema.length(INVITATION_TOKEN_LENGTH) });

/** For an invitation that was read on another device. */
export function JoinWithCodeScreen(): ReactNode {
  const { t } = useTranslation('invite');
  const joinSong = useJoinSong();
  const { failure, attempt } = useLastFailure();

  const form = useAppForm({
    defaultValues: { code: '' },
    validators: { onChange: formSchema },
    onSubmit: ({ value }) => attempt(joinSong(value.code)),
  });

  return (
    <Screen>
      <Header title={t('code.title')} />
      <ScrollBody>
        <form.AppForm>
          <form.AppField name="code">
            {(field) => (
              <field.TextField
                label={t('code.label')}
                hint={t('code.hint')}
                invalidText={t('code.invalid', { length: INVITATION_TOKEN_LENGTH })}
                autoFocus
                autoCapitalize="characters"
                autoCorrect={false}
                returnKeyType="go"
                onSubmitEditing={() => void form.handleSubmit()}
              />
            )}
          </form.AppField>
          <form.FailureBanner failure={failure} />
          <form.SubmitButton label={t('code.submit')} />
        </form.AppForm>
      </ScrollBody>
    </Screen>
  );
}
