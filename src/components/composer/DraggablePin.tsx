import { useLayoutEffect } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPinContainerStyle, TagPin } from '@/components/looks/TagPin';
import type { DraftTag } from '@/utils/lookDraft';
import type { PinPlacement, Point } from '@/utils/pinLayout';

const NO_TRANSLATION = { x: 0, y: 0 };

type Props = {
  tag: DraftTag;
  placement: PinPlacement;
  frameWidth: number;
  /** Receives the pin's new centre in its frame, in points. */
  onDrop: (centre: Point) => void;
};

export function DraggablePin({ tag, placement, frameWidth, onDrop }: Props) {
  const translation = useSharedValue(NO_TRANSLATION);
  // The translation stays until `tag` has its new position, so that the pin does not jump back in between.
  useLayoutEffect(() => translation.set(NO_TRANSLATION), [tag, translation]);

  const pan = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => translation.set({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }) =>
      scheduleOnRN(onDrop, { x: placement.x + translationX, y: placement.y + translationY }),
    );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID="draggable-pin" style={[getPinContainerStyle(placement, frameWidth), animatedStyle]}>
        <TagPin item={tag} labelSide={placement.labelSide} />
      </Animated.View>
    </GestureDetector>
  );
}
