import { screen } from '@testing-library/react-native';

import { useTryOnStore } from '@/stores/tryOnStore';
import { buildPage, mockApi, pressControl, renderScreen, setOnline } from '@/testing';
import { buildDrop, buildProduct } from '@/testing/catalogFixtures';

import { ProductListScreen } from './ProductListScreen';
import { ShopScreen } from './ShopScreen';

function mockProducts(products = [buildProduct()]) {
  mockApi.onGet('/products').reply(200, buildPage(products));
}

function getLastListParams() {
  return mockApi.history.get.findLast(({ url }) => url === '/products')?.params;
}

test('a card opens its product', async () => {
  mockProducts();
  const { onNavigate } = renderScreen(ShopScreen);

  await pressControl('Wool coat');

  expect(onNavigate).toHaveBeenCalledWith('Product', { productId: 'coat' });
});

test("a card's Try on button selects the product in the Studio", async () => {
  mockProducts();
  renderScreen(ShopScreen);

  await pressControl('Try on Wool coat');

  expect(useTryOnStore.getState().items).toMatchObject([{ source: 'product', id: 'coat' }]);
});

test('a bag has no Try on button', async () => {
  mockProducts([buildProduct({ title: 'Tote', category: 'bag' })]);
  renderScreen(ShopScreen);

  await screen.findByText('Tote');

  expect(screen.queryByRole('button', { name: 'Try on Tote' })).toBeNull();
});

test('a reduced product shows its previous price crossed out', async () => {
  mockProducts([buildProduct({ previousPriceMinor: 24900 })]);
  renderScreen(ShopScreen);

  expect(await screen.findByText('€249.00')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a category combines with the filters', async () => {
  mockProducts();
  renderScreen(ShopScreen);

  await pressControl('Dresses', 'radio');
  await pressControl('Filters');
  for (const label of ['Women', 'Summer', '€50 to €100']) await pressControl(label, 'checkbox');
  await pressControl('Show items');

  expect(getLastListParams()).toMatchObject({
    category: 'dress',
    gender: 'women',
    season: 'summer',
    priceMin: 5000,
    priceMax: 9999,
  });
});

test('the chosen sort is requested', async () => {
  mockProducts();
  renderScreen(ShopScreen);

  await pressControl('Sort: For you');
  await pressControl('Lowest price', 'radio');

  expect(getLastListParams()).toEqual({ sort: 'price_low' });
});

test('clearing the filters of an empty product list keeps its category', async () => {
  mockProducts([]);
  renderScreen(ProductListScreen, { params: { category: 'dress', season: 'winter' } });

  await pressControl('Clear filters');

  expect(getLastListParams()).toEqual({ category: 'dress', sort: 'recommended' });
});

test('the banner prefers the next drop to a live one', async () => {
  mockProducts();
  mockApi.onGet('/drops').reply(200, buildPage([buildDrop(-60), buildDrop(3600, { id: 'cape', title: 'Silk cape' })]));
  renderScreen(ShopScreen);

  expect(await screen.findByRole('button', { name: 'Next drop: Silk cape' })).toBeOnTheScreen();
});

test('Retry loads the products after a failure', async () => {
  mockApi.onGet('/products').replyOnce(500);
  mockProducts();
  renderScreen(ShopScreen);

  await pressControl('Retry');

  expect(await screen.findByText('Wool coat')).toBeOnTheScreen();
});

test('an offline shop does not claim to be empty', async () => {
  setOnline(false);
  renderScreen(ShopScreen);

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
