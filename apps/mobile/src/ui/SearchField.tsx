import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { IconButton } from './IconButton.tsx';
import { colors, MAX_FONT_SCALE, radius, size, space, typography } from './theme.ts';

interface Props {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function SearchField({ label, value, onChangeText, style, ...props }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={[styles.box, style]}>
      <Search color={colors.quiet} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.accent}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="quiet"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
