import { isNotFoundError } from '@/api/errors';
import type { Profile } from '@/api/generated/api.schemas';
import { EmptyState, QueryView, Screen } from '@/components/common';
import { FollowButton } from '@/components/social/FollowButton';
import { ProfileSkeleton } from '@/components/social/ProfileSkeleton';
import { ProfileSummary } from '@/components/social/ProfileSummary';
import { ProfileTabs } from '@/components/social/ProfileTabs';
import { ShareButton } from '@/components/social/ShareButton';
import { ProfileOptionsButton } from '@/components/trust/ProfileOptionsButton';
import { useMe } from '@/hooks/auth/useMe';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useProfile } from '@/hooks/social/useProfile';
import type { RootScreenProps } from '@/types/navigation';
import feedIllustration from '@assets/illustrations/feed.webp';
import lockedIllustration from '@assets/illustrations/locked.webp';
import peopleIllustration from '@assets/illustrations/people.webp';

import { ProfileScreen } from './ProfileScreen';

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>) {
  const handle = route.params.handle.toLowerCase();
  const { data: me } = useMe();
  return handle === me?.handle ? <ProfileScreen /> : <OtherProfileScreen handle={handle} />;
}

function OtherProfileScreen({ handle }: { handle: string }) {
  const navigation = useAppNavigation();
  const query = useProfile(handle);
  if (isNotFoundError(query.error)) {
    return (
      <Screen title={handle}>
        <EmptyState
          illustration={peopleIllustration}
          title="This profile isn't available"
          message="The username may have changed, or the account was closed."
          action={{ label: 'Search for people', onPress: () => navigation.replace('Search', { type: 'users' }) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={handle}
      actions={
        <>
          <ShareButton path={`/users/${handle}`} title={`@${handle}`} />
          {query.data && <ProfileOptionsButton profile={query.data} />}
        </>
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <ProfileTabs handle={handle} emptyLooks={<NoLooksState profile={profile} />}>
            <ProfileSummary user={profile} />
            <FollowButton user={profile} />
          </ProfileTabs>
        )}
      </QueryView>
    </Screen>
  );
}

function NoLooksState({ profile: { handle, canViewProfile, profileVisibility, followStatus } }: { profile: Profile }) {
  if (canViewProfile) {
    return (
      <EmptyState
        illustration={feedIllustration}
        title="No looks yet"
        message={`When ${handle} posts a look, you'll see it here.`}
      />
    );
  }
  if (profileVisibility === 'private') {
    return (
      <EmptyState
        illustration={lockedIllustration}
        title="This profile is private"
        message={`Only ${handle} can see these looks.`}
      />
    );
  }
  return (
    <EmptyState
      illustration={lockedIllustration}
      title="For followers only"
      message={
        followStatus === 'requested'
          ? `You'll see these looks once ${handle} accepts your request.`
          : `Ask to follow ${handle} to see their looks.`
      }
    />
  );
}
