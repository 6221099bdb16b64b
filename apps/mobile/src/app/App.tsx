import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createSession } from '../account/session.ts';
import { resendSignOuts } from '../account/signOuts.ts';
import { SessionContext } from '../account/useSession.ts';
import { chooseLanguage, createI18n } from '../i18n/createI18n.ts';
import { createPendingLinks, PendingLinksContext } from '../navigation/pendingLinks.ts';
import type { Services } from '../services/services.ts';
import { ServicesContext } from '../services/useServices.ts';
import { colors } from '../ui/theme.ts';
import { ToastHost } from '../ui/toast.tsx';
import { CrashScreen } from './CrashScreen.tsx';
import { Root } from './Root.tsx';

export function App({ services }: { services: Services }): ReactNode {
  const [session] = useState(() => createSession(services));
  const [pendingLinks] = useState(() => createPendingLinks(services));
  const [i18n] = useState(() => {
    const { signIn } = session.store.getState();
    return createI18n(signIn?.user.language ?? chooseLanguage(services.languageTags));
  });

  useEffect(() => services.links.subscribe(pendingLinks.receive), [services, pendingLinks]);
  useEffect(() => resendSignOuts(services), [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => services.reportError(error)}
          >
            <ServicesContext value={services}>
              <SessionContext value={session}>
                <PendingLinksContext value={pendingLinks}>
                  <Root />
                </PendingLinksContext>
              </SessionContext>
            </ServicesContext>
          </ErrorBoundary>
        </I18nextProvider>
        <ToastHost />
        <StatusBar style="light" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.ground },
});
