import { createAccount, expect, getButton, openApp, runManage, test } from './support';
import { addComposerPhotos, chooseTagProduct, LOOK_SAMPLE_PATH, tapComposerPhoto } from './support/looks';
import { fillAddress, listOrders, openCardPage, submitCard } from './support/shop';
import { createReadyAvatar, getResultImage, JOB_TIMEOUT_MS } from './support/tryOn';

test("a sale through a look's try-on ends in the creator's withdrawal", async ({
  page: creatorPage,
  account: creator,
  openSecondDevice,
}) => {
  test.slow();
  const shopper = await createAccount();
  await createReadyAvatar(shopper);

  await test.step('the creator posts a look with a €249.00 jacket', async () => {
    await openApp(creatorPage, creator);
    await getButton(creatorPage, 'New look').click();
    await addComposerPhotos(creatorPage, LOOK_SAMPLE_PATH);
    await tapComposerPhoto(creatorPage, 0.4, 0.4);
    await chooseTagProduct(creatorPage, 'biker');
    await getButton(creatorPage, 'Post look').click();
    await expect(getButton(creatorPage, 'Try on this look')).toBeVisible();
    await expect(creatorPage.getByText('Posting', { exact: true })).toBeHidden();
  });

  const shopperPage = await openSecondDevice(shopper);

  await test.step('the shopper tries on the look', async () => {
    await shopperPage.getByRole('radio', { name: 'Newest' }).click();
    await getButton(shopperPage, `Look by ${creator.handle}`).click();
    await getButton(shopperPage, 'Try on this look').click();
    await getButton(shopperPage, 'Generate').click();
    await expect(getResultImage(shopperPage)).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  });

  await test.step('the shopper buys the jacket', async () => {
    await getButton(shopperPage, 'Choose sizes and buy').click();
    await shopperPage.getByRole('radio', { name: /\bM\b/ }).click();
    await getButton(shopperPage, /^Add .*to cart/).click();
    await getButton(shopperPage, 'Checkout').click();
    await fillAddress(shopperPage);
    await submitCard(await openCardPage(shopperPage), 'Succeeds');
    await expect(shopperPage.getByText('You paid €249.00.')).toBeVisible();
  });

  await test.step('the order is delivered and its return window closes', async () => {
    const [order] = await listOrders(shopper);
    await runManage('deliver_order', order!.number, '--days-ago', '15');
  });

  await test.step('the creator withdraws the commission', async () => {
    await creatorPage.goto('/earnings');
    await getButton(creatorPage, 'Request withdrawal').click();
    await creatorPage.getByLabel('Account holder').fill('Robin Test');
    await creatorPage.getByLabel('IBAN').fill('nl91 abna 0417 1643 00');
    await getButton(creatorPage, 'Send request').click();
  });

  await expect
    .poll(async () => (await creator.api.get('/earnings/withdrawals')).data.results)
    .toMatchObject([{ amountMinor: 2490, status: 'requested' }]);
});
