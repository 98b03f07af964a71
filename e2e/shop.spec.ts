import type { Page } from '@playwright/test';

import type { PaginatedAlertList, PaginatedProductSummaryList } from '@/api/generated/api.schemas';

import { expect, getButton, openApp, openTab, runManage, test } from './support';
import { createSoldOutCoat } from './support/shop';

function listPresentedMessages(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('fake:presented-messages') ?? '[]'));
}

test('a product found in the Shop reaches the cart', async ({ page, account }) => {
  const { data: shoes } = await account.api.get<PaginatedProductSummaryList>('/products?category=shoes&sort=price_low');
  const { title } = shoes.results[0]!;
  await openApp(page, account);
  await openTab(page, 'Shop');
  await page.getByRole('radio', { name: 'Shoes' }).click();
  await getButton(page, 'Sort: For you').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();

  await getButton(page, title).click();
  await page.getByRole('radio', { name: 'Size 39' }).click();
  await getButton(page, 'Add to cart').click();
  await getButton(page, 'Cart, 1').click();

  await expect(getButton(page, 'Checkout')).toBeVisible();
  await expect
    .poll(async () => (await account.api.get('/cart')).data.lines)
    .toMatchObject([{ size: '39', qty: 1, product: { title } }]);
});

test('acceptance 9: a back-in-stock alert fires once', async ({ page, account }) => {
  const coat = await createSoldOutCoat();
  await openApp(page, account, `/products/${coat.id}`);
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/push-token') && response.status() === 204),
    getButton(page, 'Notify me').click(),
  ]);

  await runManage('restock', coat.sku, 'M', '3');
  await expect(getButton(page, 'Add to cart')).toBeVisible();
  await expect.poll(() => listPresentedMessages(page)).toHaveLength(1);
  // A restart fetches the missed notifications, among which this one is still unread.
  await Promise.all([page.waitForResponse(/\/notifications\?unread=true/), page.reload()]);
  await getButton(page, 'Add to cart').waitFor();

  const { data: alerts } = await account.api.get<PaginatedAlertList>('/alerts');
  expect(alerts.results).toMatchObject([{ kind: 'back_in_stock', active: false }]);
  expect(await listPresentedMessages(page)).toMatchObject([{ title: 'Back in stock', link: `/products/${coat.id}` }]);
});

test('a tap on a scripted notification opens its link', async ({ page, account }) => {
  await openApp(page, account);
  await getButton(page, /^Look by/)
    .first()
    .waitFor();
  const notification = { id: 'scripted', kind: 'order', payload: { title: 'Shipped', body: '', link: '/orders' } };
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('fake-push', { detail })), notification);

  await getButton(page, 'Open').click();

  await expect(page.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
});
