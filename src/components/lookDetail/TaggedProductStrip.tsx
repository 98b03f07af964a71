import { StyleSheet } from 'react-native';

import type { Look } from '@/api/generated/api.schemas';
import { Column, HorizontalScroll, SectionHeader, Touchable } from '@/components/common';
import { TaggedItemSummary } from '@/components/looks/TaggedItemSummary';
import { describeTaggedItem } from '@/components/looks/TagPin';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { colors, radii, spacing } from '@/styles/tokens';

const CARD_WIDTH = 248;
const LARGE_TEXT_CARD_WIDTH = 304;

type Props = { look: Look };

export function TaggedProductStrip({ look }: Props) {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  // A product can be tagged on several photos.
  const tagsByProductId = new Map(look.tags.map((tag) => [tag.product.id, tag]));
  if (tagsByProductId.size === 0) return null;
  return (
    <Column>
      <SectionHeader title="In this look" />
      <HorizontalScroll isInsidePageMargin>
        {[...tagsByProductId].map(([productId, tag]) => (
          <Touchable
            key={productId}
            accessibilityLabel={describeTaggedItem(tag)}
            onPress={() => navigation.push('Product', { productId, lookId: look.id })}
            style={[styles.card, isLargeText && styles.wideCard]}
          >
            <TaggedItemSummary item={tag} />
          </Touchable>
        ))}
      </HorizontalScroll>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  wideCard: { width: LARGE_TEXT_CARD_WIDTH },
});
