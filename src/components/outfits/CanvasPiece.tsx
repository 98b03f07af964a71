import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, ZoomIn } from 'react-native-reanimated';

import { IconCircle, RemoteImage, Touchable } from '@/components/common';
import { colors, durationsMs, radii, sizes } from '@/styles/tokens';
import { getPlacementStyle } from '@/utils/wardrobe/outfitLayout';
import type { OutfitPiece, Placement } from '@/utils/wardrobe/outfits';

const MOVE_STEP = 0.05;

/** A screen reader's alternative to dragging. */
const MOVE_ACTIONS = [
  { name: 'left', label: 'Move left', changeX: -MOVE_STEP, changeY: 0 },
  { name: 'right', label: 'Move right', changeX: MOVE_STEP, changeY: 0 },
  { name: 'up', label: 'Move up', changeX: 0, changeY: -MOVE_STEP },
  { name: 'down', label: 'Move down', changeX: 0, changeY: MOVE_STEP },
];

type Props = {
  piece: OutfitPiece;
  livePlacements: SharedValue<Record<string, Placement>>;
  dragGesture: PanGesture;
  isSelected: boolean;
  onSelect: () => void;
  onPlace: (placement: Placement) => void;
  onRemove: () => void;
};

export function CanvasPiece({ piece, livePlacements, dragGesture, isSelected, onSelect, onPlace, onRemove }: Props) {
  const { id, x, y, size, rotation } = piece;
  const [imageRatio, setImageRatio] = useState(1);
  const placementStyle = useAnimatedStyle(() =>
    getPlacementStyle(livePlacements.get()[id] ?? { x, y, size, rotation }),
  );
  // Cancels the piece's rotation, which would turn the remove icon into a plus sign.
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-(livePlacements.get()[id]?.rotation ?? rotation)}deg` }],
  }));
  // Only the image's own rectangle within the square takes touches, so narrow trousers do not cover their neighbours.
  const imageBounds = {
    width: `${100 * Math.min(1, imageRatio)}%`,
    height: `${100 / Math.max(1, imageRatio)}%`,
  } as const;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onPlace({ x: x + action.changeX, y: y + action.changeY, size, rotation });
  }

  return (
    <Animated.View style={[styles.square, isSelected && styles.raised, placementStyle]}>
      <GestureDetector gesture={dragGesture}>
        <Animated.View entering={ZoomIn.duration(durationsMs.normal)} style={[styles.bounds, imageBounds]}>
          <Touchable
            accessibilityLabel={piece.title}
            accessibilityHint="Selects this piece"
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={onSelect}
            style={[styles.frame, isSelected && styles.selectedFrame]}
          >
            <RemoteImage
              url={piece.thumbnailUrl}
              isTransparent
              contentFit="contain"
              onLoad={({ source }) => setImageRatio(source.width / source.height)}
              style={styles.image}
            />
          </Touchable>
          {isSelected && (
            <Touchable accessibilityLabel={`Remove ${piece.title}`} onPress={onRemove} style={styles.remove}>
              <Animated.View style={uprightStyle}>
                <IconCircle icon="close" size={26} fill="accent" />
              </Animated.View>
            </Touchable>
          )}
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  square: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  raised: { zIndex: 1 },
  bounds: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  frame: { flex: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.chip },
  selectedFrame: { borderColor: colors.accent },
  image: { flex: 1, pointerEvents: 'none' },
  remove: {
    position: 'absolute',
    top: -sizes.touchTarget / 3,
    right: -sizes.touchTarget / 3,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
