import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { colors, radius, size, space } from './theme.ts';
import { ToastHost } from './toast.tsx';

const ENTER_MS = 160;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, a tap outside, Android's back button and VoiceOver's escape. */
  onClose: () => void;
  /** Lets list rows, which bring their own margins, reach the edges. */
  flush?: boolean;
  /** Hiding a sheet, unlike removing it, makes iOS call `onDismiss` once it has gone. */
  visible?: boolean;
  onDismiss?: () => void;
  children: ReactNode;
  testID?: string;
}

/** A panel over the bottom of the screen, open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  onClose,
  flush = false,
  visible = true,
  onDismiss,
  children,
  testID,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  // A modal would stay above the screen that a toast or a link has opened.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    // No native animation: iOS presents nothing new while a modal is still sliding away.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      onDismiss={onDismiss}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View entering={FadeIn.duration(ENTER_MS)} style={StyleSheet.absoluteFill}>
          <Pressable accessible={false} aria-hidden onPress={onClose} style={styles.scrim} />
        </Animated.View>

        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + space.xl }]}
        >
          <Animated.View
            entering={FadeInDown.duration(ENTER_MS)}
            onAccessibilityEscape={onClose}
            testID={testID}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="detail" color="quiet">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton
                icon={X}
                color="quiet"
                label={t('close')}
                testID="sheet-close"
                onPress={onClose}
              />
            </View>

            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={flush ? styles.flush : styles.padded}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>

        {/* That window also covers the app's toasts, and would take the taps on their actions. */}
        {Platform.OS === 'android' && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  header: { flexDirection: 'row', padding: space.xs, paddingTop: space.sm, paddingLeft: space.lg },
  titles: { flex: 1, justifyContent: 'center', paddingVertical: space.sm },
  flush: { paddingBottom: space.sm },
  padded: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
