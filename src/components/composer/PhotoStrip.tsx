import { StyleSheet } from 'react-native';

import { HorizontalScroll, Icon, RemoteImage, Touchable } from '@/components/common';
import { colors, radii, spacing } from '@/styles/tokens';
import type { DraftMedia } from '@/utils/lookDraft';

type Props = {
  photos: DraftMedia[];
  selectedUrl: string;
  onSelect: (url: string) => void;
  /** Leave undefined when no further photo can be added. */
  onAdd?: () => void;
};

export function PhotoStrip({ photos, selectedUrl, onSelect, onAdd }: Props) {
  return (
    <HorizontalScroll gap="xs" isInsidePageMargin>
      {photos.map(({ url }, index) => (
        <Touchable
          key={url}
          role="radio"
          aria-checked={url === selectedUrl}
          accessibilityLabel={`Photo ${index + 1}`}
          onPress={() => onSelect(url)}
          style={[styles.tile, url === selectedUrl && styles.selectedTile]}
        >
          <RemoteImage url={url} isPrivate radius={spacing.sm} style={styles.photo} />
        </Touchable>
      ))}
      {onAdd && (
        <Touchable accessibilityLabel="Add photos" onPress={onAdd} style={[styles.tile, styles.addTile]}>
          <Icon name="image-plus-outline" color="textSecondary" />
        </Touchable>
      )}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  tile: { width: 60, height: 72, padding: 2, borderWidth: 2, borderColor: colors.background, borderRadius: radii.card },
  selectedTile: { borderColor: colors.accent },
  addTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  photo: { flex: 1 },
});
