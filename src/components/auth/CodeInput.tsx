import { StyleSheet, TextInput, View } from 'react-native';

import { Column, FieldError, Row, Text } from '@/components/common';
import { colors, radii } from '@/styles/tokens';

export const CODE_LENGTH = 6;

type Props = { value: string; onChange: (code: string) => void; error?: string };

/** Six digit cells under one transparent input, so that paste and autofill fill them all. */
export function CodeInput({ value, onChange, error }: Props) {
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.cell, index === value.length && styles.activeCell, !!error && styles.invalidCell]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          accessibilityLabel="Six-digit code"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.text, backgroundColor: colors.background },
  invalidCell: { borderColor: colors.danger },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
