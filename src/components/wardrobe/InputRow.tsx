import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FieldError, Row, Text } from '@/components/common';
import { colors, fontFamilies, MAX_FONT_SCALE, sizes, spacing, typography } from '@/styles/tokens';

type Props = TextInputProps & { label: string; error?: string };

/** A label and value row whose value is typed in place. */
export function InputRow({ label, error, ...inputProps }: Props) {
  return (
    <View style={styles.field}>
      <Row gap="lg" style={[styles.row, !!error && styles.invalid]}>
        <Text aria-hidden>{label}</Text>
        <TextInput
          accessibilityLabel={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.text}
          returnKeyType="done"
          style={[styles.input, !!inputProps.value && styles.filled]}
          {...inputProps}
        />
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  invalid: { borderBottomColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingRight: spacing.xs,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    textAlign: 'right',
    color: colors.text,
  },
  filled: { fontFamily: fontFamilies.medium },
});
