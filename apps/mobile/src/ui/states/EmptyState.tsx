import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Action } from '../action.ts';
import { Button } from '../Button.tsx';
import { Text } from '../Text.tsx';
import { colors, radius, space } from '../theme.ts';

interface Props {
  icon?: LucideIcon;
  /** A drawing, in place of the icon. */
  picture?: ReactNode;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
  testID?: string;
}

export function EmptyState({
  icon: Icon,
  picture,
  title,
  message,
  action,
  testID,
}: Props): ReactNode {
  return (
    // It scrolls, so that large text cannot push its button out of reach.
    <ScrollView
      testID={testID}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {picture}
      {Icon && (
        <View style={styles.tile}>
          <Icon color={colors.quiet} size={28} />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.centred}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="quiet" style={styles.centred}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="primary" style={styles.action} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: space.xl,
  },
  tile: { padding: 18, borderRadius: radius.sheet, backgroundColor: colors.raised },
  texts: { maxWidth: 320, gap: 6 },
  centred: { textAlign: 'center' },
  action: { paddingHorizontal: space.xl },
});
