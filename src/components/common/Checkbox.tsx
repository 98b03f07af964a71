import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/styles/tokens';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
};

/** The whole row is the control, so the box takes neither touches nor focus. */
const DECORATIVE_PROPS = { 'aria-hidden': true, inert: true };

export function Checkbox({ label, value, onChange, error }: Props) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        accessibilityLabel={label}
        haptic="selection"
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View {...DECORATIVE_PROPS} style={styles.decoration}>
          <ExpoCheckbox value={value} color={error ? colors.danger : colors.surfaceInverse} style={styles.box} />
        </View>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  decoration: { pointerEvents: 'none' },
  box: { width: sizes.icon, height: sizes.icon, borderRadius: spacing.xs },
  label: { flex: 1 },
});
