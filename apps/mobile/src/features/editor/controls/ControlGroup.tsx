import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text.tsx';
import { space } from '../../../ui/theme.ts';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function ControlGroup({ title, hint, children }: Props): ReactNode {
  return (
    <View>
      <View style={styles.texts}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2, paddingBottom: space.sm },
});
