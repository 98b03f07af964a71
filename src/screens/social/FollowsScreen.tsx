import { useState } from 'react';

import type { UserListItem } from '@/api/generated/api.schemas';
import { Button, Column, EmptyState, PaginatedList, Screen, UnderlineTabs } from '@/components/common';
import { FollowableUserRow, UserRow, UserRowSkeleton } from '@/components/social/UserRow';
import { useMe } from '@/hooks/auth/useMe';
import { confirmAndRemoveFollower, useFollows } from '@/hooks/social/useFollows';
import type { RootScreenProps } from '@/types/navigation';
import type { FollowRelation } from '@/types/navigation/social';
import { toOptions } from '@/utils/labels';
import peopleIllustration from '@assets/illustrations/people.webp';

const TABS = toOptions<FollowRelation>({ followers: 'Followers', following: 'Following' });

export function FollowsScreen({ route, navigation }: RootScreenProps<'Follows'>) {
  const { handle } = route.params;
  const [relation, setRelation] = useState(route.params.relation);
  const query = useFollows(handle, relation);
  const isOwnProfile = useMe().data?.handle === handle;
  const isFollowerList = relation === 'followers';
  const name = isOwnProfile ? 'you' : handle;
  return (
    <Screen title={handle}>
      <Column flex={1} gap="sm">
        <Column hasPageMargin>
          <UnderlineTabs options={TABS} value={relation} onChange={setRelation} />
        </Column>
        <PaginatedList
          key={relation}
          query={query}
          keyExtractor={(user) => user.id}
          renderItem={(user) =>
            isOwnProfile && isFollowerList ? <OwnFollowerRow user={user} /> : <FollowableUserRow user={user} />
          }
          skeleton={<UserRowSkeleton />}
          empty={
            <EmptyState
              illustration={peopleIllustration}
              title={isFollowerList ? 'No followers yet' : 'Not following anyone yet'}
              message={
                isFollowerList
                  ? `People who follow ${name} show up here.`
                  : `People ${name} ${isOwnProfile ? 'follow' : 'follows'} show up here.`
              }
              action={{ label: 'Find people', onPress: () => navigation.push('Search', { type: 'users' }) }}
            />
          }
        />
      </Column>
    </Screen>
  );
}

function OwnFollowerRow({ user }: { user: UserListItem }) {
  return (
    <UserRow user={user}>
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${user.handle}`}
        variant="secondary"
        size="small"
        onPress={() => confirmAndRemoveFollower(user.handle)}
      />
    </UserRow>
  );
}
