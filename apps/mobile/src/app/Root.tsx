import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountProvider } from '../account/AccountProvider.tsx';
import { useSessionState } from '../account/useSession.ts';
import { ChooseNameScreen } from '../features/sign-in/ChooseNameScreen.tsx';
import { SignInScreen } from '../features/sign-in/SignInScreen.tsx';
import { AppNavigator } from './AppNavigator.tsx';
import { SignedInStack } from './SignedInStack.tsx';
import { Stack } from './stack.ts';

/** Chooses between the app's three states: signed out, choosing a name, and signed in. */
export function Root(): ReactNode {
  const { signIn } = useSessionState();
  useAccountLanguage(signIn?.user.language);

  if (!signIn) {
    return (
      <AppNavigator>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </AppNavigator>
    );
  }

  return (
    <AccountProvider key={signIn.token} signIn={signIn}>
      {signIn.user.displayName === '' ? (
        <AppNavigator>
          <Stack.Screen name="ChooseName" component={ChooseNameScreen} />
        </AppNavigator>
      ) : (
        <SignedInStack />
      )}
    </AccountProvider>
  );
}

function useAccountLanguage(language: string | undefined): void {
  const { i18n } = useTranslation();

  useEffect(() => {
    if (language !== undefined && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}
