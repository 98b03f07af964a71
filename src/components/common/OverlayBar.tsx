import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, sizes, spacing } from '@/styles/tokens';

import { OfflineBanner } from './OfflineBanner';
import { BackButton } from './ScreenHeader';
import { Row } from './Stack';

type Props = {
  /** Set once the photo has scrolled away, so that text does not run under the buttons. */
  isOpaque?: boolean;
  children?: ReactNode;
};

/** The distance from the top of the screen to the bottom of the bar's buttons, in points. */
export function useOverlayBarHeight() {
  return useSafeAreaInsets().top + sizes.touchTarget + 2 * spacing.sm;
}

/** The back button and `children`, floating over the top of a full-bleed screen. */
export function OverlayBar({ isOpaque = false, children }: Props) {
  const { top: topInset } = useSafeAreaInsets();
  const fillStyle = useAnimatedStyle(() => ({ opacity: withTiming(Number(isOpaque), { duration: durationsMs.fast }) }));
  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <Row justify="space-between" hasPageMargin style={styles.buttons}>
        <BackButton variant="overlay" />
        <Row gap="sm">{children}</Row>
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  fill: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  buttons: { paddingVertical: spacing.sm, pointerEvents: 'box-none' },
});
