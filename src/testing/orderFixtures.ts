import type {
  Address,
  Balance,
  Cart,
  CartLine,
  Checkout,
  Order,
  OrderLine,
  Product,
  Store,
  TrackingStatus,
} from '@/api/generated/api.schemas';
import { applyCartEdit, createCartLine } from '@/utils/cart';

import { mockApi } from './network';

const STORE: Store = { id: 'store-1', name: 'Maison Vale', verified: true, returnDays: 14 };

export const ADDRESS: Address = {
  name: 'Inês Costa',
  street: 'Rua das Flores 12',
  unit: '',
  postcode: '1200-195',
  city: 'Lisbon',
  country: 'PT',
};

/** Size S is sold out, M has 2 units and L has 9. */
function buildProduct(id: string, title: string, priceMinor: number, store: Store) {
  const variants = Object.entries({ S: 0, M: 2, L: 9 }).map(([size, stock]) => ({ id: `${id}-${size}`, size, stock }));
  return { id, title, priceMinor, store, variants, thumbnailUrl: null } as Product;
}

export const COAT = buildProduct('coat', 'Wool coat', 18900, STORE);
export const JEANS = buildProduct('jeans', 'Blue jeans', 5950, { ...STORE, id: 'store-2', name: 'Norda' });

export function buildCartLine(product: Product, fields: Partial<CartLine> = {}): CartLine {
  return { ...createCartLine({ product, variant: product.variants[1]! }, 1), ...fields };
}

/** Serves COAT, JEANS and a cart that starts with `initialLines` and accepts edits. */
export function mockCartApi(initialLines: CartLine[]) {
  const cart: Cart = { lines: initialLines };
  const choices = [COAT, JEANS].flatMap((product) => product.variants.map((variant) => ({ product, variant })));
  for (const product of [COAT, JEANS]) mockApi.onGet(`/products/${product.id}`).reply(200, product);
  mockApi.onGet('/cart').reply(() => [200, cart]);
  mockApi.onPost('/cart').reply(({ data }) => {
    const { variantId, qty } = JSON.parse(data);
    const choice = choices.find(({ variant }) => variant.id === variantId)!;
    cart.lines = applyCartEdit(cart.lines, createCartLine(choice, qty));
    return [200, cart];
  });
  return cart;
}

export function buildCheckout(fields: Partial<Checkout>): Checkout {
  return { id: 'checkout-1', status: 'paid', totalMinor: 18900, declineMessage: '', ...fields };
}

export function buildOrderLine(product: Product, fields: Partial<OrderLine> = {}): OrderLine {
  const { id, title, priceMinor } = product;
  const prices = { unitPriceMinor: priceMinor, totalMinor: priceMinor };
  return {
    id: `line-${id}`,
    sku: id,
    title,
    size: 'M',
    qty: 1,
    refundedQty: 0,
    attributedLookId: null,
    product,
    ...prices,
    ...fields,
  };
}

export function buildEvents(...statuses: TrackingStatus[]) {
  return statuses.map((status, index) => ({
    id: `event-${index}`,
    status,
    at: `2027-01-0${index + 1}T12:00:00Z`,
    note: '',
  }));
}

export function buildOrder(fields: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    number: '4F7K2M9Q',
    checkoutId: 'checkout-1',
    status: 'paid',
    store: STORE,
    address: ADDRESS,
    lines: [buildOrderLine(COAT), buildOrderLine(JEANS)],
    totalMinor: 24850,
    refundedMinor: 0,
    paymentRef: 'pi_1',
    carrier: '',
    trackingNumber: '',
    trackingUrl: '',
    trackingEvents: buildEvents('paid'),
    returns: [],
    returnDays: 14,
    returnAddress: 'Rua do Almada 210, Porto',
    returnDeadline: null,
    canRequestReturn: false,
    createdAt: '2027-01-01T12:00:00Z',
    updatedAt: '2027-01-01T12:00:00Z',
    paidAt: '2027-01-01T12:00:00Z',
    deliveredAt: null,
    ...fields,
  };
}

export function buildBalance(availableMinor: number): Balance {
  return { availableMinor, pendingMinor: 1890, withdrawnMinor: 4500, minWithdrawalMinor: 2000 };
}
