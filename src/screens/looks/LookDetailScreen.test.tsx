import { screen } from '@testing-library/react-native';

import type { Look } from '@/api/generated/api.schemas';
import { useTryOnStore } from '@/stores/tryOnStore';
import { buildPage, mockApi, pressControl, pressDialogButton, renderScreen, TEST_USER, setFontScale } from '@/testing';
import { buildLook, buildLookMedia, buildTag, buildTaggedProduct, LOOK_AUTHOR } from '@/testing/lookFixtures';

import { LookDetailScreen } from './LookDetailScreen';

const BAG_TAG = buildTag({ id: 'tag-2', product: buildTaggedProduct({ id: 'bag', title: 'Tote', category: 'bag' }) });
const BOOTS_TAG = buildTag({
  id: 'tag-3',
  product: buildTaggedProduct({ id: 'boots', title: 'Boots', category: 'shoes' }),
});

function renderLook(fields: Partial<Look> = {}) {
  mockApi.onGet('/looks/look-1').reply(200, buildLook(fields));
  mockApi.onGet('/users/noor').reply(200, { ...LOOK_AUTHOR, followStatus: 'none', profileVisibility: 'public' });
  mockApi.onGet('/feed').reply(200, buildPage([]));
  return renderScreen(LookDetailScreen, { params: { lookId: 'look-1' } });
}

test('a pin opens its product with the look for attribution', async () => {
  const { onNavigate } = renderLook();

  await pressControl('Tag: Wool coat, €189');
  await pressControl('View product');

  expect(onNavigate).toHaveBeenCalledWith('Product', { productId: 'product-1', lookId: 'look-1' });
});

test('a pin sends only its product to the try-on', async () => {
  renderLook({ tags: [buildTag(), BOOTS_TAG] });

  await pressControl('Tag: Boots, €189');
  await pressControl('Try on');

  expect(useTryOnStore.getState()).toMatchObject({ items: [{ id: 'boots' }], lookId: 'look-1' });
});

test('"Try on this look" selects every wearable product', async () => {
  renderLook({ tags: [buildTag(), BAG_TAG, BOOTS_TAG] });

  await pressControl('Try on this look');

  expect(useTryOnStore.getState()).toMatchObject({ items: [{ id: 'product-1' }, { id: 'boots' }], lookId: 'look-1' });
});

test('a bag offers no try-on', async () => {
  renderLook({ tags: [BAG_TAG] });

  await pressControl('Tag: Tote, €189');

  expect(screen.queryByRole('button', { name: /Try on/ })).toBeNull();
});

test.each<[string, Partial<Look>, string | RegExp]>([
  ['tagged products', {}, /Earns commission/],
  ['a similar product', { tags: [buildTag({ isSimilar: true })] }, 'Similar'],
  ['a try-on result', { media: [buildLookMedia('result', { isAiGenerated: true })] }, 'AI image'],
  ['the hidden status', { status: 'hidden' }, /A moderator hid this look/],
])('a look with %s says so', async (_description, fields, expected) => {
  renderLook(fields);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a video starts muted', async () => {
  renderLook({ mediaType: 'video' });

  expect(await screen.findByRole('button', { name: 'Turn sound on' })).toBeOnTheScreen();
});

test('a hashtag opens its feed', async () => {
  const { onNavigate } = renderLook({ hashtags: ['layers'] });

  await pressControl('#layers', 'link');

  expect(onNavigate).toHaveBeenCalledWith('HashtagFeed', { hashtag: 'layers' });
});

test('a follow shows before the server answers', async () => {
  mockApi.onPut('/users/noor/follow').reply(() => new Promise(() => undefined));
  renderLook();

  await pressControl('Follow noor');

  expect(await screen.findByRole('button', { name: 'Following noor' })).toBeOnTheScreen();
});

test('a failed follow is rolled back', async () => {
  mockApi.onPut('/users/noor/follow').networkError();
  renderLook();

  await pressControl('Follow noor');

  await screen.findByText("You're offline");
  expect(await screen.findByRole('button', { name: 'Follow noor' })).toBeOnTheScreen();
});

test('the author deletes a look after confirming', async () => {
  mockApi.onDelete('/looks/look-1').reply(204);
  renderLook({ author: TEST_USER });

  await pressControl('More options');
  await pressControl('Delete look');
  await pressDialogButton('Delete');

  expect(await screen.findByText('Look deleted')).toBeOnTheScreen();
});

test('a look that cannot be seen says that it is unavailable', async () => {
  renderScreen(LookDetailScreen, { params: { lookId: 'deleted' } });

  expect(await screen.findByText("This look isn't available")).toBeOnTheScreen();
});

test('a pin discloses a similar product in large text', async () => {
  setFontScale(1.6);

  renderLook({ tags: [buildTag({ isSimilar: true })] });

  expect(await screen.findByText('Similar')).toBeOnTheScreen();
});
