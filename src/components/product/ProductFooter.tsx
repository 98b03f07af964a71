import { StyleSheet } from 'react-native';

import type { Product } from '@/api/generated/api.schemas';
import { AlertButton, DropReminderButton } from '@/components/alerts/AlertButtons';
import { Button, Row } from '@/components/common';
import type { AlertTarget } from '@/hooks/alerts/useAlerts';
import { useSalePhase } from '@/hooks/catalog/useDropClock';
import { useStartTryOn } from '@/hooks/tryon/useStartTryOn';
import { toSelectionItem } from '@/utils/products';
import { canTryOn } from '@/utils/tryOnSlots';

type PrimaryActionProps = {
  product: Product;
  /** Set while the selected size, or the whole product, is sold out. */
  stockAlert: AlertTarget | undefined;
  onAddToCart: () => void;
};

type Props = PrimaryActionProps & { lookId: string | undefined };

export function ProductFooter({ lookId, ...actionProps }: Props) {
  const startTryOn = useStartTryOn();
  const { product } = actionProps;
  return (
    <Row gap="sm" align="stretch">
      {canTryOn(product.category) && (
        <Button
          label="Try on"
          icon="auto-fix"
          variant="secondary"
          onPress={() => startTryOn([toSelectionItem(product)], lookId)}
          style={styles.secondaryAction}
        />
      )}
      <PrimaryAction {...actionProps} />
    </Row>
  );
}

function PrimaryAction({ product, stockAlert, onAddToCart }: PrimaryActionProps) {
  if (useSalePhase(product) !== 'on_sale') return <DropReminderButton product={product} style={styles.primaryAction} />;
  if (stockAlert) {
    return <AlertButton target={stockAlert} label="Notify me" activeLabel="Alert on" style={styles.primaryAction} />;
  }
  return <Button label="Add to cart" onPress={onAddToCart} style={styles.primaryAction} />;
}

const styles = StyleSheet.create({
  secondaryAction: { flex: 3 },
  primaryAction: { flex: 5 },
});
