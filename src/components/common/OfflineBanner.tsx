import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { OFFLINE_MESSAGE } from '@/api/errors';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useSheet } from '@/hooks/common/useSheet';
import { useMutationQueueStore, usePendingMutationCount } from '@/stores/mutationQueueStore';
import { radii, sizes, spacing } from '@/styles/tokens';
import { formatPlural } from '@/utils/format';

import { Icon, type IconName } from './Icon';
import { PendingChangesSheet, RejectedChangesSheet } from './MutationQueueSheets';
import { Text } from './Text';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

/** The height of the banners in points, which is the same on every screen. */
export const useOfflineBannerHeight = create(() => 0);

function reportHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
  // A hidden screen has no width.
  if (layout.width > 0) useOfflineBannerHeight.setState(layout.height);
}

/** Reports a lost connection, the edits that wait for it, and the edits that the server has rejected. */
export function OfflineBanner() {
  const isOnline = useIsOnline();
  const pendingCount = usePendingMutationCount();
  const rejectedCount = useMutationQueueStore((state) => state.rejectedMutations.length);
  const hasSendFailed = useMutationQueueStore((state) => state.failureCount > 0);
  return (
    <View onLayout={reportHeight}>
      {!isOnline && pendingCount === 0 && <Banner icon="cloud-off-outline" tone="dark" message={OFFLINE_MESSAGE} />}
      {(!isOnline || hasSendFailed) && pendingCount > 0 && <PendingBanner count={pendingCount} isOnline={isOnline} />}
      {rejectedCount > 0 && <RejectedBanner count={rejectedCount} />}
    </View>
  );
}

function PendingBanner({ count, isOnline }: { count: number; isOnline: boolean }) {
  const sheet = useSheet();
  const message = `${isOnline ? "Can't sync yet" : OFFLINE_MESSAGE}. ${formatPlural(count, 'change')} waiting.`;
  return (
    <>
      <Banner
        icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
        tone="dark"
        message={message}
        onPress={sheet.open}
      />
      <PendingChangesSheet {...sheet.props} />
    </>
  );
}

function RejectedBanner({ count }: { count: number }) {
  const sheet = useSheet();
  const message = `${formatPlural(count, 'change')} couldn't be saved`;
  return (
    <>
      <Banner icon="alert-circle-outline" tone="danger" message={message} onPress={sheet.open} />
      <RejectedChangesSheet {...sheet.props} />
    </>
  );
}

type BannerProps = { icon: IconName; tone: Tone; message: string; onPress?: () => void };

function Banner({ icon, tone, message, onPress }: BannerProps) {
  const { backgroundColor, color } = TONES[tone];
  const content = (
    <View style={[styles.content, { backgroundColor }]}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="secondary" color={color} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={20} color={color} />}
    </View>
  );
  return (
    <Animated.View role="status" aria-live="polite" entering={FadeIn} style={styles.banner}>
      {onPress ? (
        <Touchable accessibilityLabel={message} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
