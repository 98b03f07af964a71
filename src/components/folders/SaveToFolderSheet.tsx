import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Folder } from '@/api/generated/api.schemas';
import {
  Button,
  Icon,
  IconCircle,
  ListRow,
  QueryView,
  Sheet,
  type SheetProps,
  SkeletonRows,
  Text,
  Touchable,
} from '@/components/common';
import { useFolders } from '@/hooks/folders/useFolders';
import { type SaveTarget, useSavedItems, useSaveMutation } from '@/hooks/folders/useSavedItems';
import { showToast } from '@/stores/toastStore';
import { radii, sizes } from '@/styles/tokens';
import { formatFolderSummary } from '@/utils/folderLabels';

import { FolderItemImage } from './FolderItemImage';
import { FolderNameForm } from './FolderNameForm';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { target: SaveTarget };

export function SaveToFolderSheet({ target, ...sheetProps }: Props) {
  const { mutate } = useSaveMutation(target);

  function saveToNewFolder({ id, name }: Folder) {
    sheetProps.onClose();
    mutate({ folderId: id, isSaved: true }, { onSuccess: () => showToast(`Saved to ${name}`) });
  }

  return (
    <Sheet {...sheetProps} title="Save to a folder">
      <FolderChoices target={target} onFolderCreated={saveToNewFolder} />
    </Sheet>
  );
}

function FolderChoices({ target, onFolderCreated }: { target: SaveTarget; onFolderCreated: (folder: Folder) => void }) {
  const query = useFolders();
  const [isCreating, setIsCreating] = useState(false);
  const hasNoFolder = query.data?.length === 0;

  if (isCreating || hasNoFolder) {
    return (
      <>
        <Text variant="secondary" color="textSecondary">
          Only you can see a new folder, until you invite friends to it.
        </Text>
        <FolderNameForm submitLabel="Create and save" onSaved={onFolderCreated} />
      </>
    );
  }
  return (
    <QueryView query={query} skeleton={<SkeletonRows hasPageMargin={false} rowCount={3} />}>
      {(folders) => (
        <View>
          <ListRow
            title="New folder"
            description="Keep it to yourself or plan with friends"
            leading={<IconCircle icon="plus" fill="accentSubtle" />}
            trailing={null}
            hasDivider={false}
            onPress={() => setIsCreating(true)}
          />
          {folders.map((folder) => (
            <FolderChoice key={folder.id} folder={folder} target={target} />
          ))}
          {query.hasNextPage && (
            <Button
              label="Show more"
              variant="text"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </View>
      )}
    </QueryView>
  );
}

function FolderChoice({ folder, target }: { folder: Folder; target: SaveTarget }) {
  const savedItems = useSavedItems(target);
  const { mutate, isPending, variables } = useSaveMutation(target);
  const isSaved = isPending ? variables.isSaved : savedItems.some(({ folderId }) => folderId === folder.id);
  const [preview] = folder.previews;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSaved}
      accessibilityLabel={folder.name}
      haptic="selection"
      onPress={() => mutate({ folderId: folder.id, isSaved: !isSaved })}
    >
      <ListRow
        title={folder.name}
        description={formatFolderSummary(folder)}
        hasDivider={false}
        leading={
          preview ? <FolderItemImage item={preview} style={styles.preview} /> : <IconCircle icon="folder-outline" />
        }
        trailing={
          isSaved ? (
            <IconCircle icon="check-bold" size={sizes.icon} fill="accent" />
          ) : (
            <Icon name="circle-outline" color="borderStrong" />
          )
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { width: 48, height: 48, borderRadius: radii.card },
});
