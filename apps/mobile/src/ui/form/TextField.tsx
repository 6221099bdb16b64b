import { useSelector } from '@tanstack/react-form';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AlertText } from '../AlertText.tsx';
import { Text } from '../Text.tsx';
import { colors, MAX_FONT_SCALE, radius, space, typography } from '../theme.ts';
import { useFieldContext } from './contexts.ts';

interface Props extends Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  label: string;
  /** States the field's rule, in the reader's language, when the form's schema refuses it. */
  invalidText: string;
  hint?: string;
  /** A control inside the field's box, at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  invalidText,
  hint,
  trailing,
  style,
  ...props
}: Props): ReactNode {
  const field = useFieldContext<string>();
  const wasSubmitted = useSelector(field.form.store, (form) => form.submissionAttempts > 0);
  const [isFocused, setIsFocused] = useState(false);

  // Nobody is scolded for what they have not finished typing.
  const showsError = wasSubmitted && !field.state.meta.isValid;

  return (
    <View style={styles.field}>
      <Text variant="label" color="quiet">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, showsError && styles.invalid]}>
        <TextInput
          aria-label={label}
          value={field.state.value}
          onChangeText={field.handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.handleBlur();
          }}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.accent}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </View>
      {showsError && <AlertText color="danger">{invalidText}</AlertText>}
      {!showsError && hint !== undefined && (
        <Text variant="detail" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 47,
    paddingHorizontal: space.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
