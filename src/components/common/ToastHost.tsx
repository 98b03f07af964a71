import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/stores/toastStore';
import { colors, durationsMs, radii, shadows, sizes, spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { useOfflineBannerHeight } from './OfflineBanner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
const ICONS = { success: 'check-circle', info: 'information', error: 'alert-circle' } as const;

/** Presents the latest toast below the header and the offline banner, clear of the keyboard. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { top: topInset } = useSafeAreaInsets();
  const bannerHeight = useOfflineBannerHeight();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, kind, action } = toast;
  return (
    <Animated.View
      key={message}
      role="status"
      testID="toast"
      entering={FadeInUp.duration(durationsMs.normal)}
      style={[styles.toast, { top: topInset + sizes.header + bannerHeight }]}
    >
      <View style={styles.content}>
        <Icon name={ICONS[kind]} size={20} color="accent" />
        <Text variant="secondary" weight="medium" color="textInverse" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="secondary" weight="bold" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
