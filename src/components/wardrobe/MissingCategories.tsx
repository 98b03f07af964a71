import { StyleSheet } from 'react-native';
import successIllustration from '@assets/illustrations/success.webp';

import type { Garment } from '@/api/generated/api.schemas';
import { Card, EmptyState, ProgressBar, ScrollContent, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useToday } from '@/hooks/wardrobe/useToday';
import { spacing } from '@/styles/tokens';
import { CATEGORIES, getSeason, listMissingCategories } from '@/utils/wardrobe/garments';

import { MissingCategory } from './MissingCategory';

type Props = { garments: Garment[]; onRefresh: () => Promise<unknown> };

export function MissingCategories({ garments, onRefresh }: Props) {
  const navigation = useAppNavigation();
  const season = getSeason(useToday());
  const missingGroups = listMissingCategories(garments, season);
  const coveredCount = CATEGORIES.length - missingGroups.length;
  return (
    <ScrollContent onRefresh={onRefresh} contentContainerStyle={styles.content}>
      <Card>
        <Text role="heading" variant="subheading">
          Your {season} wardrobe
        </Text>
        <ProgressBar progress={coveredCount / CATEGORIES.length} accessibilityLabel="Categories covered" />
        <Text variant="secondary" color="textSecondary">
          {coveredCount} of {CATEGORIES.length} categories covered
        </Text>
      </Card>
      {missingGroups.map((group) => (
        <MissingCategory
          key={group.category}
          category={group.category}
          season={season}
          ownedCount={group.garments.length}
        />
      ))}
      {missingGroups.length === 0 && (
        <EmptyState
          illustration={successIllustration}
          title={`You're set for ${season}`}
          message="You have something in every category."
          action={{ label: 'Create an outfit', onPress: () => navigation.navigate('OutfitEditor') }}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.lg },
});
