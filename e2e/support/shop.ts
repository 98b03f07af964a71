import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Order, PaginatedOrderList, Product } from '@/api/generated/api.schemas';

import type { Account } from './accounts';
import { getButton } from './app';
import { runDjango } from './server';

/** Returns Python code that creates `product`: a €150.00 coat with 5 units in size M, last in the shop's list. */
function buildProductCode() {
  return `
store = Store.objects.filter(verified=True).earliest("created_at")
product = Product.objects.create(
    store=store, created_at=store.created_at, sku="${randomUUID()}", title="Test coat",
    brand="Norda", category="outerwear", gender="unisex", season="all", price_minor=15000)
product.variants.create(size="M", stock=5)`;
}

export async function createSoldOutCoat() {
  const output = await runDjango(`${buildProductCode()}
product.variants.update(stock=0)
print(product.id, product.sku)`);
  const [id, sku] = output.split(' ');
  return { id: id!, sku: sku! };
}

export async function addTestCoatToCart({ api }: Account) {
  const productId = await runDjango(`${buildProductCode()}\nprint(product.id)`);
  const variantId = (await api.get<Product>(`/products/${productId}`)).data.variants[0]!.id;
  await api.post('/cart', { variantId, qty: 1 });
  return variantId;
}

/** Creates a paid order for a test coat, bought from a look by `creator` if one is given. */
export async function buyTestCoat(buyer: Account, creator?: Account) {
  const lookCode = `
look = Look.objects.create(author_id="${creator?.id}", status="hidden")
look.tags.create(product=product, x=0.5, y=0.5)`;
  await runDjango(`${buildProductCode()}
${creator ? lookCode : 'look = None'}
from dev.purchases import buy_products
buy_products(User.objects.get(id="${buyer.id}"), [product], look=look)`);
  const [order] = await listOrders(buyer);
  return order!;
}

export async function listOrders({ api }: Account): Promise<Order[]> {
  return (await api.get<PaginatedOrderList>('/orders')).data.results;
}

export async function fillAddress(page: Page) {
  await page.getByLabel('Full name').fill('Robin Test');
  await page.getByLabel('Street and number').fill('Keizersgracht 12');
  await page.getByLabel('Postcode').fill('1015 CN');
  await page.getByLabel('Town or city').fill('Amsterdam');
  await getButton(page, /^Country/).click();
  await page.getByRole('radio', { name: 'Netherlands' }).click();
}

/** Presses Pay and resolves to the payment service's card page. */
export async function openCardPage(page: Page) {
  const [cardPage] = await Promise.all([page.waitForEvent('popup'), getButton(page, /^Pay €/).click()]);
  return cardPage;
}

export async function submitCard(cardPage: Page, card: 'Succeeds' | 'Declined') {
  await cardPage.getByRole('button', { name: card }).click();
  await getButton(cardPage, /^Pay €/).click({ noWaitAfter: true });
}
