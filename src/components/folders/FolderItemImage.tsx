import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { FolderPreview } from '@/api/generated/api.schemas';
import { RemoteImage } from '@/components/common';
import { colors } from '@/styles/tokens';

type Props = { item: FolderPreview | undefined; style: StyleProp<ViewStyle> };

/** A look's photo fills the tile; a cut-out is inset on it. Without an item the tile is blank. */
export function FolderItemImage({ item, style }: Props) {
  const isPhoto = item?.refType === 'look';
  return (
    <View style={[styles.tile, style]}>
      <RemoteImage
        url={item?.thumbnailUrl}
        isTransparent
        contentFit={isPhoto ? 'cover' : 'contain'}
        style={isPhoto ? StyleSheet.absoluteFill : styles.cutout}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: colors.surface },
  cutout: { position: 'absolute', top: '10%', right: '10%', bottom: '10%', left: '10%' },
});
