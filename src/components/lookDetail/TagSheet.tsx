import { StyleSheet } from 'react-native';

import type { Tag } from '@/api/generated/api.schemas';
import { Button, Row, Sheet, type SheetProps } from '@/components/common';
import { TaggedItemSummary } from '@/components/looks/TaggedItemSummary';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useTryOnTags } from '@/hooks/looks/useTryOnTags';
import { spacing } from '@/styles/tokens';
import { canTryOn } from '@/utils/tryOnSlots';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { lookId: string; tag: Tag };

export function TagSheet({ lookId, tag, ...sheetProps }: Props) {
  const navigation = useAppNavigation();
  const tryOnTags = useTryOnTags(lookId);
  const isWearable = canTryOn(tag.product.category);

  function openProduct() {
    sheetProps.onClose();
    navigation.push('Product', { productId: tag.product.id, lookId });
  }

  function startTryOn() {
    sheetProps.onClose();
    tryOnTags([tag]);
  }

  return (
    <Sheet {...sheetProps} title={tag.isSimilar ? 'A similar piece' : 'Worn in this look'}>
      <TaggedItemSummary item={tag} size="large" />
      <Row gap="md" align="stretch" wrap style={styles.buttons}>
        <Button
          label="View product"
          variant={isWearable ? 'secondary' : 'primary'}
          onPress={openProduct}
          style={styles.button}
        />
        {isWearable && <Button label="Try on" icon="auto-fix" onPress={startTryOn} style={styles.button} />}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
