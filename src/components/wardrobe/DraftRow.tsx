import { ActivityIndicator, StyleSheet } from 'react-native';

import { AnimatedListItem, Column, GarmentTile, IconButton, Text, Touchable } from '@/components/common';
import type { GarmentDraft } from '@/hooks/wardrobe/useGarmentDrafts';
import { colors, spacing } from '@/styles/tokens';
import { CATEGORY_LABELS, SEASON_LABELS } from '@/utils/labels';
import { buildGarmentTitle } from '@/utils/wardrobe/garments';

type Props = { draft: GarmentDraft; index: number; onPress: () => void; onRemove: () => void };

function describeDraft({ status, canSave, values: { category, season, brand } }: GarmentDraft) {
  if (status === 'unusable') return "We can't use this photo";
  if (status === 'detecting') return 'Removing the background';
  if (!category) return 'Choose a category';
  if (!canSave) return 'Check the price';
  return [CATEGORY_LABELS[category], season && SEASON_LABELS[season], brand].filter(Boolean).join(' · ');
}

export function DraftRow({ draft, index, onPress, onRemove }: Props) {
  const { category } = draft.values;
  const title = category ? buildGarmentTitle({ ...draft.values, category }) : `Photo ${index + 1}`;
  const isDetecting = draft.status === 'detecting';
  return (
    <AnimatedListItem style={styles.row}>
      <Touchable
        accessibilityLabel={`Edit ${title}`}
        accessibilityHint={describeDraft(draft)}
        onPress={onPress}
        style={styles.summary}
      >
        <GarmentTile imageUrl={draft.thumbnailUrl} accessibilityLabel="" size={72}>
          {isDetecting && (
            <ActivityIndicator aria-hidden color={colors.text} style={[StyleSheet.absoluteFill, styles.spinner]} />
          )}
        </GarmentTile>
        <Column flex={1}>
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary" color={draft.canSave || isDetecting ? 'textSecondary' : 'danger'} numberOfLines={2}>
            {describeDraft(draft)}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon="close" color="textSecondary" accessibilityLabel={`Remove ${title}`} onPress={onRemove} />
    </AnimatedListItem>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spinner: { backgroundColor: colors.surface, opacity: 0.75 },
});
