import type { UserSummary } from '@/api/generated/api.schemas';
import { Button, Column, EmptyState, ListRow, PaginatedList, Screen, Text, UserAvatar } from '@/components/common';
import { UserRowSkeleton } from '@/components/social/UserRow';
import { useBlockedUsers, useUnblockUser } from '@/hooks/trust/useBlocks';
import peopleIllustration from '@assets/illustrations/people.webp';

export function BlockedAccountsScreen() {
  const query = useBlockedUsers();
  const explanation = (
    <Column hasPageMargin>
      <Text variant="secondary" color="textSecondary">
        {"You and these accounts can't see each other. Unblocking doesn't bring back follows or shared folders."}
      </Text>
    </Column>
  );
  return (
    <Screen title="Blocked accounts">
      <PaginatedList
        query={query}
        header={query.data?.length ? explanation : undefined}
        keyExtractor={(user) => user.id}
        // The key stops a recycled cell from showing the previous account's spinner.
        renderItem={(user) => <BlockedUserRow key={user.id} user={user} />}
        skeleton={<UserRowSkeleton />}
        empty={
          <EmptyState
            illustration={peopleIllustration}
            title="You haven't blocked anyone"
            message="To block someone, open the menu on their profile, look or comment."
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user: { handle, displayName } }: { user: UserSummary }) {
  const unblocking = useUnblockUser(handle);
  return (
    <ListRow
      title={handle}
      description={displayName}
      // A blocked user's photo is not served.
      leading={<UserAvatar url={null} name={handle} size={48} />}
      hasDivider={false}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${handle}`}
          variant="secondary"
          size="small"
          isLoading={unblocking.isPending}
          onPress={unblocking.mutate}
        />
      }
    />
  );
}
