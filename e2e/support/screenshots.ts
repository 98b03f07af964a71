import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type BrowserContext, type Page, type Request } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from './environment';

const OFFLINE_ILLUSTRATION_PATH = path.join(REPOSITORY_DIRECTORY, 'assets/illustrations/offline.webp');
const TRANSITION_DURATION_MS = 400;
const MIN_IDLE_ROUND_COUNT = 3;
const MAX_SETTLE_ROUND_COUNT = 25;

const pendingRequests = new Set<Request>();

export function trackPendingRequests(context: BrowserContext) {
  pendingRequests.clear();
  context.on('request', (request) => ['fetch', 'xhr'].includes(request.resourceType()) && pendingRequests.add(request));
  context.on('requestfinished', (request) => pendingRequests.delete(request));
  context.on('requestfailed', (request) => pendingRequests.delete(request));
}

/** Waits for data, images and the transitions that follow them. */
async function waitUntilSettled(page: Page) {
  let idleRoundCount = 0;
  for (let round = 0; round < MAX_SETTLE_ROUND_COUNT && idleRoundCount < MIN_IDLE_ROUND_COUNT; round++) {
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    // A busy page starts its requests only after it has rendered.
    await page.evaluate('new Promise(requestAnimationFrame)');
    idleRoundCount = pendingRequests.size === 0 ? idleRoundCount + 1 : 0;
  }
  pendingRequests.clear();
}

/** Writes screenshots/NAME-WIDTH.png and fails the test on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  await waitUntilSettled(page);
  await page.screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots', `${name}-${page.viewportSize()?.width}.png`),
    style: '[data-testid="test-logins"] { display: none !important; }',
  });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `accessibility violations in ${name}`).toEqual([]);
}

/** Makes API requests to `pathname` hang or fail, for a loading or an error state. `page.unrouteAll()` undoes it. */
export async function stubApiState(page: Page, pathname: string, state: 'loading' | 'error') {
  // Routing disables the HTTP cache, from which the preview loads this image when it is offline.
  await page.route(/offline\.(\w+\.)?webp/, (route) => route.fulfill({ path: OFFLINE_ILLUSTRATION_PATH }));
  await page.route(
    (url) => url.pathname === pathname,
    async (route) => {
      if (route.request().isNavigationRequest()) await route.fallback();
      else if (state === 'loading') pendingRequests.delete(route.request());
      else await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
    },
  );
}
