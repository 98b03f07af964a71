import successIllustration from '@assets/illustrations/success.webp';
import { StyleSheet, View } from 'react-native';

import type { Garment } from '@/api/generated/api.schemas';
import { Badge, Card, EmptyState, ListRow, ProgressBar, ScrollContent, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useToday } from '@/hooks/wardrobe/useToday';
import { colors, radii, spacing } from '@/styles/tokens';
import { formatCount } from '@/utils/format';
import { CATEGORY_PLURAL_LABELS } from '@/utils/labels';
import { CATEGORIES, getSeason, listMissingCategories } from '@/utils/wardrobe/garments';

import { CategoryIcon } from './CategoryIcon';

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
      <View>
        {missingGroups.map(({ category, garments: ownedGarments }, index) => (
          <ListRow
            key={category}
            title={CATEGORY_PLURAL_LABELS[category]}
            description={
              ownedGarments.length > 0
                ? `You have ${formatCount(ownedGarments.length)}, none for ${season}`
                : 'You have none yet'
            }
            accessibilityLabel={`Shop ${CATEGORY_PLURAL_LABELS[category].toLowerCase()}`}
            hasDivider={index < missingGroups.length - 1}
            leading={
              <View style={styles.emptyTile}>
                <CategoryIcon category={category} size={40} />
              </View>
            }
            trailing={<Badge label="Shop" icon="shopping-outline" tone="dark" />}
            onPress={() => navigation.navigate('ProductList', { category, season })}
          />
        ))}
      </View>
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
  emptyTile: {
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
});
