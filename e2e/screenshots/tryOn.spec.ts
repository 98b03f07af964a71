import type { Page } from '@playwright/test';

import {
  captureScreen,
  captureSheet,
  chooseFiles,
  denyPermission,
  getAccount,
  getButton,
  loadSampleImage,
  openApp,
  openTab,
  pressAndCapture,
  scrollAndCapture,
  test,
} from '../support';
import { stubApiFields } from '../support/apiStubs';
import { createReadyAvatar, fillSlot, getFirstProduct, getResultImage, JOB_TIMEOUT_MS } from '../support/tryOn';

/** Overrides fields of new jobs. A far-future `updatedAt` makes the app ignore the real updates. */
function stubNewJobs(page: Page, fields: object) {
  return stubApiFields(page, '/tryon', { ...fields, updatedAt: '2999-01-01T00:00:00Z' });
}

test('studio and result', async ({ page, account }) => {
  await createReadyAvatar(account);
  await openApp(page, account);
  await openTab(page, 'Try-On');
  const top = await getFirstProduct(account, 'top');
  await fillSlot(page, 'top', top);
  await fillSlot(page, 'bottom', await getFirstProduct(account, 'bottom'));
  await getButton(page, 'Add layer').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'tryon-picker-shop');

  for (const source of ['Wardrobe', 'Outfits', 'Photo']) {
    await page.getByRole('tab', { name: source }).click();
    await captureScreen(page, `tryon-picker-${source.toLowerCase()}`);
  }

  await getButton(page, 'Done').click();
  await captureScreen(page, 'tryon-studio');
  await captureSheet(getButton(page, top.title), 'tryon-studio-slot');

  await getButton(page, 'Generate').click();
  await getResultImage(page).waitFor({ timeout: JOB_TIMEOUT_MS });
  await captureScreen(page, 'tryon-result');

  await scrollAndCapture(page.getByText('This shows the look, not the size.'), 'tryon-result-scrolled');
  await captureSheet(getButton(page, 'Choose sizes and buy'), 'tryon-result-sizes');

  await stubNewJobs(page, {
    status: 'failed',
    error: "This try-on took too long. It hasn't used any of today's try-ons.",
  });
  await getButton(page, 'Retry').click();
  await getButton(page, 'Change garments').waitFor();
  await captureScreen(page, 'tryon-failed');

  await stubNewJobs(page, { status: 'running', stage: 'warping', progress: 0.5 });
  await getButton(page, 'Retry').click();
  await page.getByRole('progressbar', { name: 'Try-on progress' }).waitFor();
  await captureScreen(page, 'tryon-progress');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Lighting' }).click();
  await scrollAndCapture(getButton(page, 'See all'), 'tryon-studio-recent');

  await getButton(page, 'Try-on history').click();
  await captureScreen(page, 'tryon-history');

  await getButton(page, 'Back').click();
  await pressAndCapture(getButton(page, 'Avatar: Me'), 'tryon-studio-avatars');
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
  await pressAndCapture(getButton(page, 'Try-on history'), 'tryon-history-empty');
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await pressAndCapture(getButton(page, 'Avatars'), 'tryon-avatars-empty');

  await getButton(page, 'Add an avatar').click();
  await captureScreen(page, 'avatar-guide');

  await denyPermission(page, 'camera');
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'avatar-camera-denied');

  await chooseFiles(getButton(page, 'Choose from gallery'), await loadSampleImage('people/figure_1.svg'));
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await page.getByLabel('Name').fill('Noor');
  await captureScreen(page, 'avatar-form');

  await getButton(page, 'Change photo').click();
  await chooseFiles(getButton(page, 'Choose from gallery'), photoWithoutPerson);
  await page.getByRole('checkbox', { name: /^This person/ }).click();
  await page.getByRole('checkbox', { name: /^I agree/ }).click();
  await getButton(page, 'Save avatar').click();
  await getButton(page, 'Try another photo').waitFor({ timeout: JOB_TIMEOUT_MS });
  await captureScreen(page, 'avatar-rejected');
});

test('daily limit reached', async ({ page }) => {
  await stubApiFields(page, '/tryon/quota', { remaining: 0 });
  await openApp(page, await getAccount('ines@example.com'));
  await openTab(page, 'Try-On');
  await captureScreen(page, 'tryon-studio-limit');
});
