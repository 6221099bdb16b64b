import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size } from './theme.ts';

interface Props {
  children: ReactNode;
  /** A tab bar below the content already keeps clear of the home bar. */
  aboveTabBar?: boolean;
  /** Fills a tablet's width, where other screens keep to a column. */
  wide?: boolean;
  testID?: string;
}

/** The ground of a screen: inside the safe areas, and above the keyboard. */
export function Screen({ children, aboveTabBar = false, wide = false, testID }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };

  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <View testID={testID} style={[styles.content, safeArea, !wide && styles.column]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  content: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
