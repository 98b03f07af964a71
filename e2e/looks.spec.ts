import { randomUUID } from 'node:crypto';

import { createAccount, expect, getButton, openApp, test } from './support';
import { addComposerPhotos, chooseTagProduct, LOOK_SAMPLE_PATH, postLook, tapComposerPhoto } from './support/looks';

test.describe('composer', () => {
  test.beforeEach(async ({ page, account }) => {
    await openApp(page, account);
    await getButton(page, 'New look').click();
    await addComposerPhotos(page, LOOK_SAMPLE_PATH);
    await tapComposerPhoto(page, 0.4, 0.3);
    await chooseTagProduct(page, 'trench');
  });

  test('another user opens a posted look from the feed and sees its pin', async ({
    page,
    account,
    openSecondDevice,
  }) => {
    const caption = `Rainy Monday ${randomUUID()}`;
    await page.getByLabel('Caption').fill(caption);
    await getButton(page, 'Post look').click();
    await expect(getButton(page, 'Try on this look')).toBeVisible();
    await expect(page.getByText('Posting', { exact: true })).toBeHidden();

    const shopperPage = await openSecondDevice(await createAccount());
    await shopperPage.getByRole('radio', { name: 'Newest' }).click();
    await getButton(shopperPage, `Look by ${account.handle}: ${caption}`).click();

    await expect(getButton(shopperPage, /^Tag: .*trench/i)).toBeVisible();
  });

  test('a dragged pin is posted at its new position', async ({ page }) => {
    const photoHeight = await page.getByRole('img', { name: 'Your photo' }).evaluate((element) => element.clientHeight);
    const pin = page.getByTestId('draggable-pin');
    await pin.hover();
    const { x, y, width, height } = await pin.evaluate((element) => element.getBoundingClientRect());

    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2 + photoHeight / 2, { steps: 30 });
    await page.mouse.up();
    const [request] = await Promise.all([page.waitForRequest('**/looks'), getButton(page, 'Post look').click()]);

    expect(request.postDataJSON().tags).toMatchObject([{ x: expect.closeTo(0.4, 1), y: expect.closeTo(0.8, 1) }]);
  });
});

test("a shopper's like and comment reach the look", async ({ page, account }) => {
  const creator = await createAccount();
  const look = await postLook(creator);
  await openApp(page, account);
  await page.getByRole('radio', { name: 'Newest' }).click();
  await getButton(page, `Look by ${creator.handle}`).click();

  await page.getByRole('img', { name: `Look by ${creator.handle}, 1 of 1` }).dblclick();
  await getButton(page, 'Comments, 0').click();
  await page.getByLabel('Add a comment').fill('That coat!');
  await getButton(page, 'Post comment').click();

  await expect
    .poll(async () => (await creator.api.get(`/looks/${look.id}`)).data)
    .toMatchObject({ likeCount: 1, commentCount: 1 });
});
