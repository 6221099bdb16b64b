import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useState } from 'react';

import { EnterCodeScreen } from '../features/sign-in/EnterCodeScreen.tsx';
import { RedeemLinkScreen } from '../features/sign-in/RedeemLinkScreen.tsx';
import type { Routes } from '../navigation/routes.ts';
import { PromptHost } from '../ui/prompts/PromptHost.tsx';
import { colors } from '../ui/theme.ts';
import { Stack } from './stack.ts';
import { useFollowLinks } from './useFollowLinks.ts';

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    notification: colors.accent,
    background: colors.ground,
    card: colors.ground,
    border: colors.line,
    text: colors.text,
  },
};

const SCREEN: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take a slider's drag. The edge still does.
  fullScreenGestureEnabled: false,
};

interface Props {
  canOpenSongs?: boolean;
  /** Components that draw nothing, and may navigate. */
  effects?: ReactNode;
  /** The screens, the first of which is shown. */
  children: ReactNode;
}

export function AppNavigator({ canOpenSongs = false, effects, children }: Props): ReactNode {
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);

  useFollowLinks(isReady ? navigation : null, canOpenSongs);

  return (
    <NavigationContainer ref={navigation} theme={THEME} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenLayout={withPrompts} screenOptions={SCREEN}>
        {children}
        {/* These also confirm the address of someone who is signed in. */}
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        <Stack.Screen name="RedeemLink" component={RedeemLinkScreen} />
      </Stack.Navigator>
      {effects}
    </NavigationContainer>
  );
}

function withPrompts({ children }: { children: ReactNode }): ReactElement {
  return <PromptHost>{children}</PromptHost>;
}
