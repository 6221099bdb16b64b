import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '../../../ui/Header.tsx';
import { colors, size, space } from '../../../ui/theme.ts';

interface Props {
  title: string;
  subtitle: string;
  actions: ReactNode;
  children: ReactNode;
  testID: string;
}

/** The body of a native sheet, which must be one scroll view for the sheet to follow its drags. */
export function SoundSheet({ title, subtitle, actions, children, testID }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      nestedScrollEnabled
      stickyHeaderIndices={[0]}
      testID={testID}
      style={styles.sheet}
      contentContainerStyle={styles.column}
    >
      <View style={styles.header}>
        <Header leading="close" title={title} subtitle={subtitle}>
          {actions}
        </Header>
      </View>
      <View style={[styles.body, { paddingBottom: insets.bottom + space.lg }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.panel },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: { paddingTop: space.md, paddingBottom: space.xs, backgroundColor: colors.panel },
  body: { gap: space.lg, paddingHorizontal: space.lg },
});
