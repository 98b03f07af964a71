import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { Badge, RemoteImage } from '@/components/common';
import { LookVideo } from '@/components/looks/LookVideo';
import { colors, radii, spacing } from '@/styles/tokens';
import { createTapGesture } from '@/utils/gestures';
import type { DraftMedia, DraftTag } from '@/utils/lookDraft';
import { fitInside, placePins, type Point } from '@/utils/pinLayout';

import { DraggablePin } from './DraggablePin';

const MAX_HEIGHT_RATIO = 0.6;

type Props = {
  media: DraftMedia;
  isVideo: boolean;
  tags: DraftTag[];
  /** Positions are fractions of the media. */
  onTap: (position: Point) => void;
  onMoveTag: (tag: DraftTag, position: Point) => void;
  /** Controls that float over the canvas. */
  children?: ReactNode;
};

/** The uncropped photo or video on which tags are placed and moved. */
export function TagCanvas({ media, isVideo, tags, onTap, onMoveTag, children }: Props) {
  const window = useWindowDimensions();
  const size = fitInside(media, { width: window.width - 2 * spacing.page, height: window.height * MAX_HEIGHT_RATIO });
  const toPosition = ({ x, y }: Point) => ({ x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1) });
  const tap = createTapGesture().onStart((event) => onTap(toPosition(event)));

  return (
    <View style={[size, styles.canvas]}>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View accessible role="img" aria-label={isVideo ? 'Your video' : 'Your photo'} style={StyleSheet.absoluteFill}>
          {!isVideo && <RemoteImage url={media.url} isPrivate style={StyleSheet.absoluteFill} />}
        </View>
      </GestureDetector>
      {isVideo && <LookVideo url={media.url} />}
      {media.isAiGenerated && <Badge tone="overlay" icon="creation" label="AI image" style={styles.aiBadge} />}
      {tags.length === 0 && (
        <Badge tone="dark" icon="gesture-tap" label="Tap a garment to tag it" style={styles.hint} />
      )}
      {placePins(tags, media, size).map(({ tag, ...placement }) => (
        <DraggablePin
          key={tag.id}
          tag={tag}
          placement={placement}
          frameWidth={size.width}
          onDrop={(centre) => onMoveTag(tag, toPosition(centre))}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  hint: { position: 'absolute', top: '50%', alignSelf: 'center', pointerEvents: 'none' },
  aiBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
