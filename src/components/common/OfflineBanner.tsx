import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { OFFLINE_MESSAGE } from '@/api/errors';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { colors, radii, spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Animated.View role="status" entering={FadeIn} style={styles.banner}>
      <Icon name="cloud-off-outline" size={20} color="textInverse" />
      <Text variant="secondary" color="textInverse">
        {OFFLINE_MESSAGE}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
  },
});
