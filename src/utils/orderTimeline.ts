import type { Order, OrderStatus, TrackingStatus } from '@/api/generated/api.schemas';

export const TRACKING_LABELS: Record<TrackingStatus, string> = {
  paid: 'Paid',
  shipped: 'Shipped',
  in_transit: 'In transit',
  out_for_delivery: 'Out for delivery',
  delivered: 'Delivered',
  return_requested: 'Return started',
  return_rejected: 'Return not accepted',
  returned: 'Returned',
  refunded: 'Refunded',
  cancelled: 'Cancelled',
};

const DELIVERY_MILESTONES: TrackingStatus[] = ['paid', 'shipped', 'delivered'];
const RETURN_MILESTONES: TrackingStatus[] = ['return_requested', 'returned', 'refunded'];
const MILESTONES: Record<OrderStatus, TrackingStatus[]> = {
  pending_payment: DELIVERY_MILESTONES,
  paid: DELIVERY_MILESTONES,
  shipped: DELIVERY_MILESTONES,
  delivered: DELIVERY_MILESTONES,
  return_requested: RETURN_MILESTONES,
  returned: RETURN_MILESTONES,
  refunded: RETURN_MILESTONES,
  cancelled: ['paid', 'cancelled', 'refunded'],
};

/** `at` is undefined for a step that is still to come. */
export type TimelineStep = { status: TrackingStatus; at?: string; note?: string };

/** Returns the three steps of the order's current stage: its delivery, its return or its cancellation. */
export function listMilestones(order: Order): TimelineStep[] {
  const statuses = MILESTONES[order.status];
  // A cancelled order keeps its status after the refund.
  const currentStatus = order.status === 'cancelled' && order.refundedMinor > 0 ? 'refunded' : order.status;
  const currentIndex = statuses.findIndex((status) => status === currentStatus);
  return statuses.map((status, index) => ({
    status,
    at: index <= currentIndex ? order.trackingEvents.findLast((event) => event.status === status)?.at : undefined,
  }));
}

/** Returns everything that has happened to the order, followed by the milestones still to come. */
export function listTimelineSteps(order: Order): TimelineStep[] {
  return [...order.trackingEvents, ...listMilestones(order).filter((step) => !step.at)];
}
