import { StyleSheet, View } from 'react-native';

import type { Profile } from '@/api/generated/api.schemas';
import { Column, Row, Text, Touchable, UserAvatar } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useLookCount, useProfile } from '@/hooks/social/useProfile';
import { sizes } from '@/styles/tokens';
import type { FollowRelation } from '@/types/navigation/social';
import { formatCompactCount } from '@/utils/format';

export const PROFILE_PHOTO_SIZE = 80;

type Props = { user: Pick<Profile, 'handle' | 'displayName' | 'bio' | 'avatarMediaUrl'> };

export function ProfileSummary({ user: { handle, displayName, bio, avatarMediaUrl } }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { data: profile } = useProfile(handle);
  const lookCount = useLookCount(handle);

  function getOpenHandler(relation: FollowRelation) {
    return profile?.canViewProfile ? () => navigation.push('Follows', { handle, relation }) : undefined;
  }

  const statistics = (
    <Row>
      <Statistic label={lookCount === 1 ? 'Look' : 'Looks'} count={profile?.canViewProfile ? lookCount : undefined} />
      <Statistic
        label={profile?.followerCount === 1 ? 'Follower' : 'Followers'}
        count={profile?.followerCount}
        onPress={getOpenHandler('followers')}
      />
      <Statistic label="Following" count={profile?.followingCount} onPress={getOpenHandler('following')} />
    </Row>
  );
  const name = <Text variant="subheading">{displayName}</Text>;

  return (
    <Column gap="md">
      <Row gap="md">
        <UserAvatar url={avatarMediaUrl} name={handle} size={PROFILE_PHOTO_SIZE} />
        <Column flex={1}>{isLargeText ? name : statistics}</Column>
      </Row>
      <Column gap={isLargeText ? 'sm' : undefined}>
        {isLargeText ? statistics : name}
        {bio !== '' && (
          <Text variant="secondary" color="textSecondary">
            {bio}
          </Text>
        )}
      </Column>
    </Column>
  );
}

function Statistic({ label, count, onPress }: { label: string; count?: number; onPress?: () => void }) {
  const value = count === undefined ? '–' : formatCompactCount(count);
  const content = (
    <>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.statistic}>{content}</View>;
  return (
    <Touchable accessibilityLabel={`${value} ${label}`} onPress={onPress} style={styles.statistic}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  statistic: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
});
