import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import type { LookCard } from '@/api/generated/api.schemas';
import { Icon, Text, Touchable } from '@/components/common';
import { useBounce } from '@/hooks/common/useBounce';
import { useLike } from '@/hooks/looks/useLike';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { formatCount, formatPlural } from '@/utils/format';

const OVERLAY_SIZE = 30;
const OVERLAY_ICON_SIZE = 18;

type Props = {
  look: LookCard;
  /** `overlay` is a small disc for use on a photo; `inline` shows the count. */
  variant: 'overlay' | 'inline';
  style?: StyleProp<ViewStyle>;
};

export function LikeButton({ look, variant, style }: Props) {
  const { isLiked, likeCount, setIsLiked } = useLike(look);
  const { bounceStyle, startBounce } = useBounce();
  const isOverlay = variant === 'overlay';

  function toggleLike() {
    if (!isLiked) startBounce();
    setIsLiked(!isLiked);
  }

  return (
    <Touchable
      accessibilityLabel={`${isLiked ? 'Unlike' : 'Like'}, ${formatPlural(likeCount, 'like')}`}
      haptic="impact"
      onPress={toggleLike}
      style={[styles.button, isOverlay && styles.overlayButton, style]}
    >
      <Animated.View style={[isOverlay && styles.disc, bounceStyle]}>
        <Icon
          name={isLiked ? 'heart' : 'heart-outline'}
          color={isLiked ? 'danger' : 'text'}
          size={isOverlay ? OVERLAY_ICON_SIZE : sizes.icon}
        />
      </Animated.View>
      {!isOverlay && (
        <Text variant="secondary" weight="semibold">
          {formatCount(likeCount)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  overlayButton: { justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: OVERLAY_SIZE,
    height: OVERLAY_SIZE,
    borderRadius: radii.circle,
    backgroundColor: colors.surfaceTranslucent,
  },
});
