import { captureScreen, getButton, openApp, openTab, test } from '../support';
import { stubLongProducts } from '../support/longProducts';

test('products with a long title and a high price', async ({ page, account }) => {
  await stubLongProducts(page);
  await openApp(page, account);
  await openTab(page, 'Shop');
  await captureScreen(page, 'long-shop');

  await openTab(page, 'Try-On');
  await getButton(page, 'Add top').click();
  await captureScreen(page, 'long-picker');
  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'long-studio');

  await openTab(page, 'Feed');
  await getButton(page, /^Look by/)
    .first()
    .click();
  const pin = getButton(page, /^Tag: /).first();
  await pin.waitFor();
  await captureScreen(page, 'long-look');

  await pin.click();
  await captureScreen(page, 'long-tag');

  await getButton(page, 'View product').click();
  await captureScreen(page, 'long-product');
});
