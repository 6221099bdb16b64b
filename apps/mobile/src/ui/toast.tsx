import type { ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';

import type { Action } from './action.ts';
import { Button } from './Button.tsx';
import { colors, radius, size, space, typography } from './theme.ts';

const GLANCE_MS = 3000;
const READ_AND_ACT_MS = 8000;

interface ToastOptions {
  tone?: 'success' | 'info' | 'error';
  action?: Action;
}

export function showToast(message: string, { tone = 'info', action }: ToastOptions = {}): void {
  function act(): void {
    toast.dismiss(message);
    action?.onPress();
  }

  AccessibilityInfo.announceForAccessibility(message);

  toast[tone](message, {
    // A repeated message renews its toast instead of stacking another.
    id: message,
    duration: action || tone === 'error' ? READ_AND_ACT_MS : GLANCE_MS,
    onPress: () => toast.dismiss(message),
    action: action && (
      <Button variant="link" compact style={styles.action} {...action} onPress={act} />
    ),
  });
}

/** Toasts hang below the header, where they hide neither the way back nor the transport. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Toaster
      theme="dark"
      position="top-center"
      offset={insets.top + size.header}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? AboveModals : undefined}
      toastOptions={{
        toastContainerStyle: styles.column,
        style: styles.toast,
        titleStyle: styles.title,
      }}
    />
  );
}

/** The library's own overlay hides the whole app from VoiceOver for as long as a toast shows. */
function AboveModals({ children }: { children: ReactNode }): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: size.column, alignSelf: 'center' },
  toast: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.faint,
    backgroundColor: colors.line,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
  title: { ...typography.label, lineHeight: 20, color: colors.text },
  action: { backgroundColor: colors.panel },
});
