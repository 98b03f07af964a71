import { StyleSheet } from 'react-native';

import type { Look } from '@/api/generated/api.schemas';
import { Badge, Column, Row, Text, Touchable, UserAvatar } from '@/components/common';
import { FollowButton } from '@/components/social/FollowButton';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useProfile } from '@/hooks/social/useProfile';
import { useAuthStore } from '@/stores/authStore';
import { sizes, spacing } from '@/styles/tokens';
import { formatRelativeTime } from '@/utils/dates';
import { VISIBILITY_LABELS } from '@/utils/labels';

type Props = { look: Look };

export function LookAuthorRow({ look: { author, createdAt, itemCount, status, visibility } }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isOwnLook = useAuthStore((state) => state.userId === author.id);
  const { data: profile } = useProfile(author.handle);
  return (
    <Row gap="md">
      <Touchable
        accessibilityLabel={`${author.handle}'s profile`}
        accessibilityHint={itemCount > 0 ? 'Earns commission on this look' : undefined}
        onPress={() => navigation.push('UserProfile', { handle: author.handle })}
        style={styles.author}
      >
        {!isLargeText && <UserAvatar url={author.avatarMediaUrl} name={author.handle} size={sizes.touchTarget} />}
        <Column flex={1}>
          <Text variant="subheading" numberOfLines={1}>
            {author.handle}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(createdAt)}
            {itemCount > 0 && ' · Earns commission'}
          </Text>
        </Column>
      </Touchable>
      {isOwnLook && status === 'published' && (
        <Badge icon={visibility === 'public' ? 'earth' : 'lock-outline'} label={VISIBILITY_LABELS[visibility]} />
      )}
      {!isOwnLook && profile && <FollowButton user={profile} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
