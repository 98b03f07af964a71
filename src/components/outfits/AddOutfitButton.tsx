import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/styles/tokens';

type Props = { label: string; accessibilityLabel?: string; onPress: () => void; style?: StyleProp<ViewStyle> };

/** A dashed outline in the position that a new outfit would take. */
export function AddOutfitButton({ label, accessibilityLabel = label, onPress, style }: Props) {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name="plus" size={20} color="textSecondary" />
      <Text variant="secondary" weight="medium" color="textSecondary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
});
