import type { Cart } from '@/api/generated/api.schemas';

import { captureScreen, getAccount, getButton, openApp, setOffline, stubApiState, test } from '../support';
import { LONG_PRODUCT_FIELDS } from '../support/longProducts';
import { fillAddress, listOrders, openCardPage, submitCard } from '../support/shop';

const LIST_PATHS = { cart: '/cart', list: '/orders', earnings: '/earnings' };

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
  await fillAddress(page);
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
  await page.route(
    (url) => url.pathname === '/cart',
    (route) =>
      route.request().isNavigationRequest()
        ? route.fallback()
        : route.fulfill({ json: { lines }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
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
  for (const { number, status } of await listOrders(account)) {
    await getButton(page, new RegExp(`^Order ${number}`)).click();
    await page.getByRole('list', { name: 'Tracking' }).waitFor();
    await captureScreen(page, `orders-detail-${status}`);
    await getButton(page, 'Back').click();
  }
});

test('return', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'), '/orders');
  await getButton(page, 'Request return').click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio', { name: 'Too small' }).click();
  await captureScreen(page, 'orders-return');
});

test('earnings', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'), '/earnings');
  await page.getByText('The buyer was refunded').waitFor();
  await captureScreen(page, 'orders-earnings');
  await page.getByRole('tab', { name: 'Withdrawals' }).click();
  await captureScreen(page, 'orders-earnings-withdrawals');
  await getButton(page, 'Request withdrawal').click();
  await captureScreen(page, 'orders-withdrawal');
  await page.getByLabel('Amount').fill('15,00');
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'orders-withdrawal-invalid');
});

for (const [name, path] of Object.entries(LIST_PATHS)) {
  test(`states of ${path}`, async ({ page, account }) => {
    for (const state of ['loading', 'error'] as const) {
      await stubApiState(page, path, state);
      await openApp(page, account, path);
      await (state === 'error' ? getButton(page, 'Retry') : page.getByRole('progressbar')).waitFor();
      await captureScreen(page, `orders-${name}-${state}`);
    }
    // Last, because a cached cart shows neither of the other states.
    await page.unrouteAll();
    await getButton(page, 'Retry').click();
    await page.getByRole('heading', { name: /empty|yet/ }).waitFor();
    await captureScreen(page, `orders-${name}-empty`);
  });
}
