import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { COMPACT_FONT_SCALE, size, space } from './theme.ts';

interface Props {
  title: string;
  /** A string is set as quiet text; an element, such as the sync status, is shown as it is. */
  subtitle?: ReactNode;
  /** Both go back. `close` suits a task that is finished or abandoned. */
  leading?: 'back' | 'close';
  /** Actions at the far end. */
  children?: ReactNode;
}

export function Header({ title, subtitle, leading = 'back', children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'back' ? ChevronLeft : X}
        label={t(leading)}
        testID="header-back"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
  },
  titles: { flex: 1, paddingRight: space.sm },
});
