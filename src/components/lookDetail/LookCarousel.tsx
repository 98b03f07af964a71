import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';

import type { Look, LookMedia, Tag } from '@/api/generated/api.schemas';
import { Badge, Icon, Row, Touchable } from '@/components/common';
import { useLike } from '@/hooks/looks/useLike';
import { triggerHaptic } from '@/services/haptics';
import { durationsMs, sizes, spacing } from '@/styles/tokens';
import type { Size } from '@/utils/pinLayout';

import { LookSlide } from './LookSlide';

/** A drag must move this far sideways, in points, before it pages. Vertical drags scroll the screen. */
const PAGING_THRESHOLD = 12;
const HEART_SIZE = 104;

function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-PAGING_THRESHOLD, PAGING_THRESHOLD]);
}

type Props = { look: Look; frame: Size; onPressTag: (tag: Tag) => void };

/** A look's media. A tap hides or shows the pins, and a double tap likes the look. */
export function LookCarousel({ look, frame, onPressTag }: Props) {
  const { isLiked, setIsLiked } = useLike(look);
  const carouselRef = useRef<CarouselRef>(null);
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
      {mediaCount === 1 ? (
        renderSlide(look.cover, 0)
      ) : (
        <>
          <Carousel
            ref={carouselRef}
            data={look.media}
            loop={false}
            renderWindowSize={3}
            renderItem={({ item, index }) => renderSlide(item, index)}
            onSnapToItem={setMediaIndex}
            onConfigurePanGesture={configurePanGesture}
            style={frame}
          />
          <Touchable
            accessibilityLabel={`Photo ${mediaIndex + 1} of ${mediaCount}. Next photo`}
            onPress={() => carouselRef.current?.scrollTo({ index: (mediaIndex + 1) % mediaCount, animated: true })}
            style={[styles.badgeButton, styles.counter]}
          >
            <Badge tone="dark" label={`${mediaIndex + 1} / ${mediaCount}`} />
          </Touchable>
        </>
      )}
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
  counter: { position: 'absolute', right: spacing.page, bottom: spacing.xs },
  heart: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
