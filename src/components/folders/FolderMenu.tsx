import type { Folder } from '@/api/generated/api.schemas';
import { IconButton, OptionSheet, Sheet, type SheetOption } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSheet } from '@/hooks/common/useSheet';
import { confirmAndDeleteFolder, confirmAndLeaveFolder } from '@/hooks/folders/folderActions';
import { useAuthStore } from '@/stores/authStore';

import { FolderNameForm } from './FolderNameForm';

type Props = { folder: Folder };

export function FolderMenu({ folder }: Props) {
  const navigation = useAppNavigation();
  const userId = useAuthStore((state) => state.userId);
  const optionSheet = useSheet();
  const renameSheet = useSheet();
  const isOwner = userId === folder.ownerId;
  const closeIfRemoved = (isRemoved: boolean) => isRemoved && navigation.goBack();

  const options: SheetOption[] = [
    {
      icon: 'account-multiple-outline',
      title: 'Members',
      description: 'See who has access',
      onPress: () => navigation.navigate('FolderMembers', { folderId: folder.id }),
    },
  ];
  if (isOwner) {
    options.push({
      icon: 'pencil-outline',
      title: 'Rename',
      description: 'Give it a new name',
      onPress: renameSheet.open,
    });
  }
  if (userId && (!isOwner || folder.members.length > 1)) {
    options.push({
      icon: 'exit-to-app',
      title: 'Leave folder',
      description: 'It stays for the other members',
      isDestructive: true,
      onPress: () => confirmAndLeaveFolder(folder, userId).then(closeIfRemoved),
    });
  }
  if (isOwner) {
    options.push({
      icon: 'trash-can-outline',
      title: 'Delete folder',
      description: 'Remove it for everyone',
      isDestructive: true,
      onPress: () => confirmAndDeleteFolder(folder).then(closeIfRemoved),
    });
  }

  return (
    <>
      <IconButton icon="dots-horizontal" accessibilityLabel="Folder options" onPress={optionSheet.open} />
      <OptionSheet {...optionSheet.props} title="This folder" options={options} />
      <Sheet {...renameSheet.props} title="Rename folder">
        <FolderNameForm folder={folder} submitLabel="Save" onSaved={renameSheet.close} />
      </Sheet>
    </>
  );
}
