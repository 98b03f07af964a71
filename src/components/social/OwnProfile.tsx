import { StyleSheet } from 'react-native';

import type { Me } from '@/api/generated/api.schemas';
import { EmptyState, Icon, Row, RowChevron, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useFollowRequests } from '@/hooks/social/useFollows';
import { colors, radii, spacing } from '@/styles/tokens';
import { formatPlural } from '@/utils/format';
import feedIllustration from '@assets/illustrations/feed.webp';

import { ProfileSummary } from './ProfileSummary';
import { ProfileTabs } from './ProfileTabs';

const SHORTCUTS = [
  { route: 'Orders', icon: 'package-variant-closed' },
  { route: 'Folders', icon: 'folder-heart-outline' },
  { route: 'Avatars', icon: 'account-multiple-outline' },
  { route: 'Earnings', icon: 'wallet-outline' },
] as const;

type Props = { me: Me };

export function OwnProfile({ me }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <ProfileTabs
      handle={me.handle}
      emptyLooks={
        <EmptyState
          illustration={feedIllustration}
          title="Post your first look"
          message="Tag what you wear and earn 10% of each sale."
          action={{ label: 'Post a look', onPress: () => navigation.navigate('PostComposer') }}
        />
      }
    >
      <ProfileSummary user={me} />
      <FollowRequestBanner />
      <Row gap="sm" wrap>
        {SHORTCUTS.map(({ route, icon }) => (
          <Touchable
            key={route}
            accessibilityLabel={route}
            onPress={() => navigation.navigate(route)}
            style={[styles.shortcut, isLargeText && styles.wideShortcut]}
          >
            <Icon name={icon} />
            <Text variant="caption" weight="medium" numberOfLines={1}>
              {route}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ProfileTabs>
  );
}

function FollowRequestBanner() {
  const navigation = useAppNavigation();
  const { data: requests = [], hasNextPage } = useFollowRequests();
  if (requests.length === 0) return null;
  const label = hasNextPage ? `${requests.length}+ follow requests` : formatPlural(requests.length, 'follow request');
  return (
    <Touchable accessibilityLabel={label} onPress={() => navigation.navigate('FollowRequests')} style={styles.banner}>
      <Icon name="account-clock-outline" />
      <Text variant="secondary" weight="semibold" style={styles.bannerLabel}>
        {label}
      </Text>
      <RowChevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  wideShortcut: { flexBasis: '40%', flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentSubtle,
  },
  bannerLabel: { flex: 1 },
});
