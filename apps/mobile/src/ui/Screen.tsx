import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { colors, size } from './theme.ts';

const EDGES_ABOVE_A_BAR: Edge[] = ['top', 'left', 'right'];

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
  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <SafeAreaView edges={aboveTabBar ? EDGES_ABOVE_A_BAR : undefined} style={styles.fill}>
        <View testID={testID} style={[styles.fill, !wide && styles.column]}>
          {children}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
