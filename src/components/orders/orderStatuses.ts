import type { Order, OrderStatus } from '@/api/generated/api.schemas';
import type { IconName, Tone } from '@/components/common';
import { formatShortDate, parseDate } from '@/utils/dates';
import { formatMoney } from '@/utils/format';

export const ORDER_STATUSES: Record<OrderStatus, { label: string; icon: IconName; tone: Tone }> = {
  pending_payment: { label: 'Not paid yet', icon: 'credit-card-clock-outline', tone: 'danger' },
  paid: { label: 'Being packed', icon: 'package-variant', tone: 'accent' },
  shipped: { label: 'On its way', icon: 'truck-outline', tone: 'accent' },
  delivered: { label: 'Delivered', icon: 'check-circle-outline', tone: 'success' },
  return_requested: { label: 'Return requested', icon: 'arrow-u-left-top', tone: 'accent' },
  returned: { label: 'Returned', icon: 'package-variant-closed-check', tone: 'accent' },
  refunded: { label: 'Refunded', icon: 'credit-card-refund-outline', tone: 'neutral' },
  cancelled: { label: 'Cancelled', icon: 'close-circle-outline', tone: 'neutral' },
};

/** Says what the order's status means for the shopper, or what happens next. */
export function describeOrderStatus(order: Order) {
  switch (order.status) {
    case 'pending_payment':
      return "We're holding your sizes for about half an hour.";
    case 'paid':
      return `${order.store.name} is getting it ready. You can cancel until it's shipped.`;
    case 'shipped':
      return 'It joins your wardrobe when it arrives.';
    case 'delivered':
      return `Added to your wardrobe. ${describeReturnWindow(order)}.`;
    case 'return_requested':
      return `Send it back with your order number inside. You're refunded when ${order.store.name} has it.`;
    case 'returned':
      return `${order.store.name} has your return. Your refund is on its way.`;
    case 'refunded':
    case 'cancelled':
      return describeRefund(order);
  }
}

export function describeReturnWindow({ returnDeadline, returnDays }: Order) {
  if (!returnDeadline) return `Returns stay open for ${returnDays} days`;
  const date = formatShortDate(returnDeadline);
  return parseDate(returnDeadline) < new Date() ? `Returns closed on ${date}` : `Returns open until ${date}`;
}

function describeRefund({ refundedMinor }: Order) {
  if (refundedMinor === 0) return 'Your refund is on its way.';
  return `We sent ${formatMoney(refundedMinor)} back to your card. It can take 5 to 10 days to show.`;
}
