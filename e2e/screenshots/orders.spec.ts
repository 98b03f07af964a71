import type { Cart } from '@/api/generated/api.schemas';

import {
  captureScreen,
  captureSheet,
  getAccount,
  getButton,
  openApp,
  openTab,
  pressAndCapture,
  scrollAndCapture,
  setOffline,
  test,
} from '../support';
import { stubApiFields, stubApiResponse } from '../support/apiStubs';
import { LONG_PRODUCT_FIELDS } from '../support/longProducts';
import { fillAddress, listOrders, openCardPage, submitCard } from '../support/shop';

async function getSampleCart() {
  const { api } = await getAccount('ines@example.com');
  return (await api.get<Cart>('/cart')).data;
}

test('cart and checkout', async ({ page, account }) => {
  const [sampleOrder] = await listOrders(await getAccount('ines@example.com'));
  const { data: product } = await account.api.get(`/products/${sampleOrder!.lines[0]!.product.id}`);
  for (const { variantId } of [...(await getSampleCart()).lines, { variantId: product.variants[0].id }]) {
    await account.api.post('/cart', { variantId, qty: 1 });
  }
  await openApp(page, account, '/cart');
  await getButton(page, /^One more/)
    .first()
    .click();
  await captureScreen(page, 'orders-cart');
  await getButton(page, /^Size/).first().click();
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'orders-cart-sizes');
  await getButton(page, 'Close').click();

  await getButton(page, 'Checkout').click();
  await captureScreen(page, 'orders-checkout-form');
  await getButton(page, /^Pay €/).click();
  await captureScreen(page, 'orders-checkout-invalid');
  await captureSheet(getButton(page, /^Country/), 'orders-checkout-countries');
  await fillAddress(page);
  await scrollAndCapture(page.getByText('Secure card payment'), 'orders-checkout-summary');
  const cardPage = await openCardPage(page);
  await cardPage.setViewportSize(page.viewportSize()!);
  await submitCard(cardPage, 'Declined');
  await cardPage.getByRole('alert').waitFor();
  await captureScreen(cardPage, 'orders-checkout-card');
  await cardPage.close();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'orders-checkout-declined');

  await submitCard(await openCardPage(page), 'Succeeds');
  await getButton(page, /^Order/)
    .first()
    .waitFor();
  await captureScreen(page, 'orders-confirmation');
});

test('payment whose result arrives late', async ({ page }) => {
  const checkout = { id: 'checkout-1', totalMinor: 0, declineMessage: '' };
  await stubApiResponse(page, '/checkout', { json: checkout });
  await stubApiResponse(page, '/checkout/*/close', { json: { ...checkout, status: 'open' } });
  await openApp(page, await getAccount('ines@example.com'), '/cart');
  await getButton(page, 'Checkout').click();
  await pressAndCapture(getButton(page, /^Pay €/), 'orders-payment-pending');
  await stubApiResponse(page, '/checkout/*/close', { json: { ...checkout, status: 'expired' } });
  await getButton(page, 'Back to cart').waitFor();
  await captureScreen(page, 'orders-payment-expired');
});

test('cart with problems', async ({ page, account }) => {
  const [line] = (await getSampleCart()).lines;
  const lines = [
    {
      ...line,
      variantId: 'a',
      qty: 3,
      stock: 2,
      size: 'One size',
      product: { ...line!.product, ...LONG_PRODUCT_FIELDS },
    },
    { ...line, variantId: 'b', stock: 0 },
    { ...line, variantId: 'c', isAvailable: false },
  ];
  await stubApiResponse(page, '/cart', { json: { lines } });
  await openApp(page, account, '/cart');
  await getButton(page, 'Checkout').waitFor();
  await captureScreen(page, 'orders-cart-problems');
  await setOffline(page, true);
  await getButton(page, /^Remove/)
    .first()
    .click();
  await captureScreen(page, 'orders-cart-offline');
});

test('orders in each status', async ({ page }) => {
  const account = await getAccount('ines@example.com');
  await openApp(page, account, '/orders');
  await getButton(page, /^Order/)
    .first()
    .waitFor();
  await captureScreen(page, 'orders-list');
  await scrollAndCapture(getButton(page, 'Request return').first(), 'orders-list-returnable');
  for (const { number, status } of await listOrders(account)) {
    await getButton(page, new RegExp(`^Order ${number}`)).click();
    await page.getByRole('list', { name: 'Tracking' }).waitFor();
    await captureScreen(page, `orders-detail-${status}`);
    await getButton(page, 'Back').click();
  }
});

test('return', async ({ page }) => {
  const account = await getAccount('ines@example.com');
  const order = (await listOrders(account)).find(({ canRequestReturn }) => canRequestReturn)!;
  await stubApiFields(page, '/orders/*', { lines: order.lines.map((line) => ({ ...line, qty: 2 })) });
  await openApp(page, account, `/orders/${order.id}`);
  await getButton(page, 'Request return').click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio', { name: 'Too small' }).click();
  await captureScreen(page, 'orders-return');
});

test('earnings', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'), '/earnings');
  await page.getByText('The buyer was refunded').waitFor();
  await captureScreen(page, 'orders-earnings');
  await scrollAndCapture(page.getByText('The buyer was refunded'), 'orders-earnings-commissions');
  await page.getByRole('tab', { name: 'Withdrawals' }).click();
  await captureScreen(page, 'orders-earnings-withdrawals');
  await getButton(page, 'Request withdrawal').click();
  await captureScreen(page, 'orders-withdrawal');
  await page.getByLabel('Amount').fill('15,00');
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'orders-withdrawal-invalid');
});

test('empty cart, orders and earnings', async ({ page, account }) => {
  await openApp(page, account, '/cart');
  await page.getByText('Your cart is empty').waitFor();
  await captureScreen(page, 'orders-cart-empty');
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await pressAndCapture(getButton(page, 'Orders'), 'orders-list-empty');
  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, 'Earnings'), 'orders-earnings-empty');
  await pressAndCapture(page.getByRole('tab', { name: 'Withdrawals' }), 'orders-withdrawals-empty');
});
