import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import { API_URL, REPOSITORY_DIRECTORY } from './environment';
import { ignorePendingRequest } from './screenshots';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const OFFLINE_ILLUSTRATION_PATH = path.join(REPOSITORY_DIRECTORY, 'assets/illustrations/offline.webp');

/** In `apiPath`, `*` stands for one path segment. `page.unrouteAll()` removes the handler. */
async function routeApi(page: Page, apiPath: string, handleRoute: (route: Route) => Promise<void>) {
  const pattern = new RegExp(`^${apiPath.replaceAll('*', '[^/]+')}$`);
  await page.route(({ port, pathname }) => port === new URL(API_URL).port && pattern.test(pathname), handleRoute);
}

/** Serves the offline illustration, which a phone has in its bundle, while the preview is offline. */
export async function stubOfflineIllustration(page: Page) {
  await page.route(/offline\.(\w+\.)?webp/, (route) => route.fulfill({ path: OFFLINE_ILLUSTRATION_PATH }));
}

export function stubApiResponse(page: Page, apiPath: string, response: { status?: number; json?: unknown }) {
  return routeApi(page, apiPath, (route) => route.fulfill({ ...response, headers: CORS_HEADERS }));
}

/** Overrides `fields` in the server's own responses. */
export function stubApiFields(page: Page, apiPath: string, fields: object) {
  return routeApi(page, apiPath, async (route) => {
    const { pathname, search } = new URL(route.request().url());
    const response = await route.fetch({ url: API_URL + pathname + search });
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

/** Leaves requests unanswered. Resolves to a function that answers them, and all later ones, with status 500. */
export async function suspendApiRequests(page: Page, apiPath: string) {
  let failRequests!: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await routeApi(page, apiPath, async (route) => {
    ignorePendingRequest(route.request());
    await failure;
    await route.fulfill({ status: 500, headers: CORS_HEADERS });
  });
  return failRequests;
}
