import { createAccount, expect, getButton, openApp, openTab, runDjango, runManage, setOffline, test } from './support';
import { addTestCoatToCart, buyTestCoat, fillAddress, listOrders, openCardPage, submitCard } from './support/shop';

test.describe('checkout', () => {
  let variantId: string;

  test.beforeEach(async ({ page, account }) => {
    variantId = await addTestCoatToCart(account);
    await openApp(page, account, '/cart');
    await getButton(page, 'Checkout').click();
    await fillAddress(page);
  });

  test('a card payment confirms the order', async ({ page, account }) => {
    await submitCard(await openCardPage(page), 'Succeeds');

    await expect(page.getByText('You paid €150.00.')).toBeVisible();
    expect(await listOrders(account)).toMatchObject([{ status: 'paid', address: { city: 'Amsterdam' } }]);
  });

  test('a declined card shows its message in the app', async ({ page }) => {
    const cardPage = await openCardPage(page);
    await submitCard(cardPage, 'Declined');
    await cardPage.getByRole('alert').waitFor();

    await cardPage.close();

    await expect(page.getByRole('alert')).toContainText('Your card was declined.');
  });

  test('acceptance 6: a sold-out size blocks payment', async ({ page, account, context }) => {
    await runDjango(`Variant.objects.filter(id="${variantId}").update(stock=0)`);

    await getButton(page, 'Pay €150.00').click();

    await expect(page.getByRole('alert')).toContainText('Size sold out');
    expect(context.pages()).toHaveLength(1);
    expect(await listOrders(account)).toEqual([]);
  });
});

test('a cart edit made offline reaches the server on reconnect', async ({ page, account }) => {
  await addTestCoatToCart(account);
  await openApp(page, account, '/cart');
  await getButton(page, 'Checkout').waitFor();
  await setOffline(page, true);
  await getButton(page, 'One more Test coat').click();

  await setOffline(page, false);

  await expect.poll(async () => (await account.api.get('/cart')).data.lines).toMatchObject([{ qty: 2 }]);
});

test('acceptance 7: a delivered order fills the wardrobe', async ({ page, account }) => {
  const order = await buyTestCoat(account);
  await openApp(page, account);
  await runManage('deliver_order', order.number);

  await openTab(page, 'Wardrobe');

  await expect(page.getByRole('button', { name: 'Test coat' })).toBeVisible();
  expect((await account.api.get('/wardrobe')).data.results).toMatchObject([{ source: 'purchase' }]);
});

test('acceptance 8: the return window closes', async ({ page, account }) => {
  const order = await buyTestCoat(account);
  await runManage('deliver_order', order.number, '--days-ago', '15');

  await openApp(page, account, `/orders/${order.id}`);

  await expect(page.getByText('Returns closed on')).toBeVisible();
  await expect(getButton(page, 'Request return')).toBeHidden();
});

test('a confirmed return is refunded while the order is on screen', async ({ page, account }) => {
  const order = await buyTestCoat(account);
  await runManage('deliver_order', order.number, '--days-ago', '13');
  await openApp(page, account, `/orders/${order.id}`);
  await getButton(page, 'Request return').click();
  await page.getByRole('radio', { name: 'Too small' }).click();
  await getButton(page, 'Confirm return').click();
  await page.getByRole('heading', { name: 'Return requested' }).waitFor();

  await runManage('confirm_return', order.number);

  await expect(page.getByText('We sent €150.00 back to your card.')).toBeVisible();
});

test('acceptance 11: a withdrawal below the minimum is refused', async ({ page, account }) => {
  const order = await buyTestCoat(await createAccount(), account);
  await runManage('deliver_order', order.number, '--days-ago', '15');
  await openApp(page, account, '/earnings');
  await getButton(page, 'Request withdrawal').click();
  await page.getByLabel('Account holder').fill('Robin Test');
  await page.getByLabel('IBAN').fill('NL91 ABNA 0417 1643 00');

  await getButton(page, 'Send request').click();

  await expect(page.getByLabel('Amount')).toHaveValue('15.00');
  await expect(page.getByRole('alert')).toHaveText('The minimum withdrawal is €20.00.');
});
