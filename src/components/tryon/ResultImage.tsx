import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { TryOnJob } from '@/api/generated/api.schemas';
import { Badge, RemoteImage, Touchable } from '@/components/common';
import { triggerHaptic } from '@/services/haptics';
import { colors, durationsMs, PORTRAIT_ASPECT_RATIO, radii, sizes, spacing } from '@/styles/tokens';

import { listItemTitles } from './ResultTile';

const REVEAL_TIMING = { duration: 1100, easing: Easing.inOut(Easing.cubic) };
const EDGE_HEIGHT = 3;

type Props = {
  job: TryOnJob;
  /** Wipes from the original photo to the result once it has loaded. */
  shouldReveal: boolean;
};

export function ResultImage({ job, shouldReveal }: Props) {
  const [height, setHeight] = useState(0);
  const [isComparing, setIsComparing] = useState(false);
  const revealedFraction = useSharedValue(shouldReveal ? 0 : 1);
  const clipStyle = useAnimatedStyle(() => ({
    height: revealedFraction.get() * (height + EDGE_HEIGHT),
    opacity: withTiming(isComparing ? 0 : 1, { duration: durationsMs.fast }),
  }));

  function revealResult() {
    if (revealedFraction.get() > 0) return;
    triggerHaptic('success');
    revealedFraction.set(withTiming(1, REVEAL_TIMING));
  }

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.frame}>
      <RemoteImage url={job.avatar.framedPhotoUrl} isPrivate transition={0} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.clip, clipStyle]}>
        <RemoteImage
          url={job.resultUrl}
          isPrivate
          accessibilityLabel={`Try-on result: ${listItemTitles(job)}`}
          onLoadEnd={revealResult}
          style={{ height }}
        />
        <View style={styles.edge} />
      </Animated.View>
      <Badge
        label={isComparing ? 'Original photo' : 'AI image'}
        icon={isComparing ? 'camera-outline' : 'auto-fix'}
        tone="overlay"
        style={styles.label}
      />
      <Touchable
        accessibilityLabel="Hold to compare"
        onPressIn={() => setIsComparing(true)}
        onPressOut={() => setIsComparing(false)}
        style={styles.compareButton}
      >
        <Badge label="Compare" icon="compare" tone="overlay" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: PORTRAIT_ASPECT_RATIO, overflow: 'hidden', borderRadius: radii.card },
  clip: { position: 'absolute', width: '100%', overflow: 'hidden' },
  edge: { position: 'absolute', bottom: 0, width: '100%', height: EDGE_HEIGHT, backgroundColor: colors.accent },
  label: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  compareButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
});
