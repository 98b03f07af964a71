import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { LookMedia, Tag } from '@/api/generated/api.schemas';
import { BlurredBackdrop, RemoteImage, Touchable } from '@/components/common';
import { LookVideo } from '@/components/looks/LookVideo';
import { describeTaggedItem, getPinContainerStyle, TagPin } from '@/components/looks/TagPin';
import { createTapGesture } from '@/utils/gestures';
import { placePins, type Size } from '@/utils/pinLayout';

const PIN_STAGGER_MS = 70;

type Props = {
  media: LookMedia;
  /** A video shows only its poster until it has been transcoded. */
  content: 'photo' | 'video' | 'poster';
  frame: Size;
  tags: Tag[];
  accessibilityLabel: string;
  onTap: () => void;
  onDoubleTap: () => void;
  onPressTag: (tag: Tag) => void;
};

/** One photo or video with its pins. It is never cropped, so every pin is in view. */
export function LookSlide({ media, content, frame, tags, accessibilityLabel, onTap, onDoubleTap, onPressTag }: Props) {
  const taps = Gesture.Exclusive(
    createTapGesture().numberOfTaps(2).onStart(onDoubleTap).withTestId('look-double-tap'),
    createTapGesture().onStart(onTap),
  );
  return (
    <View style={frame}>
      <GestureDetector gesture={taps} touchAction="pan-y">
        <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
          <BlurredBackdrop url={media.thumbnailUrl} />
          <RemoteImage
            url={media.thumbnailUrl}
            isTransparent
            contentFit="contain"
            transition={0}
            style={StyleSheet.absoluteFill}
          />
          {content === 'photo' && (
            <RemoteImage url={media.url} isTransparent contentFit="contain" style={StyleSheet.absoluteFill} />
          )}
        </View>
      </GestureDetector>
      {content === 'video' && <LookVideo url={media.url} />}
      {placePins(tags, media, frame).map(({ tag, ...placement }, index) => (
        <Animated.View
          key={tag.id}
          entering={FadeIn.delay(index * PIN_STAGGER_MS)}
          style={getPinContainerStyle(placement, frame.width)}
        >
          <Touchable
            accessibilityLabel={`Tag: ${describeTaggedItem(tag)}`}
            haptic="selection"
            onPress={() => onPressTag(tag)}
          >
            <TagPin item={tag} labelSide={placement.labelSide} />
          </Touchable>
        </Animated.View>
      ))}
    </View>
  );
}
