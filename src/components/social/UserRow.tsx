import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { UserListItem, UserSummary } from '@/api/generated/api.schemas';
import { Column, Row, SkeletonRows, Text, Touchable, UserAvatar } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useAuthStore } from '@/stores/authStore';
import { spacing } from '@/styles/tokens';
import { FollowButton } from './FollowButton';

const AVATAR_SIZE = 48;

type Props = {
  user: UserSummary;
  /** Controls at the trailing edge, or below the name in large text. */
  children?: ReactNode;
};

export function UserRow({ user: { handle, displayName, avatarMediaUrl }, children }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" wrap>
      <Touchable
        accessibilityLabel={handle}
        accessibilityHint={displayName}
        onPress={() => navigation.push('UserProfile', { handle })}
        style={[styles.user, isLargeText && styles.fullWidth]}
      >
        <UserAvatar url={avatarMediaUrl} name={handle} size={AVATAR_SIZE} />
        <Column flex={1}>
          <Text weight="semibold" numberOfLines={1}>
            {handle}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {displayName}
          </Text>
        </Column>
      </Touchable>
      {!!children && (
        <Row gap="sm" style={isLargeText && styles.controlsBelowName}>
          {children}
        </Row>
      )}
    </Row>
  );
}

export function FollowableUserRow({ user }: { user: UserListItem }) {
  const isMe = useAuthStore((state) => state.userId === user.id);
  return <UserRow user={user}>{!isMe && <FollowButton user={user} style={styles.followButton} />}</UserRow>;
}

export function UserRowSkeleton() {
  return <SkeletonRows imageSize={AVATAR_SIZE} isImageRound />;
}

const styles = StyleSheet.create({
  fullWidth: { flexBasis: '100%' },
  user: { flexGrow: 1, flexShrink: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controlsBelowName: { marginLeft: AVATAR_SIZE + spacing.md, marginBottom: spacing.md },
  followButton: { minWidth: 104 },
});
