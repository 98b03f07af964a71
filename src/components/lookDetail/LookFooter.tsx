import { StyleSheet } from 'react-native';

import type { Look } from '@/api/generated/api.schemas';
import { ChooseSizesSheet } from '@/components/cart/ChooseSizesSheet';
import { Button, Row } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useSheet } from '@/hooks/common/useSheet';
import { useTryOnTags } from '@/hooks/looks/useTryOnTags';
import { canTryOn } from '@/utils/tryOnSlots';

type Props = { look: Look };

/** Buys or tries on all of a look's tagged products. */
export function LookFooter({ look: { id, tags } }: Props) {
  const tryOnTags = useTryOnTags(id);
  const sizeSheet = useSheet();
  const isLargeText = useIsLargeText();
  const isWearable = tags.some((tag) => canTryOn(tag.product.category));
  const productIds = [...new Set(tags.map((tag) => tag.product.id))];
  return (
    <Row gap="sm" align="stretch">
      <Button
        label="Shop"
        accessibilityLabel="Shop this look"
        icon="shopping-outline"
        variant={isWearable ? 'secondary' : 'primary'}
        onPress={sizeSheet.open}
        style={!isWearable && styles.mainButton}
      />
      {isWearable && (
        <Button
          label={isLargeText ? 'Try on' : 'Try on this look'}
          accessibilityLabel="Try on this look"
          icon="auto-fix"
          onPress={() => tryOnTags(tags)}
          style={styles.mainButton}
        />
      )}
      <ChooseSizesSheet {...sizeSheet.props} productIds={productIds} lookId={id} />
    </Row>
  );
}

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});
