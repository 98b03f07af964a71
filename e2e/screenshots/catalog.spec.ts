import type { PaginatedProductSummaryList } from '@/api/generated/api.schemas';

import { captureScreen, denyPermission, getAccount, getButton, openApp, openTab, stubApiState, test } from '../support';
import { createSoldOutCoat } from '../support/shop';

test('shop', async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Shop');
  await captureScreen(page, 'catalog-shop');
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Kids' }).click();
  await page.getByRole('checkbox', { name: 'Over €200' }).click();
  await captureScreen(page, 'catalog-filters');
  await getButton(page, 'Show products').click();
  await captureScreen(page, 'catalog-shop-empty');
  await stubApiState(page, '/products', 'error');
  await page.getByRole('radio', { name: 'Bottoms' }).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'catalog-shop-error');
  await stubApiState(page, '/products', 'loading');
  await page.getByRole('radio', { name: 'Tops' }).click();
  await captureScreen(page, 'catalog-shop-loading');
});

test('reduced product', async ({ page, account }) => {
  const { data } = await account.api.get<PaginatedProductSummaryList>('/products?limit=500');
  const product = data.results.find(({ previousPriceMinor }) => previousPriceMinor !== null)!;
  await openApp(page, account, `/products/${product.id}`);
  await getButton(page, 'Add to cart').waitFor();
  await captureScreen(page, 'catalog-product');
  await page.getByText('Delivery and VAT').scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog-product-details');
  await getButton(page, 'Add to cart').click();
  await captureScreen(page, 'catalog-product-sizes');
});

test('sold-out product', async ({ page, account }) => {
  const coat = await createSoldOutCoat();
  await openApp(page, account, `/products/${coat.id}`);
  await page.getByText('Tell me when M is back').scrollIntoViewIfNeeded();
  await captureScreen(page, 'catalog-product-sold-out');
  await denyPermission(page, 'notifications');
  await getButton(page, 'Notify me').click();
  await captureScreen(page, 'catalog-permission-denied');
});

test('drops', async ({ page, account }) => {
  await openApp(page, account, '/drops');
  await getButton(page, 'Remind me').first().click();
  await captureScreen(page, 'catalog-drops');
  await page
    .getByText(/, \d\d:\d\d$/)
    .first()
    .click();
  await captureScreen(page, 'catalog-product-drop');
  await page.goto('/alerts');
  await page.getByText('Nothing new').waitFor();
  await captureScreen(page, 'catalog-inbox-empty');
  await page.getByRole('tab', { name: 'Watching' }).click();
  await captureScreen(page, 'catalog-inbox-watching');
});

test('inbox', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'));
  await getButton(page, /^Alerts/).waitFor();
  await captureScreen(page, 'catalog-bell');
  await getButton(page, /^Alerts/).click();
  await captureScreen(page, 'catalog-inbox');
});
