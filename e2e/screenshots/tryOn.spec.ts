import type { Page } from '@playwright/test';

import {
  API_URL,
  captureScreen,
  chooseFiles,
  denyPermission,
  getButton,
  loadSampleImage,
  openApp,
  openTab,
  setOffline,
  stubApiState,
  test,
} from '../support';
import { createReadyAvatar, fillSlot, getFirstProduct, getResultImage, JOB_TIMEOUT_MS } from '../support/tryOn';

/** Overrides fields of the next job. Its far-future `updatedAt` makes the app ignore the real updates. */
async function stubNextJob(page: Page, fields: object) {
  await page.route(
    '**/tryon',
    async (route) => {
      const response = await route.fetch({ url: `${API_URL}/tryon` });
      await route.fulfill({
        response,
        json: { ...(await response.json()), ...fields, updatedAt: '2999-01-01T00:00:00Z' },
      });
    },
    { times: 1 },
  );
}

test('studio and result', async ({ page, account }) => {
  await createReadyAvatar(account);
  await openApp(page, account);
  await openTab(page, 'Try-On');
  await fillSlot(page, 'top', await getFirstProduct(account, 'top'));
  await fillSlot(page, 'bottom', await getFirstProduct(account, 'bottom'));
  await getButton(page, 'Add layer').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'tryon-picker-shop');

  for (const source of ['Wardrobe', 'Photo']) {
    await page.getByRole('tab', { name: source }).click();
    await captureScreen(page, `tryon-picker-${source.toLowerCase()}`);
  }

  await getButton(page, 'Done').click();
  await captureScreen(page, 'tryon-studio');

  await getButton(page, 'Generate').click();
  await getResultImage(page).waitFor({ timeout: JOB_TIMEOUT_MS });
  await captureScreen(page, 'tryon-result');

  await getButton(page, 'Choose sizes and buy').click();
  await captureScreen(page, 'tryon-result-sizes');
  await getButton(page, 'Close').click();

  await stubNextJob(page, {
    status: 'failed',
    error: "This try-on took too long. It hasn't used any of today's try-ons.",
  });
  await getButton(page, 'Retry').click();
  await getButton(page, 'Change garments').waitFor();
  await captureScreen(page, 'tryon-failed');

  await stubNextJob(page, { status: 'running', stage: 'warping', progress: 0.5 });
  await getButton(page, 'Retry').click();
  await page.getByRole('progressbar', { name: 'Try-on progress' }).waitFor();
  await captureScreen(page, 'tryon-progress');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Background' }).click();
  await captureScreen(page, 'tryon-studio-recent');

  await getButton(page, 'Try-on history').click();
  await captureScreen(page, 'tryon-history');

  await getButton(page, 'Back').click();
  await getButton(page, 'Avatar: Me').click();
  await getButton(page, 'Add or manage avatars').click();
  await captureScreen(page, 'tryon-avatars');

  await getButton(page, 'Options for Me').click();
  await captureScreen(page, 'tryon-avatars-options');

  await getButton(page, 'Rename').click();
  await captureScreen(page, 'tryon-avatars-rename');
  await getButton(page.getByRole('dialog', { name: 'Rename avatar' }), 'Close').click();

  await getButton(page, 'Options for Me').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'tryon-avatars-delete');
});

test('first avatar', async ({ page, account }) => {
  const photoWithoutPerson = await loadSampleImage('products/jacket_red.svg');
  await openApp(page, account);
  await openTab(page, 'Try-On');
  await getButton(page, 'Add your photo').waitFor();
  await captureScreen(page, 'avatar-studio-empty');

  await getButton(page, 'Add your photo').click();
  await captureScreen(page, 'avatar-guide');

  await denyPermission(page, 'camera');
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'avatar-camera-denied');

  await chooseFiles(getButton(page, 'Choose from gallery'), await loadSampleImage('people/figure_1.svg'));
  await page.getByRole('checkbox', { name: 'Someone else' }).click();
  await page.getByLabel('Name').fill('Noor');
  await captureScreen(page, 'avatar-form');

  await getButton(page, 'Change photo').click();
  await chooseFiles(getButton(page, 'Choose from gallery'), photoWithoutPerson);
  await page.getByRole('checkbox', { name: /^This person/ }).click();
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await getButton(page, 'Save avatar').click();
  await getButton(page, 'Try another photo').waitFor({ timeout: JOB_TIMEOUT_MS });
  await captureScreen(page, 'avatar-rejected');

  await getButton(page, 'Back').click();
  await stubApiState(page, '/products', 'error');
  await getButton(page, 'Add top').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'tryon-picker-error');

  await setOffline(page, true);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'tryon-picker-offline');
});
