import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, sizes, spacing } from '@/styles/tokens';

import { OfflineBanner } from './OfflineBanner';
import { BackButton } from './ScreenHeader';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  /** Set once the photo has scrolled away, so that text does not run under the buttons. */
  isOpaque?: boolean;
  /** Shown only while `isOpaque`. */
  title?: string;
  children?: ReactNode;
};

/** The distance from the top of the screen to the bottom of the bar's buttons, in points. */
export function useOverlayBarHeight() {
  return useSafeAreaInsets().top + sizes.touchTarget + 2 * spacing.sm;
}

/** The back button and `children`, floating over the top of a full-bleed screen. */
export function OverlayBar({ isOpaque = false, title, children }: Props) {
  const { top: topInset } = useSafeAreaInsets();
  const fillStyle = useAnimatedStyle(() => ({ opacity: withTiming(Number(isOpaque), { duration: durationsMs.fast }) }));
  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <Row justify="space-between" gap="sm" hasPageMargin style={styles.buttons}>
        <BackButton variant="overlay" />
        {isOpaque && !!title && (
          <Text variant="subheading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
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
  title: { flex: 1 },
  buttons: { paddingVertical: spacing.sm, pointerEvents: 'box-none' },
});
