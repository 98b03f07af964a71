import { addSeconds } from 'date-fns/addSeconds';

import type { Alert, Notification, Product } from '@/api/generated/api.schemas';

import { buildPage, mockApi } from './network';
import { COAT } from './orderFixtures';

/** A €189.00 wool coat. Size S is sold out, M has 2 units and L has 9. */
export function buildProduct(fields: Partial<Product> = {}): Product {
  return {
    ...COAT,
    brand: 'Norda',
    category: 'outerwear',
    gender: 'women',
    season: 'winter',
    previousPriceMinor: null,
    isDrop: false,
    dropStartsAt: null,
    cutoutUrl: '/products/coat/cutout',
    imageUrls: [],
    ...fields,
  };
}

export function buildDrop(secondsUntilStart: number, fields: Partial<Product> = {}) {
  const dropStartsAt = addSeconds(new Date(), secondsUntilStart).toISOString();
  return { ...buildProduct(fields), isDrop: true, dropStartsAt };
}

export function buildAlert(fields: Partial<Alert> = {}): Alert {
  const target = { kind: 'price_drop', productId: 'coat', variantId: null, size: null } as const;
  return { id: 'alert-1', ...target, active: true, product: buildProduct(), ...fields };
}

export function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    kind: 'back_in_stock',
    actor: null,
    payload: { title: 'Back in stock', body: 'Wool coat is available again.', link: '/products/coat', imageUrl: null },
    readAt: null,
    createdAt: '2027-01-02T10:00:00Z',
    ...fields,
  };
}

/** Serves at most one active alert, which each request replaces or removes. */
export function mockAlertApi(initialAlert?: Alert) {
  let alert = initialAlert;
  mockApi.onGet('/alerts').reply(() => [200, buildPage(alert?.active ? [alert] : [])]);
  mockApi.onPost('/alerts').reply(({ data }) => {
    alert = buildAlert(JSON.parse(data));
    return [200, alert];
  });
}
