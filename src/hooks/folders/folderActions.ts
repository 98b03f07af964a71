import type { Folder, FolderItem, UserSummary } from '@/api/generated/api.schemas';
import { deleteFolder, removeFolderItem, removeFolderMember } from '@/api/generated/folders';
import { confirmAndSend } from '@/hooks/common/confirmAndSend';

import { folderKeys } from './folderCache';

export function confirmAndDeleteFolder({ id, name, members }: Folder) {
  return confirmAndSend(() => deleteFolder(id), folderKeys.all, {
    title: `Delete ${name}?`,
    message:
      members.length > 1 ? 'Its items, votes and comments will be gone for every member.' : "This can't be undone.",
    confirmLabel: 'Delete',
  });
}

export function confirmAndLeaveFolder({ id, name, ownerId }: Folder, userId: string) {
  return confirmAndSend(() => removeFolderMember(id, userId), folderKeys.all, {
    title: `Leave ${name}?`,
    message:
      ownerId === userId
        ? 'What you added stays, and the member who joined first becomes the owner.'
        : "What you added stays. You'll need an invite link to come back.",
    confirmLabel: 'Leave',
  });
}

export function confirmAndRemoveMember(folder: Folder, user: UserSummary) {
  return confirmAndSend(() => removeFolderMember(folder.id, user.id), folderKeys.all, {
    title: `Remove ${user.handle}?`,
    message: "What they added stays. The invite link will stop working, so that they can't rejoin with it.",
    confirmLabel: 'Remove',
  });
}

export function confirmAndRemoveItem({ id, title }: FolderItem) {
  return confirmAndSend(() => removeFolderItem(id), folderKeys.all, {
    title: 'Remove from this folder?',
    message: `${title} will be removed, with any votes and comments.`,
    confirmLabel: 'Remove',
  });
}
