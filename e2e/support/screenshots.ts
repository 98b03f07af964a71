import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import {
  expect,
  type BrowserContext,
  type Locator,
  type Page,
  type Request,
  type ViewportSize,
} from '@playwright/test';

import { REPOSITORY_DIRECTORY } from './environment';
import { enlargeText } from './largeText';

export const SMALL_VIEWPORT = { width: 360, height: 640 };
export const LARGE_VIEWPORT = { width: 430, height: 932 };
/** Longer than the debounce delay of the search fields. */
const INPUT_IDLE_DURATION_MS = 350;
const LAYOUT_IDLE_DURATION_MS = 80;
const MAX_SETTLE_ROUND_COUNT = 12;

const pendingRequests = new Set<Request>();

export function trackPendingRequests(context: BrowserContext) {
  pendingRequests.clear();
  context.on('request', (request) => {
    if (['fetch', 'xhr', 'image'].includes(request.resourceType())) pendingRequests.add(request);
  });
  context.on('requestfinished', ignorePendingRequest);
  context.on('requestfailed', ignorePendingRequest);
}

export function ignorePendingRequest(request: Request) {
  pendingRequests.delete(request);
}

/** Resolves to whether the page changes within `durationMs` and the frame that follows. */
function detectMutation(page: Page, durationMs: number) {
  return page.evaluate(async (timeout) => {
    let hasMutated = false;
    const observer = new MutationObserver(() => (hasMutated = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, timeout));
    await new Promise(requestAnimationFrame);
    observer.disconnect();
    return hasMutated;
  }, durationMs);
}

/** Waits for data, images and layout. */
async function waitUntilSettled(page: Page, idleDurationMs = LAYOUT_IDLE_DURATION_MS) {
  for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round++) {
    await expect.poll(() => [...pendingRequests].map((request) => request.url()), { intervals: [50] }).toEqual([]);
    const hasMutated = await detectMutation(page, idleDurationMs);
    if (!hasMutated && pendingRequests.size === 0) return;
  }
}

/** An open sheet can take a second to follow the bottom edge, with no mutation in the meantime. */
export async function resizeViewport(page: Page, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  await page.waitForFunction(
    (height) =>
      [...document.querySelectorAll('[data-testid="sheet"]')].every(
        (sheet) => Math.abs(sheet.getBoundingClientRect().bottom - height) <= 1,
      ),
    viewport.height,
  );
  await waitUntilSettled(page);
}

async function saveScreenshot(page: Page, fileStem: string) {
  await page.screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots', `${fileStem}.png`),
    animations: 'disabled',
    style: '[data-testid="test-logins"] { display: none !important; }',
  });
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule visits every node, and its impact is only moderate.
    .disableRules('region')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Writes NAME-360.png, NAME-360-large-text.png and NAME-430.png to screenshots/, and fails the test on a serious
 * accessibility violation. The page has the small viewport before and after.
 */
export async function captureScreen(page: Page, name: string, { includesLargeText = true } = {}) {
  await waitUntilSettled(page, INPUT_IDLE_DURATION_MS);
  await saveScreenshot(page, `${name}-${SMALL_VIEWPORT.width}`);

  if (includesLargeText) {
    const restoreText = await enlargeText(page);
    await waitUntilSettled(page);
    await saveScreenshot(page, `${name}-${SMALL_VIEWPORT.width}-large-text`);
    await restoreText();
  }

  await resizeViewport(page, LARGE_VIEWPORT);
  await saveScreenshot(page, `${name}-${LARGE_VIEWPORT.width}`);
  expect.soft(await listSeriousViolations(page), `accessibility violations in ${name}`).toEqual([]);

  await resizeViewport(page, SMALL_VIEWPORT);
}

export async function pressAndCapture(control: Locator, name: string) {
  await control.click();
  await captureScreen(control.page(), name);
}

export async function scrollAndCapture(target: Locator, name: string) {
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(target.page(), name);
}

/** Opens a sheet with `control`, captures it and closes it. */
export async function captureSheet(control: Locator, name: string) {
  await pressAndCapture(control, name);
  const sheet = control.page().getByRole('dialog');
  await sheet.getByRole('button', { name: 'Close', exact: true }).click();
  await sheet.waitFor({ state: 'detached' });
}

/** Opens a confirmation dialog with `control`, captures it and declines it. */
export async function captureDialog(control: Locator, name: string) {
  await pressAndCapture(control, name);
  await control.page().getByTestId('confirm-dialog').getByRole('button').last().click();
}
