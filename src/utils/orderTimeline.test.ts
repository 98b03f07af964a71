import type { Order } from '@/api/generated/api.schemas';
import { buildEvents, buildOrder } from '@/testing/orderFixtures';

import { listTimelineSteps } from './orderTimeline';

function listUpcomingSteps(fields: Partial<Order>) {
  return listTimelineSteps(buildOrder(fields))
    .filter((step) => !step.at)
    .map((step) => step.status);
}

it('awaits the delivery of a shipped order', () => {
  expect(listUpcomingSteps({ status: 'shipped', trackingEvents: buildEvents('paid', 'shipped') })).toEqual([
    'delivered',
  ]);
});

it('awaits the refund of a cancelled order', () => {
  expect(listUpcomingSteps({ status: 'cancelled', trackingEvents: buildEvents('paid', 'cancelled') })).toEqual([
    'refunded',
  ]);
});

it("does not take a first return's events for those of a second", () => {
  const trackingEvents = buildEvents('return_requested', 'returned', 'refunded', 'return_requested');

  expect(listUpcomingSteps({ status: 'return_requested', trackingEvents })).toEqual(['returned', 'refunded']);
});
