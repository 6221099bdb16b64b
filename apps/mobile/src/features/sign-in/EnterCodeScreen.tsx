import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@stepjam/core/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { redeemMagicLink, sendMagicLink } from '../../api/auth.ts';
import { useLanguage } from '../../i18n/useLanguage.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { useAppForm } from '../../ui/form/useAppForm.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';
import { showToast } from '../../ui/toast.tsx';
import { useCompleteSignIn } from './useCompleteSignIn.ts';
import { useSignInHttp } from './useSignInHttp.ts';

const formSchema = z.object({ code: signInCodeSchema });

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('signIn');
  const language = useLanguage();
  const completeSignIn = useCompleteSignIn();
  const http = useSignInHttp();
  const { failure, attempt } = useLastFailure();

  const form = useAppForm({
    defaultValues: { code: '' },
    validators: { onChange: formSchema },
    onSubmit: ({ value }) =>
      attempt(redeemMagicLink(http, { email, ...value }).map(completeSignIn)),
  });

  function sendAgain(): Promise<void> {
    return attempt(
      sendMagicLink(http, { email, language }).map(() =>
        showToast(t('code.sentAgain'), { tone: 'success' }),
      ),
    );
  }

  return (
    <Screen>
      <Header title={t('code.title')} />
      <ScrollBody>
        <View style={styles.intro}>
          <Text color="quiet">{t('code.sentTo')}</Text>
          <Text variant="title">{email}</Text>
          <Text color="quiet">{t('code.explanation')}</Text>
        </View>

        <form.AppForm>
          <form.AppField name="code">
            {(field) => (
              <field.TextField
                label={t('code.label')}
                invalidText={t('code.invalid', { length: SIGN_IN_CODE_LENGTH })}
                autoComplete="one-time-code"
                inputMode="numeric"
                style={styles.code}
                testID="sign-in-code"
              />
            )}
          </form.AppField>
          <form.FailureBanner failure={failure} />
          <form.SubmitButton label={t('code.submit')} testID="sign-in-code-submit" />
        </form.AppForm>

        <Button
          variant="plain"
          compact
          label={t('code.sendAgain')}
          onPress={() => void sendAgain()}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs },
  code: { minHeight: 56, fontSize: 26, fontWeight: '600', letterSpacing: 4 },
});
