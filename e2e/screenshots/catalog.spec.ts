import { randomUUID } from 'node:crypto';

import type { PaginatedProductSummaryList } from '@/api/generated/api.schemas';

import {
  captureScreen,
  captureSheet,
  denyPermission,
  getAccount,
  getButton,
  openApp,
  openTab,
  pressAndCapture,
  scrollAndCapture,
  test,
} from '../support';
import { stubApiFields } from '../support/apiStubs';
import { createSoldOutCoat } from '../support/shop';

test('shop', async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Shop');
  await captureScreen(page, 'catalog-shop');
  await captureSheet(getButton(page, /^Sort:/), 'catalog-sort');
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Kids' }).click();
  await page.getByRole('checkbox', { name: 'Over €200' }).click();
  await captureScreen(page, 'catalog-filters');
  await getButton(page, 'Show items').click();
  await captureScreen(page, 'catalog-shop-empty');
});

test('reduced product', async ({ page, account }) => {
  const { data } = await account.api.get<PaginatedProductSummaryList>('/products?limit=500');
  const product = data.results.find(({ previousPriceMinor }) => previousPriceMinor !== null)!;
  await openApp(page, account, `/products/${product.id}`);
  await getButton(page, 'Add to cart').waitFor();
  await captureScreen(page, 'catalog-product');
  await pressAndCapture(getButton(page, /Next photo/), 'catalog-product-photo');
  await scrollAndCapture(page.getByText('Delivery and VAT'), 'catalog-product-details');
  await getButton(page, 'Add to cart').click();
  await captureScreen(page, 'catalog-product-sizes');
  await pressAndCapture(page.getByRole('dialog').getByRole('radio').first(), 'catalog-product-added');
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

test('records that no longer exist', async ({ page, account }) => {
  for (const collection of ['products', 'looks', 'folders', 'invites', 'users']) {
    await openApp(page, account, `/${collection}/${collection === 'users' ? 'nobody' : randomUUID()}`);
    await page.getByRole('heading', { name: /no longer|isn't available/i }).waitFor();
    await captureScreen(page, `unavailable-${collection}`);
  }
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
  await pressAndCapture(getButton(page, /^Turn off alert/), 'catalog-inbox-watching-empty');
  await stubApiFields(page, '/drops', { results: [] });
  await page.goto('/drops');
  await page.getByText('No drops coming up').waitFor();
  await captureScreen(page, 'catalog-drops-empty');
});

test('inbox', async ({ page }) => {
  await openApp(page, await getAccount('ines@example.com'));
  await getButton(page, /^Alerts/).click();
  await captureScreen(page, 'catalog-inbox');
});
