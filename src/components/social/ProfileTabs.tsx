import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LookCard } from '@/api/generated/api.schemas';
import {
  Badge,
  Column,
  IconCircle,
  type IconName,
  PaginatedList,
  RemoteImage,
  SkeletonGrid,
  Touchable,
  UnderlineTabs,
} from '@/components/common';
import { LookStatusBadge } from '@/components/looks/LookStatus';
import { UserWardrobeGrid } from '@/components/wardrobe/UserWardrobeGrid';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { usePendingLookPolling, useUserLooks } from '@/hooks/looks/useLooks';
import { invalidateUsers } from '@/hooks/social/userCache';
import { PORTRAIT_ASPECT_RATIO, radii, spacing } from '@/styles/tokens';
import { toOptions } from '@/utils/labels';

const TAB_LABELS = { looks: 'Looks', wardrobe: 'Wardrobe' };

type Props = {
  handle: string;
  /** Shown on the Looks tab when the viewer can see none. */
  emptyLooks: ReactElement;
  /** Scrolls above the tabs. */
  children: ReactNode;
};

export function ProfileTabs({ handle, emptyLooks, children }: Props) {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('looks');
  const looks = useUserLooks(handle);
  const header = (
    <Column gap="md" hasPageMargin style={styles.header}>
      {children}
      <UnderlineTabs options={toOptions(TAB_LABELS)} value={tab} onChange={setTab} />
    </Column>
  );
  if (tab === 'wardrobe') return <UserWardrobeGrid handle={handle} header={header} />;
  return (
    <PaginatedList
      query={looks}
      onRefresh={() => Promise.all([looks.refetch(), invalidateUsers()])}
      header={header}
      numColumns={3}
      gap={spacing.sm}
      keyExtractor={(look) => look.id}
      renderItem={(look) => <LookTile look={look} />}
      skeleton={<SkeletonGrid columnCount={3} aspectRatio={PORTRAIT_ASPECT_RATIO} />}
      empty={emptyLooks}
    />
  );
}

function getTileIcon({ visibility, mediaType, mediaCount }: LookCard): IconName | undefined {
  if (visibility === 'private') return 'lock';
  if (mediaType === 'video') return 'play';
  return mediaCount > 1 ? 'image-multiple' : undefined;
}

function LookTile({ look }: { look: LookCard }) {
  const navigation = useAppNavigation();
  const icon = getTileIcon(look);
  usePendingLookPolling(look);
  return (
    <Touchable
      accessibilityLabel={look.caption || `Look by ${look.author.handle}`}
      onPress={() => navigation.push('LookDetail', { lookId: look.id })}
    >
      <RemoteImage url={look.cover.thumbnailUrl} aspectRatio={PORTRAIT_ASPECT_RATIO} radius={radii.card} />
      <View style={styles.overlay}>
        {icon && <IconCircle icon={icon} size={24} fill="backdrop" color="textInverse" />}
        {look.cover.isAiGenerated && <Badge tone="overlay" label="AI image" />}
        <LookStatusBadge status={look.status} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  overlay: { position: 'absolute', top: spacing.xs, right: spacing.xs, alignItems: 'flex-end', gap: spacing.xs },
});
