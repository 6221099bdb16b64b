import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/Card.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { space } from '../../../ui/theme.ts';

interface Props {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

export function NewsCard({ title, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation('activity');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="strong" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} color="quiet" label={t('dismiss')} onPress={onDismiss} />
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs, marginHorizontal: space.lg, marginVertical: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
  body: { gap: space.md, marginTop: -space.xs },
});
