import { toApiError } from '@/api/errors';
import type { Checkout } from '@/api/generated/api.schemas';
import { Notice } from '@/components/common';

type Props = { error: unknown; checkout: Checkout | undefined };

/** Explains why the last attempt to pay did not end in an order. */
export function PaymentNotice({ error, checkout }: Props) {
  if (error) return <ErrorNotice error={error} />;
  if (checkout?.status !== 'expired') return null;
  if (checkout.declineMessage) {
    return (
      <Notice
        tone="danger"
        icon="credit-card-off-outline"
        title={checkout.declineMessage}
        message="Nothing was charged. Try another card."
      />
    );
  }
  return <Notice tone="neutral" title="Payment cancelled" message="You haven't been charged." />;
}

function ErrorNotice({ error }: { error: unknown }) {
  const { code, message } = toApiError(error);
  switch (code) {
    case 'size_sold_out':
      return (
        <Notice
          tone="danger"
          title={message}
          message="You haven't been charged. Change the size or remove it in your cart."
        />
      );
    case 'price_changed':
      return <Notice icon="tag-outline" title="Check the new total" message={`${message} Tap Pay to accept it.`} />;
    case 'offline':
      return (
        <Notice
          tone="danger"
          icon="cloud-off-outline"
          title={message}
          message="Reconnect to pay. Your cart is saved."
        />
      );
    default:
      return <Notice tone="danger" message={message} />;
  }
}
