import type { UserListItem } from '@/api/generated/api.schemas';
import { approveFollower, removeFollower } from '@/api/generated/me';
import { Button, EmptyState, IconButton, PaginatedList, Screen } from '@/components/common';
import { UserRow, UserRowSkeleton } from '@/components/social/UserRow';
import { useFollowRequestMutation, useFollowRequests } from '@/hooks/social/useFollows';
import type { RootScreenProps } from '@/types/navigation';
import peopleIllustration from '@assets/illustrations/people.webp';

export function FollowRequestsScreen({ navigation }: RootScreenProps<'FollowRequests'>) {
  return (
    <Screen title="Follow requests">
      <PaginatedList
        query={useFollowRequests()}
        keyExtractor={(user) => user.id}
        // The key stops a recycled cell from showing the previous request's spinner.
        renderItem={(user) => <FollowRequestRow key={user.id} user={user} />}
        skeleton={<UserRowSkeleton />}
        empty={
          <EmptyState
            illustration={peopleIllustration}
            title="No requests waiting"
            message="When your profile or wardrobe is for followers only, you choose who can follow you."
            action={{ label: 'Privacy settings', onPress: () => navigation.popTo('Settings') }}
          />
        }
      />
    </Screen>
  );
}

function FollowRequestRow({ user }: { user: UserListItem }) {
  const approval = useFollowRequestMutation(() => approveFollower(user.handle));
  const rejection = useFollowRequestMutation(() => removeFollower(user.handle));
  return (
    <UserRow user={user}>
      <Button
        label="Accept"
        accessibilityLabel={`Accept ${user.handle}`}
        variant="dark"
        size="small"
        isLoading={approval.isPending}
        disabled={rejection.isPending}
        onPress={approval.mutate}
      />
      <IconButton
        icon="close"
        variant="surface"
        accessibilityLabel={`Decline ${user.handle}`}
        disabled={approval.isPending || rejection.isPending}
        onPress={rejection.mutate}
      />
    </UserRow>
  );
}
