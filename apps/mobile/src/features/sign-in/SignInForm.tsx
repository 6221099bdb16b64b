import { useNavigation } from '@react-navigation/native';
import { emailSchema, MIN_PASSWORD_LENGTH, passwordSchema } from '@stepjam/core/api/auth';
import { useSelector } from '@tanstack/react-form';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { useSession } from '../../account/useSession.ts';
import { logIn, sendMagicLink } from '../../api/auth.ts';
import { useLanguage } from '../../i18n/useLanguage.ts';
import { useAppForm } from '../../ui/form/useAppForm.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { Segmented } from '../../ui/Segmented.tsx';
import { useSignInHttp } from './useSignInHttp.ts';

const METHODS = ['password', 'link'] as const;

const formSchema = z
  .object({ method: z.enum(METHODS), email: emailSchema, password: z.string() })
  .refine(
    ({ method, password }) => method === 'link' || passwordSchema.safeParse(password).success,
    {
      path: ['password'],
    },
  );

export function SignInForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation('signIn');
  const language = useLanguage();
  const navigation = useNavigation();
  const session = useSession();
  const http = useSignInHttp();
  const { failure, attempt } = useLastFailure();
  const passwordInput = useRef<TextInput>(null);

  const defaultValues: z.input<typeof formSchema> = {
    method: 'password',
    email: initialEmail,
    password: '',
  };
  const form = useAppForm({
    defaultValues,
    validators: { onChange: formSchema },
    onSubmit({ value }) {
      const { method, email, password } = formSchema.parse(value);
      if (method === 'password')
        return attempt(logIn(http, { email, password, language }).map(session.begin));

      return attempt(
        sendMagicLink(http, { email, language }).map(() =>
          navigation.navigate('EnterCode', { email }),
        ),
      );
    },
  });
  const method = useSelector(form.store, (state) => state.values.method);
  const submit = (): void => void form.handleSubmit();

  return (
    <form.AppForm>
      <form.Field name="method">
        {(field) => (
          <Segmented
            label={t('method.label')}
            options={METHODS.map((value) => ({
              value,
              label: t(`method.${value}`),
              testID: `sign-in-by-${value}`,
            }))}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>

      <form.AppField name="email">
        {(field) => (
          <field.EmailField
            hint={method === 'link' ? t('linkHint') : undefined}
            autoComplete="email"
            returnKeyType={method === 'link' ? 'send' : 'next'}
            submitBehavior={method === 'link' ? 'blurAndSubmit' : 'submit'}
            testID="sign-in-email"
            onSubmitEditing={method === 'link' ? submit : () => passwordInput.current?.focus()}
          />
        )}
      </form.AppField>

      {method === 'password' && (
        <form.AppField name="password">
          {(field) => (
            <field.PasswordField
              ref={passwordInput}
              label={t('password')}
              hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
              autoComplete="current-password"
              returnKeyType="go"
              testID="sign-in-password"
              onSubmitEditing={submit}
            />
          )}
        </form.AppField>
      )}

      <form.FailureBanner failure={failure} />
      <form.SubmitButton label={t(`submit.${method}`)} testID="sign-in-submit" />
    </form.AppForm>
  );
}
