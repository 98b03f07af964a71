import { StyleSheet } from 'react-native';

import { queryClient } from '@/api/queryClient';
import {
  Badge,
  Column,
  IconButton,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonGrid,
  TipsCard,
} from '@/components/common';
import { GenerateButton } from '@/components/tryon/GenerateButton';
import { AVATAR_PHOTO_TIPS } from '@/components/tryon/photoTips';
import { PresetPicker } from '@/components/tryon/PresetPicker';
import { RecentResults } from '@/components/tryon/RecentResults';
import { StudioAvatar } from '@/components/tryon/StudioAvatar';
import { StudioLayout } from '@/components/tryon/StudioLayout';
import { StudioSlots } from '@/components/tryon/StudioSlots';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useAvatars } from '@/hooks/tryon/useAvatars';
import { tryOnKeys, useTryOnQuota } from '@/hooks/tryon/useTryOnJobs';
import { PORTRAIT_ASPECT_RATIO, spacing } from '@/styles/tokens';
import { formatTime } from '@/utils/dates';
import { TRY_ON_SLOTS } from '@/utils/tryOnSlots';

export function StudioScreen() {
  const navigation = useAppNavigation();
  const avatars = useAvatars();
  const quota = useTryOnQuota().data;
  const refreshStudio = () =>
    Promise.all([avatars.refetch(), queryClient.invalidateQueries({ queryKey: tryOnKeys.all })]);

  return (
    <Screen
      title="Try-On"
      actions={
        <>
          {quota && <Badge label={`${quota.remaining} left today`} tone={quota.remaining > 0 ? 'accent' : 'danger'} />}
          <IconButton
            icon="history"
            accessibilityLabel="Try-on history"
            onPress={() => navigation.navigate('TryOnHistory')}
          />
        </>
      }
      footer={avatars.data && <GenerateButton />}
    >
      <QueryView query={avatars} skeleton={<StudioSkeleton />}>
        {() => (
          <ScrollContent onRefresh={refreshStudio} contentContainerStyle={styles.content}>
            {quota?.remaining === 0 && (
              <Notice
                icon="clock-outline"
                message={`You've used all ${quota.limit} of today's try-ons. You get more at ${formatTime(quota.resetsAt)}.`}
              />
            )}
            <StudioLayout avatar={<StudioAvatar />} slots={<StudioSlots />} />
            <PresetPicker />
            <RecentResults />
            <TipsCard title="Photo tips" tips={AVATAR_PHOTO_TIPS} isInitiallyExpanded />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function StudioSkeleton() {
  return (
    <Column gap="xxl">
      <Column hasPageMargin>
        <StudioLayout
          avatar={<Skeleton aspectRatio={PORTRAIT_ASPECT_RATIO} />}
          slots={TRY_ON_SLOTS.map((slot) => (
            <Skeleton key={slot} style={styles.slotSkeleton} />
          ))}
        />
      </Column>
      <SkeletonGrid columnCount={4} rowCount={1} aspectRatio={PORTRAIT_ASPECT_RATIO} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  slotSkeleton: { flex: 1 },
});
