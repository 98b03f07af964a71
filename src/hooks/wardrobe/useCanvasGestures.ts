import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import { constrainPlacement } from '@/utils/wardrobe/outfitLayout';
import type { OutfitPiece, Placement } from '@/utils/wardrobe/outfits';

/** Below a scroll view's threshold, so that dragging a piece does not scroll the page. */
const DRAG_THRESHOLD_PT = 2;

type Options = {
  pieces: OutfitPiece[];
  selectedId: string | null;
  canvasWidth: number;
  onPlace: (id: string, placement: Placement) => void;
};

/**
 * Dragging moves the touched piece. Pinching and twisting anywhere on the canvas change the selected one,
 * which may be too small for two fingers. Gestures update `livePlacements` and call `onPlace` when they end.
 */
export function useCanvasGestures({ pieces, selectedId, canvasWidth, onPlace }: Options) {
  const livePlacements = useSharedValue<Record<string, Placement>>({});
  // A string, so that a render that changes no placement does not reset a gesture in progress.
  const savedPlacements = JSON.stringify(
    Object.fromEntries(pieces.map(({ id, x, y, size, rotation }) => [id, { x, y, size, rotation }])),
  );
  useEffect(() => livePlacements.set(JSON.parse(savedPlacements)), [livePlacements, savedPlacements]);

  const changePlacement = (id: string | null, getChanges: (placement: Placement) => Partial<Placement>) => {
    'worklet';
    const placement = id && livePlacements.get()[id];
    if (placement)
      livePlacements.set({
        ...livePlacements.get(),
        [id]: constrainPlacement({ ...placement, ...getChanges(placement) }),
      });
  };

  const commitPlacement = (id: string | null) => {
    'worklet';
    const placement = id && livePlacements.get()[id];
    if (placement) scheduleOnRN(onPlace, id, placement);
  };

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange }) => changePlacement(selectedId, ({ size }) => ({ size: size * scaleChange })))
    .onEnd(() => commitPlacement(selectedId));

  const twist = Gesture.Rotation()
    .withTestId('twist')
    .onChange(({ rotationChange }) =>
      changePlacement(selectedId, ({ rotation }) => ({ rotation: rotation + (rotationChange * 180) / Math.PI })),
    )
    .onEnd(() => commitPlacement(selectedId));

  const createDragGesture = (id: string) =>
    Gesture.Pan()
      .withTestId(`drag-${id}`)
      .minDistance(DRAG_THRESHOLD_PT)
      .simultaneousWithExternalGesture(pinch, twist)
      .onChange(({ changeX, changeY }) => {
        changePlacement(id, ({ x, y }) => ({
          x: x + changeX / canvasWidth,
          y: y + (changeY * PORTRAIT_ASPECT_RATIO) / canvasWidth,
        }));
      })
      .onEnd(() => commitPlacement(id));

  return { livePlacements, canvasGesture: Gesture.Simultaneous(pinch, twist), createDragGesture };
}
