import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radii } from '@/styles/tokens';

type Props = {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
};

export function ProgressBar({ progress, accessibilityLabel }: Props) {
  const percentage = Math.round(progress * 100);
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: durationsMs.normal }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.circle,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.circle, backgroundColor: colors.accent },
});
