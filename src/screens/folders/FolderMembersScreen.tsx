import { Badge, Button, List, QueryView, Screen } from '@/components/common';
import { FolderUnavailableState } from '@/components/folders/FolderUnavailableState';
import { InviteButton } from '@/components/folders/InviteButton';
import { UserRow, UserRowSkeleton } from '@/components/social/UserRow';
import { confirmAndRemoveMember } from '@/hooks/folders/folderActions';
import { useFolder, useIsFolderOwner } from '@/hooks/folders/useFolders';
import type { RootScreenProps } from '@/types/navigation';

export function FolderMembersScreen({ route }: RootScreenProps<'FolderMembers'>) {
  const query = useFolder(route.params.folderId);
  const folder = query.data;
  const isOwner = useIsFolderOwner(folder);
  const canInvite = isOwner || !!folder?.inviteCode;
  return (
    <Screen title="Members" footer={folder && canInvite && <InviteButton folder={folder} />}>
      <QueryView query={query} skeleton={<UserRowSkeleton />}>
        {() =>
          folder ? (
            <List
              data={folder.members}
              onRefresh={query.refetch}
              keyExtractor={({ user }) => user.id}
              renderItem={({ user, role }) => (
                <UserRow user={user}>
                  {role === 'owner' && <Badge label="Owner" tone="accent" />}
                  {role === 'member' && isOwner && (
                    <Button
                      label="Remove"
                      accessibilityLabel={`Remove ${user.handle}`}
                      variant="secondary"
                      size="small"
                      onPress={() => confirmAndRemoveMember(folder, user)}
                    />
                  )}
                </UserRow>
              )}
            />
          ) : (
            <FolderUnavailableState />
          )
        }
      </QueryView>
    </Screen>
  );
}
