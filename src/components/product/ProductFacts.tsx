import { StyleSheet, View } from 'react-native';

import type { Product } from '@/api/generated/api.schemas';
import { SectionHeader, Text, ValueRow } from '@/components/common';
import { spacing } from '@/styles/tokens';
import { formatPlural } from '@/utils/format';
import { COLOUR_LABELS } from '@/utils/labels';

type Props = { product: Product };

export function ProductFacts({ product: { description, brand, colour, store } }: Props) {
  return (
    <View>
      <SectionHeader title="Details" />
      {!!description && (
        <Text color="textSecondary" style={styles.description}>
          {description}
        </Text>
      )}
      <ValueRow label="Brand" value={brand} />
      {!!colour && <ValueRow label="Colour" value={COLOUR_LABELS[colour]} />}
      <ValueRow label="Delivery and VAT" value="Included" />
      <ValueRow label="Returns" value={`Within ${formatPlural(store.returnDays, 'day')}`} hasDivider={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.sm },
});
