import { screen } from '@testing-library/react-native';

import type { Order } from '@/api/generated/api.schemas';
import { fakeServices, mockApi, pressControl, pressDialogButton, renderScreen } from '@/testing';
import { buildOrder, buildOrderLine, JEANS } from '@/testing/orderFixtures';

import { OrderDetailScreen } from './OrderDetailScreen';

async function renderOrder(fields: Partial<Order> = {}) {
  mockApi.onGet('/orders/order-1').reply(200, buildOrder(fields));
  renderScreen(OrderDetailScreen, { params: { orderId: 'order-1' } });
  await screen.findByText('Order 4F7K2M9Q');
}

it('hides Request return once the window has closed', async () => {
  await renderOrder({ status: 'delivered', returnDeadline: '2020-01-15T12:00:00Z' });

  expect(screen.getByText('Added to your wardrobe. Returns closed on 15 Jan 2020.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request return' })).toBeNull();
});

it('cancels a paid order after confirmation', async () => {
  await renderOrder();
  mockApi.onPost('/orders/order-1/cancel').reply(200, buildOrder({ status: 'cancelled' }));

  await pressControl('Cancel order');
  await pressDialogButton('Cancel order');

  expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
});

it('shows the new status when the order was shipped before the cancellation', async () => {
  await renderOrder();
  mockApi.onPost('/orders/order-1/cancel').reply(409, { code: 'invalid_order_status', message: 'Already shipped.' });
  mockApi.onGet('/orders/order-1').reply(200, buildOrder({ status: 'shipped' }));

  await pressControl('Cancel order');
  await pressDialogButton('Cancel order');

  expect(await screen.findByText('On its way')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
});

it('copies the return address of an open return', async () => {
  await renderOrder({ status: 'return_requested' });

  await pressControl('Copy the return address');

  expect(fakeServices.sharing.copyText).toHaveBeenCalledWith('Rua do Almada 210, Porto');
});

it('counts the units of a line that is partly being returned', async () => {
  const items = [{ lineId: 'line-jeans', qty: 1 }];

  await renderOrder({
    lines: [buildOrderLine(JEANS, { qty: 2 })],
    returns: [{ id: 'return-1', status: 'requested', reason: 'other', items, createdAt: '2027-01-05T12:00:00Z' }],
  });

  expect(screen.getByText('1 being returned')).toBeOnTheScreen();
});
