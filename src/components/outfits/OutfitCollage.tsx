import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Outfit } from '@/api/generated/api.schemas';
import { Icon, RemoteImage } from '@/components/common';
import { useOutfitPieces } from '@/hooks/wardrobe/queries';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import { getPlacementStyle } from '@/utils/wardrobe/outfitLayout';

type Props = { outfit: Outfit; style?: StyleProp<ViewStyle> };

/** Draws the canvas from its pieces, so that it needs no upload and follows changes to the garments. */
export function OutfitCollage({ outfit, style }: Props) {
  const pieces = useOutfitPieces(outfit.itemRefs);
  return (
    <View style={[styles.canvas, style]}>
      {pieces.length === 0 && <Icon name="hanger" color="borderStrong" />}
      {pieces.map((piece, index) => (
        <RemoteImage
          key={index}
          url={piece.thumbnailUrl}
          isTransparent
          contentFit="contain"
          style={[styles.piece, getPlacementStyle(piece)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { aspectRatio: PORTRAIT_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  piece: { position: 'absolute' },
});
