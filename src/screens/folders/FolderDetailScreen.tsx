import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Folder, ListFolderItemsSort } from '@/api/generated/api.schemas';
import {
  Column,
  EmptyState,
  PaginatedList,
  QueryView,
  Row,
  Screen,
  SkeletonGrid,
  Text,
  Touchable,
  UnderlineTabs,
} from '@/components/common';
import { FolderItemCard } from '@/components/folders/FolderItemCard';
import { FolderMenu } from '@/components/folders/FolderMenu';
import { FolderUnavailableState } from '@/components/folders/FolderUnavailableState';
import { InviteButton } from '@/components/folders/InviteButton';
import { MemberAvatars } from '@/components/folders/MemberAvatars';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation, useOpenTab } from '@/hooks/common/useAppNavigation';
import { invalidateFolders } from '@/hooks/folders/folderCache';
import { useFolderItems } from '@/hooks/folders/useFolderItems';
import { useFolder } from '@/hooks/folders/useFolders';
import { useAuthStore } from '@/stores/authStore';
import { PORTRAIT_ASPECT_RATIO, sizes, spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatFolderAudience } from '@/utils/folderLabels';
import { toOptions } from '@/utils/labels';
import foldersIllustration from '@assets/illustrations/folders.webp';

const SORT_OPTIONS = toOptions<ListFolderItemsSort>({ newest: 'Newest', top_voted: 'Top voted' });

const skeleton = <SkeletonGrid aspectRatio={PORTRAIT_ASPECT_RATIO} hasCaption />;

export function FolderDetailScreen({ route }: RootScreenProps<'FolderDetail'>) {
  const query = useFolder(route.params.folderId);
  return (
    <Screen title={query.data?.name ?? 'Folder'} actions={query.data && <FolderMenu folder={query.data} />}>
      <QueryView query={query} skeleton={skeleton}>
        {(folder) => (folder ? <FolderItems folder={folder} /> : <FolderUnavailableState />)}
      </QueryView>
    </Screen>
  );
}

function FolderItems({ folder }: { folder: Folder }) {
  const [sort, setSort] = useState<ListFolderItemsSort>('newest');
  const query = useFolderItems(folder.id, sort);
  const userId = useAuthStore((state) => state.userId);
  const openTab = useOpenTab();
  return (
    <PaginatedList
      query={query}
      onRefresh={invalidateFolders}
      numColumns={2}
      keyExtractor={(item) => item.id}
      renderItem={(item) => (
        <FolderItemCard item={item} canRemove={userId === folder.ownerId || userId === item.addedBy?.id} />
      )}
      header={
        <Column gap="xs" hasPageMargin style={styles.header}>
          <MemberSummary folder={folder} />
          {folder.itemCount > 1 && <UnderlineTabs options={SORT_OPTIONS} value={sort} onChange={setSort} />}
        </Column>
      }
      skeleton={skeleton}
      empty={
        <EmptyState
          illustration={foldersIllustration}
          title="Nothing saved yet"
          message="Tap the bookmark on a look, a product or one of your own pieces to add it here."
          action={{ label: 'Find looks', onPress: () => openTab('Feed') }}
          secondaryAction={{ label: 'Browse the shop', onPress: () => openTab('Shop') }}
        />
      }
    />
  );
}

function MemberSummary({ folder }: { folder: Folder }) {
  const navigation = useAppNavigation();
  const audience = formatFolderAudience(folder);
  const isLargeText = useIsLargeText();
  return (
    <Row justify="space-between" gap="sm" wrap>
      <Touchable
        accessibilityLabel={audience}
        onPress={() => navigation.navigate('FolderMembers', { folderId: folder.id })}
        style={styles.members}
      >
        {!isLargeText && <MemberAvatars members={folder.members} size={36} />}
        <Text variant="secondary" color="textSecondary">
          {audience}
        </Text>
      </Touchable>
      <InviteButton folder={folder} size="small" variant={folder.itemCount > 0 ? 'primary' : 'dark'} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  members: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
});
