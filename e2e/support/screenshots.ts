import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from './environment';

/** Covers the longest transition and the loading of images. */
const SETTLE_DURATION_MS = 1200;

/** Writes screenshots/NAME-WIDTH.png and fails the test on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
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
  await page.route(
    (url) => url.pathname === pathname,
    async (route) => {
      if (route.request().isNavigationRequest()) await route.fallback();
      else if (state === 'error') await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
    },
  );
}
