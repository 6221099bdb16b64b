import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text.tsx';
import { space } from './theme.ts';

/** Heads a run of list rows. */
export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="quiet" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
