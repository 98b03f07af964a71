import { StyleSheet } from 'react-native';

import { DropCard } from '@/components/catalog/DropCard';
import { EmptyState, PaginatedList, Screen, SkeletonGrid, Text } from '@/components/common';
import { useDrops } from '@/hooks/catalog/useProducts';
import { useOpenTab } from '@/hooks/common/useAppNavigation';
import { spacing } from '@/styles/tokens';
import dropsIllustration from '@assets/illustrations/drops.webp';

export function DropsScreen() {
  const openTab = useOpenTab();
  const query = useDrops();
  const introduction = (
    <Text variant="secondary" color="textSecondary" style={styles.introduction}>
      Limited editions. Set a reminder to hear 15 minutes before one starts.
    </Text>
  );
  return (
    <Screen title="Drops">
      <PaginatedList
        query={query}
        gap={spacing.lg}
        header={query.data?.length ? introduction : undefined}
        keyExtractor={(drop) => drop.id}
        renderItem={(drop) => <DropCard drop={drop} />}
        skeleton={<SkeletonGrid columnCount={1} aspectRatio={4 / 3} />}
        empty={
          <EmptyState
            illustration={dropsIllustration}
            title="No drops coming up"
            message="Limited editions show up here with a countdown as soon as stores announce them."
            action={{ label: 'Browse the shop', onPress: () => openTab('Shop') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
});
