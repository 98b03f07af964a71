import { useAnimatedStyle, useSharedValue, withSequence, withSpring, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/styles/tokens';

const PEAK_SCALE = 1.3;

/** A style that grows and springs back each time `startBounce` is called. */
export function useBounce() {
  const scale = useSharedValue(1);
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function startBounce() {
    scale.set(withSequence(withTiming(PEAK_SCALE, { duration: durationsMs.fast }), withSpring(1)));
  }

  return { bounceStyle, startBounce };
}
