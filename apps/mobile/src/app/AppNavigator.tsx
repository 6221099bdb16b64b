import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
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
      <Stack.Navigator screenLayout={withPrompts} screenOptions={{ headerShown: false }}>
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
