import { Image } from 'expo-image';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import outfitsIllustration from '@assets/illustrations/outfits.webp';

import { Text, Touchable } from '@/components/common';
import { useCanvasGestures } from '@/hooks/wardrobe/useCanvasGestures';
import { colors, PORTRAIT_ASPECT_RATIO, radii, spacing } from '@/styles/tokens';
import { removeById } from '@/utils/collections';
import { placePiece } from '@/utils/wardrobe/outfitLayout';
import type { OutfitPiece, Placement } from '@/utils/wardrobe/outfits';

import { CanvasPiece } from './CanvasPiece';

type Props = {
  pieces: OutfitPiece[];
  selectedId: string | null;
  width: number;
  onChange: (pieces: OutfitPiece[]) => void;
  onSelect: (id: string | null) => void;
  onAdd: () => void;
  ref: Ref<View>;
};

export function CollageCanvas({ pieces, selectedId, width, onChange, onSelect, onAdd, ref }: Props) {
  function handlePlace(id: string, placement: Placement) {
    onSelect(id);
    onChange(placePiece(pieces, id, placement));
  }

  const { livePlacements, canvasGesture, createDragGesture } = useCanvasGestures({
    pieces,
    selectedId,
    canvasWidth: width,
    onPlace: handlePlace,
  });

  if (pieces.length === 0) {
    return (
      <Touchable
        accessibilityLabel="Add your first piece"
        onPress={onAdd}
        style={[styles.canvas, styles.emptyCanvas, { width }]}
      >
        <Image source={outfitsIllustration} accessibilityLabel="" contentFit="contain" style={styles.illustration} />
        <Text variant="subheading" align="center">
          Start with one piece
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          Tap to add it, or let us suggest an outfit.
        </Text>
      </Touchable>
    );
  }
  return (
    <GestureDetector gesture={canvasGesture}>
      <View collapsable={false} style={[styles.canvas, { width }]}>
        <View ref={ref} collapsable={false} style={styles.surface}>
          {selectedId !== null && (
            <Touchable
              accessibilityLabel="Deselect piece"
              onPress={() => onSelect(null)}
              style={StyleSheet.absoluteFill}
            />
          )}
          {pieces.map((piece) => (
            <CanvasPiece
              key={piece.id}
              piece={piece}
              livePlacements={livePlacements}
              dragGesture={createDragGesture(piece.id)}
              isSelected={piece.id === selectedId}
              onSelect={() => onSelect(piece.id)}
              onPlace={(placement) => handlePlace(piece.id, placement)}
              onRemove={() => onChange(removeById(pieces, piece.id))}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    aspectRatio: PORTRAIT_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  surface: { flex: 1, backgroundColor: colors.surface },
  emptyCanvas: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.lg },
  illustration: { flexShrink: 1, width: '60%', aspectRatio: 1 },
});
