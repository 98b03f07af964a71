import { Column, EmptyState, PaginatedList, Screen, SkeletonGrid, Text } from '@/components/common';
import { listItemTitles, ResultTile } from '@/components/tryon/ResultTile';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import { useTryOnHistory } from '@/hooks/tryon/useTryOnJobs';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import { formatDateTime } from '@/utils/dates';
import tryOnIllustration from '@assets/illustrations/tryon.webp';

export function TryOnHistoryScreen() {
  const history = useTryOnHistory();
  const openTab = useOpenTab();
  return (
    <Screen title="Your try-ons">
      <PaginatedList
        query={history}
        numColumns={2}
        keyExtractor={(job) => job.id}
        renderItem={(job) => (
          <Column gap="sm">
            <ResultTile job={job} />
            <Column>
              <Text variant="secondary" weight="semibold" numberOfLines={2}>
                {listItemTitles(job)}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {formatDateTime(job.createdAt)} · {job.avatar.name}
              </Text>
            </Column>
          </Column>
        )}
        skeleton={<SkeletonGrid aspectRatio={PORTRAIT_ASPECT_RATIO} hasCaption />}
        empty={
          <EmptyState
            illustration={tryOnIllustration}
            title="No try-ons yet"
            message="Every look you try on is kept here, for your eyes only."
            action={{ label: 'Try something on', onPress: () => openTab('TryOn') }}
          />
        }
      />
    </Screen>
  );
}
