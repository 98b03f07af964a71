import { StyleSheet, View } from 'react-native';

import type { Folder } from '@/api/generated/api.schemas';
import { Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { radii, spacing } from '@/styles/tokens';
import { formatFolderSummary } from '@/utils/folderLabels';

import { FolderItemImage } from './FolderItemImage';
import { MemberAvatars } from './MemberAvatars';

const TILE_GAP = 2;

type Props = { folder: Folder };

export function FolderCard({ folder }: Props) {
  const navigation = useAppNavigation();
  const { id, name, previews, members } = folder;
  const summary = formatFolderSummary(folder, useIsLargeText() ? '\n' : undefined);
  return (
    <Touchable
      accessibilityLabel={name}
      accessibilityHint={summary}
      onPress={() => navigation.navigate('FolderDetail', { folderId: id })}
      style={styles.card}
    >
      <View style={styles.collage}>
        <FolderItemImage item={previews[0]} style={styles.largeTile} />
        <View style={styles.sideColumn}>
          <FolderItemImage item={previews[1]} style={styles.smallTile} />
          <FolderItemImage item={previews[2]} style={styles.smallTile} />
        </View>
        {members.length > 1 && (
          <View style={styles.members}>
            <MemberAvatars members={members} size={24} />
          </View>
        )}
      </View>
      <Text variant="subheading" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {summary}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  collage: {
    flexDirection: 'row',
    gap: TILE_GAP,
    aspectRatio: 1,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  largeTile: { flex: 5 },
  sideColumn: { flex: 3, gap: TILE_GAP },
  smallTile: { flex: 1 },
  members: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
});
