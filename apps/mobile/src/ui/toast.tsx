import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import type { Action } from './action.ts';
import { Button } from './Button.tsx';
import { colors, radius, space, typography } from './theme.ts';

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

export function ToastHost(): ReactNode {
  return (
    <Toaster
      theme="dark"
      position="top-center"
      toastOptions={{ style: styles.toast, titleStyle: styles.title }}
    />
  );
}

const styles = StyleSheet.create({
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
