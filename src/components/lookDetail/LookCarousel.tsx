import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { Look, LookMedia, Tag } from '@/api/generated/api.schemas';
import { Badge, Icon, PhotoCarousel, Row, Touchable } from '@/components/common';
import { useLike } from '@/hooks/looks/useLike';
import { triggerHaptic } from '@/services/haptics';
import { durationsMs, sizes, spacing } from '@/styles/tokens';
import type { Size } from '@/utils/pinLayout';

import { LookSlide } from './LookSlide';

const HEART_SIZE = 104;

type Props = { look: Look; frame: Size; onPressTag: (tag: Tag) => void };

/** A look's media. A tap hides or shows the pins, and a double tap likes the look. */
export function LookCarousel({ look, frame, onPressTag }: Props) {
  const { isLiked, setIsLiked } = useLike(look);
  const [mediaIndex, setMediaIndex] = useState(0);
  const [arePinsVisible, setArePinsVisible] = useState(true);
  const heartScale = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));
  const mediaCount = look.media.length;
  const isUnplayable = look.mediaType === 'video' && (look.status === 'pending' || look.status === 'failed');
  const togglePins = () => setArePinsVisible((areVisible) => !areVisible);

  function likeLook() {
    triggerHaptic('impact');
    heartScale.set(
      withSequence(withSpring(1), withDelay(durationsMs.fast, withTiming(0, { duration: durationsMs.fast }))),
    );
    if (!isLiked) setIsLiked(true);
  }

  function renderSlide(media: LookMedia, index: number) {
    return (
      <LookSlide
        media={media}
        content={isUnplayable ? 'poster' : look.mediaType}
        frame={frame}
        tags={arePinsVisible ? look.tags.filter((tag) => tag.mediaIndex === index) : []}
        accessibilityLabel={`Look by ${look.author.handle}, ${index + 1} of ${mediaCount}`}
        onTap={togglePins}
        onDoubleTap={likeLook}
        onPressTag={onPressTag}
      />
    );
  }

  return (
    <View style={[frame, styles.frame]}>
      <PhotoCarousel
        items={look.media}
        frame={frame}
        index={mediaIndex}
        onIndexChange={setMediaIndex}
        renderSlide={renderSlide}
      />
      <Row gap="sm" style={styles.badges}>
        {look.tags.length > 0 && (
          <Touchable
            accessibilityLabel={arePinsVisible ? 'Hide tags' : 'Show tags'}
            onPress={togglePins}
            style={styles.badgeButton}
          >
            <Badge tone={arePinsVisible ? 'dark' : 'overlay'} icon="tag-outline" label={String(look.itemCount)} />
          </Touchable>
        )}
        {look.media[mediaIndex]?.isAiGenerated && <Badge tone="overlay" icon="creation" label="AI image" />}
      </Row>
      <Animated.View style={[StyleSheet.absoluteFill, styles.heart, heartStyle]}>
        <Icon name="heart" size={HEART_SIZE} color="background" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  badges: { position: 'absolute', left: spacing.page, bottom: spacing.xs, minHeight: sizes.touchTarget },
  badgeButton: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  heart: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
