import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { type ColorName, colors, durationsMs, opacities, radii, sizes, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 18;

const FILLS = {
  plain: 'transparent',
  surface: colors.surface,
  overlay: colors.surfaceTranslucent,
  accent: colors.accent,
};

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof FILLS;
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  disabled,
  style,
}: Props) {
  return (
    <Touchable
      accessibilityLabel={badgeCount > 0 ? `${accessibilityLabel}, ${badgeCount}` : accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: FILLS[variant] }, disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <Animated.View key={badgeCount} aria-hidden entering={ZoomIn.duration(durationsMs.normal)} style={styles.badge}>
          <Text variant="caption" weight="bold" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </Animated.View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
  },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.circle,
    backgroundColor: colors.accent,
  },
});
