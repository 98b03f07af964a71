import type { Page } from '@playwright/test';

import { expect, getButton, LARGE_VIEWPORT, openApp, openTab, resizeViewport, SMALL_VIEWPORT, test } from './support';

const OPEN_BUTTON_LABEL = 'Add a photo';
/** From before a sheet's first layout to the end of its 250 ms animation, at 60 frames a second. */
const FRAME_COUNTS = [0, 1, 2, 3, 5, 8, 16];

/** Opens the sheet and presses its Close button `frameCount` frames after that button has mounted. */
function openAndCloseSheet(page: Page, frameCount: number) {
  return getButton(page, OPEN_BUTTON_LABEL).evaluate(async (openButton: HTMLElement, delayFrameCount) => {
    const getCloseButton = () => document.querySelector<HTMLElement>('[role="dialog"] [aria-label="Close"]');
    openButton.click();
    while (!getCloseButton()) await new Promise((resolve) => setTimeout(resolve));
    for (let index = 0; index < delayFrameCount; index++) await new Promise(requestAnimationFrame);
    getCloseButton()?.click();
  }, frameCount);
}

/** Includes the sheets that are off screen or hidden from assistive technology. */
function getMountedSheets(page: Page) {
  return page.getByRole('dialog', { includeHidden: true });
}

test.beforeEach(async ({ page, account }) => {
  await openApp(page, account);
  await openTab(page, 'Try-On');
  await getButton(page, 'Add your photo').click();
});

test('a sheet that is closed during its opening animation unmounts', async ({ page }) => {
  for (const frameCount of FRAME_COUNTS) {
    await openAndCloseSheet(page, frameCount);

    await expect(getMountedSheets(page), `closed after ${frameCount} frames`).toHaveCount(0);
  }
});

test('a sheet that is reopened during its closing animation stays open', async ({ page }) => {
  await openAndCloseSheet(page, 16);

  await getButton(page, OPEN_BUTTON_LABEL).dispatchEvent('click');

  await expect(getMountedSheets(page)).toHaveCount(1);
  await expect(getButton(page, 'Choose from gallery')).toBeInViewport({ ratio: 1 });
});

test('a press on the backdrop closes a sheet', async ({ page }) => {
  await getButton(page, OPEN_BUTTON_LABEL).click();
  await expect(getButton(page, 'Choose from gallery')).toBeInViewport({ ratio: 1 });

  await page.mouse.click(200, 100);

  await expect(getMountedSheets(page)).toHaveCount(0);
});

test('a sheet opens again after it was dragged closed', async ({ page }) => {
  await getButton(page, OPEN_BUTTON_LABEL).click();
  await page.getByRole('dialog').getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(200, 830, { steps: 10 });
  await page.mouse.up();
  await expect(getMountedSheets(page)).toHaveCount(0);

  await getButton(page, OPEN_BUTTON_LABEL).click();

  await expect(getButton(page, 'Choose from gallery')).toBeInViewport({ ratio: 1 });
});

test('a sheet stays open when the window is resized', async ({ page }) => {
  await getButton(page, OPEN_BUTTON_LABEL).click();

  for (const viewport of [SMALL_VIEWPORT, LARGE_VIEWPORT]) await resizeViewport(page, viewport);

  await expect(getButton(page, 'Choose from gallery')).toBeInViewport({ ratio: 1 });
});
