import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Touchable } from '@/components/common';
import { useBottomInset } from '@/hooks/common/useScreenInsets';
import { colors, durationsMs, radii, shadows, spacing } from '@/styles/tokens';

export const FLOATING_BUTTON_SIZE = 60;

/** Space below a list's last row that keeps it clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = FLOATING_BUTTON_SIZE + 2 * spacing.page;

type Props = { accessibilityLabel: string; isExpanded?: boolean; onPress: () => void };

export function FloatingButton({ accessibilityLabel, isExpanded, onPress }: Props) {
  const bottom = useBottomInset() + spacing.page;
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? '135deg' : '0deg', { duration: durationsMs.normal }) }],
  }));
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-expanded={isExpanded}
      haptic="impact"
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}
    >
      <Animated.View style={iconStyle}>
        <Icon name="plus" size={28} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.page,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
});
