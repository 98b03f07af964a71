import type { Order } from '@/api/generated/api.schemas';
import { Button } from '@/components/common';
import { useCancelOrder } from '@/hooks/orders/useOrders';
import { confirmAction } from '@/stores/dialogStore';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { formatMoney } from '@/utils/format';

type Props = { order: Order };

export function CancelOrderButton({ order }: Props) {
  const cancellation = useCancelOrder(order.id);

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: 'Cancel this order?',
      message: `We'll refund ${formatMoney(order.totalMinor)} to your card.`,
      confirmLabel: 'Cancel order',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await cancellation.mutateAsync().then(() => showToast('Order cancelled'), showErrorToast);
  }

  return (
    <Button label="Cancel order" variant="secondary" isLoading={cancellation.isPending} onPress={confirmCancellation} />
  );
}
