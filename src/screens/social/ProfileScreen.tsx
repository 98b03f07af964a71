import { IconButton, QueryView, Screen } from '@/components/common';
import { OwnProfile } from '@/components/social/OwnProfile';
import { ProfileSkeleton } from '@/components/social/ProfileSkeleton';
import { ShareButton } from '@/components/social/ShareButton';
import { useMe } from '@/hooks/auth/useMe';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';

export function ProfileScreen() {
  const navigation = useAppNavigation();
  const query = useMe();
  const handle = query.data?.handle;
  return (
    <Screen
      title={handle ?? 'Profile'}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel="Edit profile"
            onPress={() => navigation.navigate('EditProfile', { section: 'profile' })}
          />
          {!!handle && <ShareButton path={`/users/${handle}`} title={`@${handle}`} />}
          <IconButton
            icon="cog-outline"
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(me) => <OwnProfile me={me} />}
      </QueryView>
    </Screen>
  );
}
