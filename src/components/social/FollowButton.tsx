import type { StyleProp, ViewStyle } from 'react-native';

import type { FollowStatus } from '@/api/generated/api.schemas';
import { Button } from '@/components/common';
import { type FollowTarget, useFollow } from '@/hooks/social/useFollow';
import { triggerHaptic } from '@/services/haptics';

const LABELS: Record<FollowStatus, string> = { none: 'Follow', requested: 'Requested', following: 'Following' };

type Props = {
  /** From a query whose key starts with `userKeys.all`, which is refetched after a change. */
  user: FollowTarget;
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
};

export function FollowButton({ user, size = 'small', style }: Props) {
  const { followStatus, toggleFollow } = useFollow(user);
  return (
    <Button
      label={LABELS[followStatus]}
      accessibilityLabel={`${LABELS[followStatus]} ${user.handle}`}
      variant={followStatus === 'none' ? 'dark' : 'secondary'}
      size={size}
      onPress={() => {
        triggerHaptic('impact');
        toggleFollow();
      }}
      style={style}
    />
  );
}
