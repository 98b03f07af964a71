import { chooseFiles, createAccount, expect, getButton, loadSampleImage, openApp, openTab, test } from './support';
import { postLook } from './support/looks';
import { createReadyAvatar, fillSlot, getFirstProduct, getResultImage, JOB_TIMEOUT_MS } from './support/tryOn';

test('a gallery photo becomes the avatar in the Studio', async ({ page, account }) => {
  const photo = await loadSampleImage('people/figure_1.svg');
  await openApp(page, account);
  await openTab(page, 'Try-On');

  await getButton(page, 'Add your photo').click();
  await getButton(page, 'Add a photo').click();
  await chooseFiles(getButton(page, 'Choose from gallery'), photo);
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await getButton(page, 'Save avatar').click();

  await expect(getButton(page, 'Avatar: Me')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
});

test("acceptance 4: a try-on completes and raises the look's try-on count", async ({ page, account }) => {
  const products = [await getFirstProduct(account, 'top'), await getFirstProduct(account, 'bottom')];
  const creator = await createAccount();
  const look = await postLook(creator, {
    tags: products.map(({ id }, index) => ({ productId: id, mediaIndex: 0, x: 0.5, y: 0.3 + 0.3 * index })),
  });
  await createReadyAvatar(account);
  await openApp(page, account);
  await page.getByRole('radio', { name: 'Newest' }).click();
  await getButton(page, `Look by ${creator.handle}`).click();

  await getButton(page, 'Try on this look').click();
  for (const [kind, preset] of Object.entries({ Pose: 'Standing', Background: 'Studio', Lighting: 'Soft' })) {
    await page.getByRole('tab', { name: kind }).click();
    await page.getByRole('radio', { name: preset }).click();
  }
  await getButton(page, 'Generate').click();

  await expect(getResultImage(page)).toBeInViewport({ ratio: 0.9, timeout: JOB_TIMEOUT_MS });
  await expect(getResultImage(page)).not.toHaveJSProperty('naturalWidth', 0);
  expect((await account.api.get(`/looks/${look.id}`)).data.tryOnCount).toBe(1);
});

test('acceptance 5: a fifth garment is refused with the limit message', async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Try-On');
  await fillSlot(page, 'top', await getFirstProduct(account, 'top'));
  await fillSlot(page, 'bottom', await getFirstProduct(account, 'bottom'));
  await fillSlot(page, 'layer', await getFirstProduct(account, 'outerwear'));
  await getButton(page, 'Add shoes').click();
  await page.getByRole('checkbox').first().click();
  const fifthGarment = page.getByRole('checkbox').nth(1);

  await fifthGarment.click();

  await expect(page.getByText('You can try on up to 4 garments at once.')).toBeVisible();
  await expect(fifthGarment).not.toBeChecked();
});
