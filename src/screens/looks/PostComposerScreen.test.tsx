import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  fakeServices,
  fillField,
  listRequestBodies,
  mockApi,
  pressControl,
  renderScreen,
  setOnline,
  TEST_PHOTO,
} from '@/testing';
import { buildLook, buildTaggedProduct } from '@/testing/lookFixtures';

import { PostComposerScreen } from './PostComposerScreen';

const TEST_VIDEO = { ...TEST_PHOTO, uri: 'file:///video.mp4', mimeType: 'video/mp4', durationSeconds: 60 };

beforeEach(() => {
  mockApi.onPost('/media').reply(() => [201, { id: `media-${listRequestBodies('post', '/media').length}` }]);
  mockApi.onPost('/looks').reply(201, buildLook());
  mockApi.onGet('/products').reply(200, buildPage([buildTaggedProduct()]));
});

async function renderWithMedia(source = 'Choose from gallery') {
  const result = renderScreen(PostComposerScreen);
  await pressControl('Add photos or a video');
  await pressControl(source);
  return result;
}

async function renderWithTagOnSecondPhoto() {
  fakeServices.gallery.pickPhotos.mockResolvedValue([TEST_PHOTO, { ...TEST_PHOTO, uri: 'file:///second.jpg' }]);
  await renderWithMedia();
  await pressControl('Photo 2', 'radio');
  await pressControl('Add a tag');
  await pressControl('Wool coat');
}

async function postLook() {
  await pressControl('Post look');
  await waitFor(() => expect(listRequestBodies('post', '/looks')).not.toEqual([]));
  return listRequestBodies('post', '/looks').at(-1);
}

test('a look without media cannot be posted', async () => {
  renderScreen(PostComposerScreen);

  expect(await screen.findByRole('button', { name: 'Post look' })).toBeDisabled();
});

test('a post sends every field', async () => {
  await renderWithMedia();
  await fillField('Caption', 'All the #Layers');
  await fillField('Hashtags', 'wool');
  await pressControl('Classic', 'checkbox');
  await pressControl('Work', 'checkbox');
  await pressControl('Who can see it: Everyone');
  await pressControl('Followers', 'radio');

  expect(await postLook()).toMatchObject({
    mediaType: 'photo',
    mediaIds: ['media-1'],
    caption: 'All the #Layers',
    hashtags: ['layers', 'wool'],
    style: 'classic',
    occasion: 'work',
    visibility: 'followers',
  });
});

test('a tag follows its photo when that becomes the cover', async () => {
  await renderWithTagOnSecondPhoto();

  await pressControl('Make cover');

  expect((await postLook()).tags).toMatchObject([{ mediaIndex: 0, productId: 'product-1' }]);
});

test('removing a photo removes its tags', async () => {
  await renderWithTagOnSecondPhoto();

  await pressControl('Remove photo');

  expect((await postLook()).tags).toEqual([]);
});

test('a wardrobe garment without a product is tagged with a similar one', async () => {
  const garment = { id: 'garment-1', title: 'Vintage coat', brand: '', category: 'outerwear', productId: null };
  mockApi.onGet('/wardrobe').reply(200, buildPage([garment]));
  await renderWithMedia();

  await pressControl('Add a tag');
  await pressControl('My wardrobe', 'tab');
  await pressControl('Vintage coat');
  await pressControl('Wool coat');

  expect((await postLook()).tags).toMatchObject([{ garmentId: 'garment-1', productId: 'product-1', isSimilar: true }]);
});

test.each([
  [{ durationSeconds: 61 }, /longer than 60 seconds/],
  [{ byteCount: 301 * 1024 * 1024 }, /over 300 MB/],
])('a video with %j is refused before upload', async (fields, expected) => {
  fakeServices.gallery.pickVideo.mockResolvedValue({ ...TEST_VIDEO, ...fields });

  await renderWithMedia('Choose a video');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a 60 s video is posted as a video look', async () => {
  fakeServices.gallery.pickVideo.mockResolvedValue(TEST_VIDEO);
  await renderWithMedia('Choose a video');

  expect(await postLook()).toMatchObject({ mediaType: 'video', mediaIds: ['media-1'] });
});

test('posting offline keeps the draft', async () => {
  await renderWithMedia();
  await fillField('Caption', 'Camel over olive');
  setOnline(false);

  await pressControl('Post look');

  await screen.findByText('Your draft is still here.');
  expect(screen.getByDisplayValue('Camel over olive')).toBeOnTheScreen();
});

test('a retry reuses the finished upload and the look id', async () => {
  mockApi.onPost('/looks').timeout();
  await renderWithMedia();
  const firstBody = await postLook();
  await screen.findByText('Your draft is still here.');

  await pressControl('Post look');

  await waitFor(() => expect(listRequestBodies('post', '/looks')).toEqual([firstBody, firstBody]));
});

test('leaving a draft asks first', async () => {
  await renderWithMedia();

  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a try-on result is posted with its products tagged', async () => {
  const items = [{ category: 'outerwear', product: buildTaggedProduct() }];
  mockApi.onGet('/tryon/job-1').reply(200, { id: 'job-1', resultUrl: '/tryon/job-1/result', items });
  mockApi.onPost('/tryon/job-1/upload').reply(201, { id: 'copy-1' });
  renderScreen(PostComposerScreen, { params: { tryOnJobId: 'job-1' } });

  expect(await postLook()).toMatchObject({ mediaIds: ['copy-1'], tags: [{ productId: 'product-1' }] });
});

test('an edit keeps the tags and hashtags that were not changed', async () => {
  mockApi.onAny('/looks/look-1').reply(200, buildLook({ hashtags: ['wool'] }));
  renderScreen(PostComposerScreen, { params: { lookId: 'look-1' } });

  await fillField('Caption', 'Changed');
  await pressControl('Save changes');

  await screen.findByText('Look updated');
  expect(listRequestBodies('patch', '/looks/look-1')).toMatchObject([
    { caption: 'Changed', hashtags: ['wool'], tags: [{ productId: 'product-1', x: 0.4, y: 0.4 }] },
  ]);
});

test("a look started from a hashtag's feed has that hashtag", async () => {
  renderScreen(PostComposerScreen, { params: { hashtag: 'layers' } });
  await pressControl('Add photos or a video');
  await pressControl('Choose from gallery');

  expect((await postLook()).hashtags).toEqual(['layers']);
});

test('a garment that is tapped twice is tagged once', async () => {
  const garment = { id: 'garment-1', title: 'My coat', brand: '', category: 'outerwear', productId: 'product-1' };
  const pendingReplies: (() => void)[] = [];
  mockApi.onGet('/wardrobe').reply(200, buildPage([garment]));
  mockApi
    .onGet('/products/product-1')
    .reply(() => new Promise((resolve) => pendingReplies.push(() => resolve([200, buildTaggedProduct()]))));
  await renderWithMedia();
  await pressControl('Add a tag');
  await pressControl('My wardrobe', 'tab');

  await pressControl('My coat');
  await pressControl('My coat');
  await act(async () => pendingReplies.forEach((sendReply) => sendReply()));

  expect((await postLook()).tags).toHaveLength(1);
});
