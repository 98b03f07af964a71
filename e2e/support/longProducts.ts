import type { Page } from '@playwright/test';

import { API_URL } from './environment';

/** A 60-character title and a five-digit price. */
export const LONG_PRODUCT_FIELDS = {
  title: 'Double-breasted recycled cashmere overcoat with horn buttons',
  priceMinor: 1_249_900,
};

function reviveProduct(_key: string, value: unknown) {
  const isProduct = value instanceof Object && 'title' in value && 'priceMinor' in value;
  return isProduct ? { ...value, ...LONG_PRODUCT_FIELDS } : value;
}

/** Applies `LONG_PRODUCT_FIELDS` to every product in the responses of the look and product endpoints. */
export async function stubLongProducts(page: Page) {
  await page.route(
    ({ pathname }) => /^\/(looks|products)(\/[^/]+)?$/.test(pathname),
    async (route) => {
      const { pathname, search } = new URL(route.request().url());
      const response = await route.fetch({ url: API_URL + pathname + search });
      await route.fulfill({ response, json: JSON.parse(await response.text(), reviveProduct) });
    },
  );
}
