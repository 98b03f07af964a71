import { StyleSheet } from 'react-native';

import type { FolderItem } from '@/api/generated/api.schemas';
import { CommentThread } from '@/components/comments/CommentThread';
import { Column, Row, Screen, Text } from '@/components/common';
import { FolderItemImage } from '@/components/folders/FolderItemImage';
import { FolderUnavailableState } from '@/components/folders/FolderUnavailableState';
import { VoteButtons } from '@/components/folders/VoteButtons';
import { createItemCommentSource, useFolderItem } from '@/hooks/folders/useFolderItems';
import { useFolder, useIsFolderOwner } from '@/hooks/folders/useFolders';
import { colors, PORTRAIT_ASPECT_RATIO, radii, spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';

export function FolderCommentsScreen({ route }: RootScreenProps<'FolderComments'>) {
  const { folderId, itemId } = route.params;
  const { data: item } = useFolderItem(itemId);
  const isOwner = useIsFolderOwner(useFolder(folderId).data);
  if (item === null) {
    return (
      <Screen title="Comments">
        <FolderUnavailableState
          title="This item isn't available"
          message="It was removed, or you no longer have access to it."
        />
      </Screen>
    );
  }
  return (
    <CommentThread
      source={createItemCommentSource(itemId)}
      reportType="folder_comment"
      canModerate={isOwner}
      header={item && <ItemSummary item={item} />}
    />
  );
}

function ItemSummary({ item }: { item: FolderItem }) {
  return (
    <Row gap="lg" style={styles.summary}>
      <FolderItemImage item={item} style={styles.image} />
      <Column flex={1} gap="xs">
        <Text variant="subheading">{item.title}</Text>
        <Text variant="secondary" color="textSecondary">
          Added by {item.addedBy?.handle ?? 'a former member'}
        </Text>
        <VoteButtons item={item} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  image: { width: 104, aspectRatio: PORTRAIT_ASPECT_RATIO, borderRadius: radii.card },
});
