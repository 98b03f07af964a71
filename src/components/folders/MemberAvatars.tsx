import { StyleSheet, View } from 'react-native';

import type { Folder } from '@/api/generated/api.schemas';
import { Row, UserAvatar } from '@/components/common';
import { colors, radii, spacing } from '@/styles/tokens';

const MAX_AVATAR_COUNT = 3;

type Props = { members: Folder['members']; size: number };

export function MemberAvatars({ members, size }: Props) {
  return (
    <Row>
      {members.slice(0, MAX_AVATAR_COUNT).map(({ user }, index) => (
        <View key={user.id} style={[styles.ring, index > 0 && styles.overlap]}>
          <UserAvatar url={user.avatarMediaUrl} name={user.handle} size={size} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: radii.circle, backgroundColor: colors.background },
  overlap: { marginLeft: -spacing.sm },
});
