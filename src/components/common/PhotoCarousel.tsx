import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';

import { sizes, spacing } from '@/styles/tokens';
import type { Size } from '@/utils/pinLayout';

import { Badge } from './Badge';
import { Touchable } from './Touchable';

/** A drag must move this far sideways, in points, before it pages. Vertical drags scroll the screen. */
const PAGING_THRESHOLD = 12;

function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-PAGING_THRESHOLD, PAGING_THRESHOLD]);
}

type Props<Item> = {
  items: Item[];
  frame: Size;
  index: number;
  onIndexChange: (index: number) => void;
  renderSlide: (item: Item, index: number) => ReactElement;
};

/** Swipeable slides, with a counter that also pages when it is pressed. */
export function PhotoCarousel<Item>({ items, frame, index, onIndexChange, renderSlide }: Props<Item>) {
  const carouselRef = useRef<CarouselRef>(null);
  if (items.length < 2) return items[0] === undefined ? null : renderSlide(items[0], 0);
  return (
    <>
      <Carousel
        ref={carouselRef}
        data={items}
        loop={false}
        renderWindowSize={3}
        renderItem={(slide) => renderSlide(slide.item, slide.index)}
        onSnapToItem={onIndexChange}
        onConfigurePanGesture={configurePanGesture}
        style={frame}
      />
      <Touchable
        accessibilityLabel={`Photo ${index + 1} of ${items.length}. Next photo`}
        onPress={() => carouselRef.current?.scrollTo({ index: (index + 1) % items.length, animated: true })}
        style={styles.counter}
      >
        <Badge tone="dark" label={`${index + 1} / ${items.length}`} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.xs,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
