import type { Folder } from '@/api/generated/api.schemas';
import { EmptyState, IconButton, PaginatedList, Screen, Sheet, SkeletonGrid } from '@/components/common';
import { FolderCard } from '@/components/folders/FolderCard';
import { FolderNameForm } from '@/components/folders/FolderNameForm';
import { useSheet } from '@/hooks/common/useSheet';
import { useFolders } from '@/hooks/folders/useFolders';
import type { RootScreenProps } from '@/types/navigation';
import foldersIllustration from '@assets/illustrations/folders.webp';

export function FoldersScreen({ navigation }: RootScreenProps<'Folders'>) {
  const query = useFolders();
  const sheet = useSheet();

  function openNewFolder({ id }: Folder) {
    sheet.close();
    navigation.navigate('FolderDetail', { folderId: id });
  }

  return (
    <Screen title="Folders" actions={<IconButton icon="plus" accessibilityLabel="New folder" onPress={sheet.open} />}>
      <PaginatedList
        query={query}
        numColumns={2}
        keyExtractor={(folder) => folder.id}
        renderItem={(folder) => <FolderCard folder={folder} />}
        skeleton={<SkeletonGrid hasCaption />}
        empty={
          <EmptyState
            illustration={foldersIllustration}
            title="No folders yet"
            message="Collect looks and pieces for a trip or an event, then invite friends to vote."
            action={{ label: 'Create a folder', onPress: sheet.open }}
          />
        }
      />
      <Sheet {...sheet.props} title="New folder">
        <FolderNameForm submitLabel="Create folder" onSaved={openNewFolder} />
      </Sheet>
    </Screen>
  );
}
