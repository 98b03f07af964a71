import { screen } from '@testing-library/react-native';

import { listRequestBodies, mockApi, pressControl, renderScreen } from '@/testing';
import { buildOrder, buildOrderLine, COAT, JEANS } from '@/testing/orderFixtures';

import { ReturnScreen } from './ReturnScreen';

const RETURN_PATH = '/orders/order-1/return';

function renderReturn(order = buildOrder()) {
  mockApi.onGet('/orders/order-1').reply(200, order);
  renderScreen(ReturnScreen, { params: { orderId: 'order-1' } });
}

async function returnJeans() {
  await pressControl('Blue jeans, Size M', 'checkbox');
  await pressControl('Too small', 'radio');
  await pressControl('Confirm return');
}

it('sends the chosen lines and reason', async () => {
  mockApi.onPost(RETURN_PATH).reply(200, buildOrder({ status: 'return_requested' }));
  renderReturn();

  await returnJeans();

  expect(listRequestBodies('post', RETURN_PATH)).toEqual([
    { items: [{ lineId: 'line-jeans', qty: 1 }], reason: 'too_small' },
  ]);
});

it('keeps the selection when the server refuses', async () => {
  mockApi.onPost(RETURN_PATH).reply(409, { code: 'return_window_closed', message: 'The window has closed.' });
  renderReturn();

  await returnJeans();

  expect(await screen.findByText('The window has closed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your refund: €59.50')).toBeOnTheScreen();
});

it('preselects the only line that has not been refunded', async () => {
  renderReturn(buildOrder({ lines: [buildOrderLine(COAT), buildOrderLine(JEANS, { refundedQty: 1 })] }));

  expect(await screen.findByRole('checkbox')).toBeChecked();
});

it('refunds only the chosen units of a line', async () => {
  renderReturn(buildOrder({ lines: [buildOrderLine(JEANS, { qty: 2 })] }));

  await pressControl('One fewer Blue jeans');

  expect(screen.getByLabelText('Your refund: €59.50')).toBeOnTheScreen();
});

it('offers only the units that have not been refunded', async () => {
  renderReturn(buildOrder({ lines: [buildOrderLine(JEANS, { qty: 3, refundedQty: 1 })] }));

  expect(await screen.findByLabelText('Your refund: €119.00')).toBeOnTheScreen();
});

it('says that the reason is missing', async () => {
  renderReturn();

  await pressControl('Blue jeans, Size M', 'checkbox');

  expect(screen.getByRole('button', { name: 'Choose a reason' })).toBeDisabled();
});
