import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { colors, opacities, radii, sizes, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'text' },
  secondary: { backgroundColor: colors.surface, color: 'text' },
  dark: { backgroundColor: colors.surfaceInverse, color: 'textInverse' },
  danger: { backgroundColor: colors.danger, color: 'textInverse' },
  text: { backgroundColor: 'transparent', color: 'text' },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const { backgroundColor, color } = VARIANTS[variant];
  const isSmall = size === 'small';
  // A large label needs the button's whole width.
  const isIconHidden = useIsLargeText() || isLoading;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      haptic={variant === 'primary' ? 'impact' : undefined}
      onPress={() => onPress()}
      style={[styles.button, isSmall && styles.small, { backgroundColor }, disabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isIconHidden && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
      <Text
        variant={isSmall ? 'secondary' : 'body'}
        weight={isSmall ? 'semibold' : 'bold'}
        color={color}
        align="center"
        numberOfLines={isSmall ? 1 : undefined}
        style={styles.label}
      >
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
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.circle },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
