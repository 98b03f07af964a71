import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { FolderInvite } from '@/api/generated/api.schemas';
import { acceptInvite } from '@/api/generated/folders';
import { Button, Column, QueryView, Row, Screen, ScrollContent, Skeleton, Text, UserAvatar } from '@/components/common';
import { FolderUnavailableState } from '@/components/folders/FolderUnavailableState';
import { useFolderMutation, useInvite } from '@/hooks/folders/useFolders';
import { showErrorToast } from '@/stores/toastStore';
import { colors, radii, spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatPlural } from '@/utils/format';
import foldersIllustration from '@assets/illustrations/folders.webp';

const ILLUSTRATION_SIZE = 200;

export function InviteScreen({ route, navigation }: RootScreenProps<'Invite'>) {
  const { inviteCode } = route.params;
  const query = useInvite(inviteCode);
  const acceptance = useFolderMutation(() => acceptInvite(inviteCode));

  function joinFolder() {
    acceptance.mutate(undefined, {
      onSuccess: ({ id }) => navigation.replace('FolderDetail', { folderId: id }),
      onError: (error) => {
        showErrorToast(error);
        void query.refetch();
      },
    });
  }

  return (
    <Screen
      title="Invitation"
      footer={
        query.data && (
          <Button
            label={query.data.isMember ? 'Open folder' : 'Join folder'}
            isLoading={acceptance.isPending}
            onPress={joinFolder}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<InviteSkeleton />}>
        {(invite) =>
          invite ? (
            <InviteSummary invite={invite} />
          ) : (
            <FolderUnavailableState
              title="This link no longer works"
              message="Ask the person who invited you for a new one."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function InviteSummary({ invite: { name, owner, memberCount, isMember } }: { invite: FolderInvite }) {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <Image source={foldersIllustration} accessibilityLabel="" style={styles.illustration} />
      <Text role="heading" variant="display" align="center">
        {name}
      </Text>
      <Row gap="sm" style={styles.owner}>
        <UserAvatar url={owner.avatarMediaUrl} name={owner.handle} size={32} />
        <Text variant="secondary" weight="medium" style={styles.ownerText}>
          {owner.handle} · {formatPlural(memberCount, 'member')}
        </Text>
      </Row>
      <Text color="textSecondary" align="center">
        {isMember
          ? "You're already a member of this folder."
          : 'Join to add looks and pieces, then vote and comment together.'}
      </Text>
    </ScrollContent>
  );
}

function InviteSkeleton() {
  return (
    <Column gap="lg" style={styles.content}>
      <Skeleton width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} radius={radii.circle} />
      <Skeleton width="60%" height={32} />
      <Skeleton width="40%" height={20} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  illustration: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE },
  owner: {
    maxWidth: '100%',
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.circle,
    backgroundColor: colors.surface,
  },
  ownerText: { flexShrink: 1 },
});
